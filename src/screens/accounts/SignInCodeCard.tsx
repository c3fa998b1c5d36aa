import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { confirmAction } from '../../components/sheet/confirmAction';
import { Text } from '../../components/Text';
import type { User } from '../../services/generated/api';
import { useIssueSignInCode } from '../../services/users';
import { getFirstName } from '../../utils/text';
import { useAction } from '../common/useAction';
import { SignInCodeSheet } from './SignInCodeSheet';

export function SignInCodeCard({ user }: { user: User }) {
  const issueSignInCode = useIssueSignInCode();
  const firstName = getFirstName(user.displayName);
  const isInvitation = user.lastSignInAt === null;

  const confirmReset = () =>
    confirmAction({
      title: `Issue a code for ${firstName}?`,
      message: `If it cannot go by e-mail, it is shown to you and ${firstName} is signed out on every device.`,
      confirmLabel: 'Issue code',
    });
  const action = useAction(async () => {
    if (isInvitation || (await confirmReset())) await issueSignInCode.mutateAsync(user.id);
  });

  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">
          {isInvitation ? `${firstName} has not joined yet` : 'Forgotten password?'}
        </Text>
        <Text color="secondary">
          With a one-time code, {firstName} signs in and chooses a password that only they know.
        </Text>
      </Column>
      {isInvitation ? (
        <Button label="Invite" icon="paper-plane-outline" {...action} />
      ) : (
        <Button label="Issue a sign-in code" icon="keypad-outline" variant="secondary" {...action} />
      )}
      {issueSignInCode.data && (
        <SignInCodeSheet user={user} signInCode={issueSignInCode.data} onClose={issueSignInCode.reset} />
      )}
    </Card>
  );
}
