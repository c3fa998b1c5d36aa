import type { ComponentType } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ListCard } from '../../../components/Card';
import type { FieldProps } from '../../../components/form/fieldProps';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { IconBox } from '../../../components/IconBox';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { Option } from '../../../components/OptionRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { useDocumentTypes } from '../../../services/documents';
import { useFileUpload } from '../../../services/files';
import type { OnboardingStepKind, ProfileSection } from '../../../services/generated/api';
import { describeFile } from '../../../utils/files';
import type { StepFormValues } from '../../../validators/onboarding';
import { FileField } from '../../common/FileField';
import { QueryView } from '../../common/QueryView';
import { CourseField } from '../../training/CourseField';
import { OWNER_LABELS } from '../stepDisplay';

interface KindFieldsProps extends Pick<FieldProps<StepFormValues, unknown>, 'control'> {
  upload: ReturnType<typeof useFileUpload>;
}

const OWNER_OPTIONS = Object.entries(OWNER_LABELS).map(([value, label]) => ({ value, label }));

const SECTION_OPTIONS: Option<ProfileSection>[] = [
  {
    value: 'personal_details',
    label: 'Personal details',
    detail: 'Legal name, date of birth, phone and address',
  },
  { value: 'emergency_contacts', label: 'Emergency contact', detail: 'Who to call if something happens' },
];

function OwnerField({ control }: KindFieldsProps) {
  return (
    <SelectField
      control={control}
      name="owner"
      label="Who does it"
      icon="person-outline"
      options={OWNER_OPTIONS}
    />
  );
}

function ProfileFormFields({ control }: KindFieldsProps) {
  return (
    <SelectField
      control={control}
      name="profileSection"
      label="Asks for"
      icon="id-card-outline"
      options={SECTION_OPTIONS}
    />
  );
}

function DocumentFields(props: KindFieldsProps) {
  const { control } = props;
  const query = useDocumentTypes();
  const owner = useWatch({ control, name: 'owner' });
  const types =
    query.data?.filter((type) => !type.isArchived && (type.isVisibleToEmployee || owner === 'hr')) ?? [];
  return (
    <>
      <OwnerField {...props} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() => (
          <SelectField
            control={control}
            name="documentTypeId"
            label="Document type"
            icon="document-text-outline"
            hint={
              types.length === 0 ? 'There are none yet. Add them under Staff documents on Home.' : undefined
            }
            options={types.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </QueryView>
    </>
  );
}

function AcknowledgementFields({ control, upload }: KindFieldsProps) {
  const { field } = useController({ control, name: 'storedFile' });
  return (
    <>
      <TextField
        control={control}
        name="contentText"
        label="Text to accept"
        placeholder="Write it here, add a PDF, or both"
        multiline
      />
      {field.value ? (
        <ListCard>
          <ListRow
            title="Attached file"
            detail={describeFile(field.value)}
            leading={<IconBox icon="document-text-outline" tone="red" />}
            trailing={
              <IconButton
                icon="trash-outline"
                label="Remove file"
                variant="plain"
                onPress={() => field.onChange(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <FileField control={control} name="pickedFile" label="PDF or photo" upload={upload} />
      )}
    </>
  );
}

function CourseFields({ control }: KindFieldsProps) {
  return <CourseField control={control} name="courseId" label="Course" />;
}

/** The editor's fields that differ between kinds. A kind without OwnerField belongs to the new hire. */
export const STEP_KIND_FIELDS: Record<OnboardingStepKind, ComponentType<KindFieldsProps>> = {
  task: OwnerField,
  profile_form: ProfileFormFields,
  document: DocumentFields,
  acknowledgement: AcknowledgementFields,
  course: CourseFields,
};
