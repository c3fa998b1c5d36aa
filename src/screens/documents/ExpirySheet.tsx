import { FormSheet } from '../../components/form/FormSheet';
import { showToast } from '../../components/toast';
import { useSetDocumentExpiry } from '../../services/documents';
import type { DocumentVersion } from '../../services/generated/api';
import { expiryFormSchema } from '../../validators/documents';
import { DateField } from '../common/DateTimeFields';
import { useApiForm } from '../common/useApiForm';

export function ExpirySheet({ version, onClose }: { version: DocumentVersion; onClose: () => void }) {
  const setExpiry = useSetDocumentExpiry(version.id);
  const form = useApiForm({
    schema: expiryFormSchema,
    defaultValues: { expiryDate: version.expiryDate },
    async onSubmit({ expiryDate }) {
      await setExpiry.mutateAsync(expiryDate);
      showToast('Expiry date saved');
      onClose();
    },
  });
  return (
    <FormSheet title="Change the expiry date" form={form} submitLabel="Save date" onClose={onClose}>
      <DateField
        control={form.control}
        name="expiryDate"
        label="Expiry date"
        hint="Reminders follow the new date."
      />
    </FormSheet>
  );
}
