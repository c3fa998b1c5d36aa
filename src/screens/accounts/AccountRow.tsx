import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import type { User } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { formatRoles } from '../common/roles';
import { useAppNavigation } from '../routes';
import { getAccountNotice } from './accountStatus';

export function AccountRow({ user, pill }: { user: User; pill?: PillProps }) {
  const navigation = useAppNavigation();
  const pillProps = pill ?? getAccountNotice(user);
  return (
    <ListRow
      title={user.displayName}
      detail={joinDetails(formatRoles(user.roles), user.username ?? user.email)}
      leading={<Avatar name={user.displayName} />}
      trailing={pillProps && <Pill {...pillProps} />}
      onPress={() => navigation.navigate('Account', { userId: user.id })}
    />
  );
}
