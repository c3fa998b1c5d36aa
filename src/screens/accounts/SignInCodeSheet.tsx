import { setStringAsync } from 'expo-clipboard';
import { useCurrentUser } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailGrid } from '../../components/DetailGrid';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { SignInCode, User } from '../../services/generated/api';
import { getFirstName } from '../../utils/text';
import { useAction } from '../common/useAction';
import { formatSignInCode } from './formatSignInCode';

interface SignInCodeSheetProps {
  user: Pick<User, 'displayName' | 'username' | 'email'>;
  signInCode: SignInCode;
  onClose: () => void;
}

export function SignInCodeSheet({
  user,
  signInCode: { code, expiresAt, isMailed },
  onClose,
}: SignInCodeSheetProps) {
  const { organization } = useCurrentUser();
  const { formatDateTime } = useTimeFormat();
  const details = [
    { label: 'Organization code', value: organization.code },
    user.username
      ? { label: 'Username', value: user.username }
      : { label: 'E-mail', value: user.email, isFullWidth: true },
  ];
  const copyAction = useAction(async () => {
    const lines = [...details, { label: 'One-time code', value: code }].map(
      ({ label, value }) => `${label}: ${value}`,
    );
    await setStringAsync(['Open Shiftmark and choose “Use a one-time code”.', ...lines].join('\n'));
    showToast('Copied');
  });

  return (
    <Sheet
      title={`Code for ${getFirstName(user.displayName)}`}
      subtitle={code ? 'It is shown only this once' : undefined}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {code !== null && (
        <>
          <FeaturedCard>
            <Column gap="xs" isCentered>
              <Text variant="label" color="onPrimarySecondary">
                One-time code
              </Text>
              <Text variant="figure" color="onPrimary" isTabular selectable>
                {formatSignInCode(code)}
              </Text>
              <Text variant="detail" color="onPrimarySecondary">
                Works once, until {formatDateTime(expiresAt)}
              </Text>
            </Column>
            <Button label="Copy sign-in details" icon="copy-outline" variant="card" {...copyAction} />
          </FeaturedCard>
          <DetailGrid details={details} />
        </>
      )}
      {isMailed && (
        <Banner
          tone="green"
          icon="mail-outline"
          message={`An e-mail with a code is on its way to ${user.email}.`}
        />
      )}
    </Sheet>
  );
}
