import { isCancel } from 'axios';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { FormSheet } from '../../../components/form/FormSheet';
import { SelectField } from '../../../components/form/SelectField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useFileUpload } from '../../../services/files';
import { uploadFile } from '../../../services/generated/api';
import { stepFormSchema, type StepDraft, type StepFormValues } from '../../../validators/onboarding';
import { useApiForm } from '../../common/useApiForm';
import { STEP_KIND_DISPLAYS } from '../stepDisplay';
import { STEP_KIND_FIELDS } from './StepKindFields';

const DUE_OPTIONS = [
  { value: -1, label: 'Before the first day' },
  { value: 0, label: 'On the first day' },
  { value: 1, label: 'After the first day' },
];

export interface StepEditorSheetProps {
  step: Partial<StepDraft> & Pick<StepDraft, 'kind'>;
  onSave: (step: StepDraft) => unknown;
  onRemove?: () => void;
  onClose: () => void;
}

function buildFormValues({ dueDayOffset = 0, ...step }: StepEditorSheetProps['step']) {
  return {
    kind: step.kind,
    title: step.title ?? '',
    instructions: step.instructions ?? '',
    owner: step.owner ?? 'self',
    dueDaySign: Math.sign(dueDayOffset),
    dueDayCount: String(Math.abs(dueDayOffset) || 1),
    isRequiredBeforeFirstShift: step.isRequiredBeforeFirstShift ?? false,
    profileSection: step.profileSection ?? 'personal_details',
    documentTypeId: step.documentTypeId ?? null,
    courseId: step.courseId ?? null,
    contentText: step.contentText ?? '',
    storedFile: step.file ?? null,
    pickedFile: null,
  } satisfies StepFormValues;
}

export function StepEditorSheet({ step, onSave, onRemove, onClose }: StepEditorSheetProps) {
  const upload = useFileUpload(uploadFile);
  const form = useApiForm({
    schema: stepFormSchema,
    defaultValues: buildFormValues(step),
    async onSubmit({ dueDaySign, dueDayCount, storedFile, pickedFile, ...values }) {
      const file = pickedFile
        ? await upload.sendFile(pickedFile).catch((error: unknown) => {
            if (!isCancel(error)) throw error;
          })
        : storedFile;
      if (file === undefined) return;
      const dueDayOffset = dueDaySign === 0 ? 0 : dueDaySign * Number(dueDayCount);
      await onSave({ ...values, dueDayOffset, file, fileKey: file?.key ?? null });
      onClose();
    },
  });
  const { control } = form;
  const dueDaySign = useWatch({ control, name: 'dueDaySign' });
  const { label, detail } = STEP_KIND_DISPLAYS[step.kind];
  const KindFields = STEP_KIND_FIELDS[step.kind];

  return (
    <FormSheet title={label} subtitle={detail} form={form} submitLabel="Save step" onClose={onClose}>
      <TextField control={control} name="title" label="Title" returnKeyType="done" />
      <KindFields control={control} upload={upload} />
      <SelectField
        control={control}
        name="dueDaySign"
        label="Due"
        icon="calendar-outline"
        options={DUE_OPTIONS}
      />
      {dueDaySign !== 0 && (
        <TextField
          control={control}
          name="dueDayCount"
          label={dueDaySign < 0 ? 'Days before' : 'Days after'}
          keyboardType="number-pad"
          returnKeyType="done"
        />
      )}
      <ListCard>
        <SwitchField
          control={control}
          name="isRequiredBeforeFirstShift"
          label="Needed before the first shift"
          hint="Until then they show as not ready"
        />
      </ListCard>
      <TextField
        control={control}
        name="instructions"
        label="Instructions"
        placeholder="Optional"
        multiline
      />
      {onRemove && <Button label="Remove step" variant="danger" onPress={onRemove} />}
    </FormSheet>
  );
}
