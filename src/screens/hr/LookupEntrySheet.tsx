import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import type { LookupEntry } from '../../services/generated/api';
import { useDeleteLookupEntry, useSaveLookupEntry, type LookupKind } from '../../services/lookups';
import { lookupFormSchema } from '../../validators/hr';
import { useAction } from '../common/useAction';
import { useApiForm } from '../common/useApiForm';
import { LOOKUP_KINDS } from './lookupKinds';

interface LookupEntrySheetProps {
  kind: LookupKind;
  entry?: LookupEntry;
  onSaved?: (entry: LookupEntry) => void;
  onClose: () => void;
}

export function LookupEntrySheet({ kind, entry, onSaved, onClose }: LookupEntrySheetProps) {
  const { label, noun, icon } = LOOKUP_KINDS[kind];
  const saveEntry = useSaveLookupEntry(kind, entry?.id);
  const deleteEntry = useDeleteLookupEntry(kind);
  const form = useApiForm({
    schema: lookupFormSchema,
    defaultValues: { name: entry?.name ?? '' },
    async onSubmit(values) {
      const savedEntry = await saveEntry.mutateAsync(values);
      showToast(`${label} saved`);
      onSaved?.(savedEntry);
      onClose();
    },
  });
  const deleteAction = useAction(async () => {
    if (!entry) return;
    const message = `Only a ${noun} that no record uses can be deleted.`;
    if (
      !(await confirmAction({
        title: `Delete ${entry.name}?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    await deleteEntry.mutateAsync(entry.id);
    showToast(`${label} deleted`);
    onClose();
  });
  return (
    <FormSheet
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      subtitle={entry && 'A new name applies to every record'}
      form={form}
      submitLabel={`Save ${noun}`}
      footer={entry && <Button label={`Delete ${noun}`} variant="danger" {...deleteAction} />}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" icon={icon} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
