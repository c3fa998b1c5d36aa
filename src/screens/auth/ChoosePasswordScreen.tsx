import { useAuth, useCurrentUser, useUserSession } from '../../auth/AuthContext';
import { Button } from '../../components/Button';
import { FormFooter } from '../../components/form/FormFooter';
import { PasswordField } from '../../components/form/TextField';
import { Column } from '../../components/Layout';
import { getFirstName } from '../../utils/text';
import { choosePasswordSchema, NEW_PASSWORD_HINT } from '../../validators/auth';
import { useApiForm } from '../common/useApiForm';
import { AuthLayout } from './AuthLayout';

export function ChoosePasswordScreen() {
  const auth = useAuth();
  const session = useUserSession();
  const { displayName, organization } = useCurrentUser();
  const form = useApiForm({
    schema: choosePasswordSchema,
    defaultValues: { newPassword: '' },
    onSubmit: (values) => session.savePassword(values),
  });
  return (
    <AuthLayout
      title="Choose a password"
      message={`Hello ${getFirstName(displayName)}. You will use it to sign in to ${organization.name} from now on.`}
    >
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Column gap="md">
        <FormFooter form={form} submitLabel="Save password" />
        <Button label="Sign out" variant="plain" onPress={() => auth.signOut()} />
      </Column>
    </AuthLayout>
  );
}
