import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/form/FieldRow';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import type { Site } from '../../services/generated/api';
import { useDeleteSite, useSaveSite } from '../../services/sites';
import { siteFormSchema } from '../../validators/admin';
import { useAction } from '../common/useAction';
import { useApiForm } from '../common/useApiForm';

/** The iOS decimal pad has no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function DeleteSiteButton({ site, onDeleted }: { site: Site; onDeleted: () => void }) {
  const deleteSite = useDeleteSite();
  const action = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${site.name}?`,
      message: 'This cannot be undone. Only a site that has never been used can be deleted.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSite.mutateAsync(site.id);
    showToast('Site deleted');
    onDeleted();
  });
  return <Button label="Delete site" variant="danger" {...action} />;
}

export function SiteSheet({ site, onClose }: { site?: Site; onClose: () => void }) {
  const saveSite = useSaveSite(site?.id);
  const form = useApiForm({
    schema: siteFormSchema,
    defaultValues: { name: site?.name ?? '', lat: String(site?.lat ?? ''), lng: String(site?.lng ?? '') },
    async onSubmit(values) {
      await saveSite.mutateAsync(values);
      showToast('Site saved');
      onClose();
    },
  });
  return (
    <FormSheet
      title={site ? 'Edit site' : 'New site'}
      form={form}
      submitLabel="Save site"
      footer={site && <DeleteSiteButton site={site} onDeleted={onClose} />}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon="location-outline"
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField
          control={form.control}
          name="lat"
          label="Latitude"
          placeholder="Optional"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
        <TextField
          control={form.control}
          name="lng"
          label="Longitude"
          placeholder="Optional"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          onSubmitEditing={form.submit}
        />
      </FieldRow>
    </FormSheet>
  );
}
