import { useWatch } from 'react-hook-form';
import { ListCard } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import type { Option } from '../../components/OptionRow';
import { ListSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useSaveDocumentType } from '../../services/documents';
import type { DocumentRequirement } from '../../services/generated/api';
import { useLookupEntries } from '../../services/lookups';
import { documentTypeFormSchema } from '../../validators/documents';
import { QueryView } from '../common/QueryView';
import { useApiForm } from '../common/useApiForm';
import type { ScreenProps } from '../routes';
import { DOCUMENT_CATEGORIES } from './documentDisplay';

const CATEGORY_OPTIONS = Object.entries(DOCUMENT_CATEGORIES).map(([value, { label }]) => ({ value, label }));

const REQUIREMENT_OPTIONS: Option<DocumentRequirement>[] = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'job_titles', label: 'Some job titles' },
  { value: 'optional', label: 'Nobody, it is optional' },
];

export function DocumentTypeFormScreen({ route, navigation }: ScreenProps<'DocumentTypeForm'>) {
  const { id, instructions, ...initialValues } = route.params.type ?? {};
  const saveType = useSaveDocumentType(id);
  const jobTitlesQuery = useLookupEntries('jobTitle');
  const form = useApiForm({
    schema: documentTypeFormSchema,
    defaultValues: {
      name: '',
      category: 'other',
      requirement: 'everyone',
      jobTitleIds: [],
      hasExpiry: false,
      isVisibleToEmployee: true,
      isArchived: false,
      ...initialValues,
      instructions: instructions ?? '',
    },
    async onSubmit(values) {
      await saveType.mutateAsync(values);
      showToast('Document type saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const [category, requirement] = useWatch({ control, name: ['category', 'requirement'] });

  return (
    <FormScreen
      title={id ? 'Edit document type' : 'New document type'}
      form={form}
      submitLabel="Save document type"
    >
      <TextField control={control} name="name" label="Name" />
      <SelectField
        control={control}
        name="category"
        label="Kind"
        icon={DOCUMENT_CATEGORIES[category].icon}
        options={CATEGORY_OPTIONS}
      />
      <SelectField
        control={control}
        name="requirement"
        label="Required for"
        icon="people-outline"
        options={REQUIREMENT_OPTIONS}
      />
      {requirement === 'job_titles' && (
        <QueryView query={jobTitlesQuery} isSection skeleton={<ListSkeleton rowCount={1} />}>
          {(jobTitles) => (
            <MultiSelectField
              icon="briefcase-outline"
              placeholder="Choose"
              control={control}
              name="jobTitleIds"
              label="Job titles"
              hint={
                jobTitles.length === 0
                  ? 'There are no job titles yet. Add them to people’s records first.'
                  : undefined
              }
              options={jobTitles.map((jobTitle) => ({ value: jobTitle.id, label: jobTitle.name }))}
            />
          )}
        </QueryView>
      )}
      <ListCard>
        <SwitchField
          control={control}
          name="hasExpiry"
          label="Expires"
          hint="Reminders 30 and 7 days before, and on the day"
        />
        <SwitchField
          control={control}
          name="isVisibleToEmployee"
          label="Visible to the employee"
          hint="Otherwise only HR sees and uploads it"
        />
        {id ? (
          <SwitchField
            control={control}
            name="isArchived"
            label="Archived"
            hint="No longer asked for. Uploads stay on file"
          />
        ) : null}
      </ListCard>
      <TextField
        control={control}
        name="instructions"
        label="Instructions"
        placeholder="Optional"
        hint="Shown to whoever uploads it."
        multiline
      />
    </FormScreen>
  );
}
