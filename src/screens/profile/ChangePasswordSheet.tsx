import { useUserSession } from '../../auth/AuthContext';
import { FormSheet } from '../../components/form/FormSheet';
import { PasswordField } from '../../components/form/TextField';
import { showToast } from '../../components/toast';
import { changePasswordSchema, NEW_PASSWORD_HINT } from '../../validators/auth';
import { useApiForm } from '../common/useApiForm';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const session = useUserSession();
  const form = useApiForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await session.savePassword(values);
      showToast('Password changed');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Change password"
      subtitle="Your other devices will be signed out"
      form={form}
      submitLabel="Save password"
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
