import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import type { EmergencyContact } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { useAction } from '../common/useAction';

/** "+49 (0)40 123" dials +4940123. */
function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`;
}

/** `children` are further buttons. */
export function PhoneRow({
  contact: { name, relationship, phone },
  children,
}: {
  contact: EmergencyContact;
  children?: ReactNode;
}) {
  const callAction = useAction(() => openURL(buildPhoneUrl(phone)));
  return (
    <ListRow
      title={name}
      detail={joinDetails(relationship, phone.replaceAll(' ', '\u00a0'))}
      trailing={
        <Row>
          {children}
          <IconButton icon="call-outline" label={`Call ${name}`} onPress={callAction.onPress} />
        </Row>
      }
    />
  );
}
