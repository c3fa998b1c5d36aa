import { useState } from 'react';
import { useHasPermission } from '../../auth/AuthContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/sheet/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useCreateCheckpoint } from '../../services/checkpoints';
import { describeError } from '../../services/errorMessages';
import type { Checkpoint, CheckpointInput, CheckpointKind, Site } from '../../services/generated/api';
import { useSites } from '../../services/sites';
import { checkpointFormSchema, tagUidSchema } from '../../validators/admin';
import { SiteSheet } from '../admin/SiteSheet';
import { NfcPromptSheet } from '../common/NfcPromptSheet';
import { QueryView } from '../common/QueryView';
import { useApiForm } from '../common/useApiForm';
import { CHECKPOINT_KINDS } from './checkpointKinds';

interface NewCheckpointSheetProps {
  kind: CheckpointKind;
  onCreated: (checkpoint: Checkpoint) => void;
  onClose: () => void;
}

function CheckpointForm({ kind, sites, onCreated, onClose }: NewCheckpointSheetProps & { sites: Site[] }) {
  const createCheckpoint = useCreateCheckpoint();
  const [inputAwaitingTag, setInputAwaitingTag] = useState<CheckpointInput | null>(null);
  const { noun } = CHECKPOINT_KINDS[kind];

  const saveCheckpoint = async (input: CheckpointInput) => {
    onCreated(await createCheckpoint.mutateAsync(input));
    showToast(`${noun} is ready to use`);
    onClose();
  };

  const registerTag = async (input: CheckpointInput) => {
    if (!tagUidSchema.safeParse(input.tagUid).success) {
      return {
        title: 'This tag cannot be used',
        message: 'Phones cannot recognize it reliably. Use an NTAG213, 215 or 216 sticker.',
      };
    }
    return saveCheckpoint(input).then(
      () => null,
      (error: unknown) => ({ title: 'The tag was not registered', message: describeError(error) }),
    );
  };

  const form = useApiForm({
    schema: checkpointFormSchema,
    defaultValues: { label: '', siteId: sites.length === 1 ? (sites[0]?.id ?? '') : '' },
    async onSubmit(values) {
      if (kind === 'qr') await saveCheckpoint({ ...values, kind });
      else setInputAwaitingTag({ ...values, kind });
    },
  });

  return (
    <>
      <FormSheet
        title={`New ${noun}`}
        form={form}
        submitLabel={kind === 'qr' ? 'Generate code' : 'Tap the tag'}
        onClose={onClose}
      >
        <SelectField
          control={form.control}
          name="siteId"
          label="Site"
          icon="location-outline"
          options={sites.map((site) => ({ value: site.id, label: site.name }))}
        />
        <TextField
          control={form.control}
          name="label"
          label="Label"
          icon="pricetag-outline"
          hint="Where it is posted, such as “Staff entrance”."
          onSubmitEditing={form.submit}
        />
      </FormSheet>
      {inputAwaitingTag && (
        <NfcPromptSheet
          title="Register tag"
          onTag={(tagUid) => registerTag({ ...inputAwaitingTag, tagUid })}
          onClose={() => setInputAwaitingTag(null)}
        />
      )}
    </>
  );
}

export function NewCheckpointSheet(props: NewCheckpointSheetProps) {
  const query = useSites();
  const siteSheet = useDisclosure();
  const canAddSite = useHasPermission('organization.manage');
  if (query.data?.length) return <CheckpointForm {...props} sites={query.data} />;
  return (
    <>
      <Sheet title={`New ${CHECKPOINT_KINDS[props.kind].noun}`} onClose={props.onClose}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {() => (
            <EmptyState
              icon="location-outline"
              title="Add a site first"
              message="Every code and tag belongs to a site."
            >
              {canAddSite && <Button label="New site" icon="add" onPress={siteSheet.open} />}
            </EmptyState>
          )}
        </QueryView>
      </Sheet>
      {siteSheet.isOpen && <SiteSheet onClose={siteSheet.close} />}
    </>
  );
}
