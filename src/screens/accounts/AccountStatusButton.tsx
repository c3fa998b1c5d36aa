import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { User } from '../../services/generated/api';
import { useSetUserActive } from '../../services/users';
import { useAction } from '../common/useAction';
import { DeactivationSheet } from './DeactivationSheet';

export function AccountStatusButton({ user }: { user: User }) {
  const setUserActive = useSetUserActive(user.id);
  const sheet = useDisclosure();
  const deactivateAccount = async () => {
    await setUserActive.mutateAsync(false);
    showToast('Account deactivated');
    sheet.close();
  };
  const reactivateAction = useAction(async () => {
    await setUserActive.mutateAsync(true);
    showToast('Account reactivated');
  });
  return (
    <>
      {user.active ? (
        <Button label="Deactivate account" variant="danger" onPress={sheet.open} />
      ) : (
        <Button label="Reactivate account" variant="secondary" {...reactivateAction} />
      )}
      {sheet.isOpen && (
        <DeactivationSheet
          userId={user.id}
          displayName={user.displayName}
          onConfirm={deactivateAccount}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
