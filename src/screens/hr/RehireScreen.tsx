import { useWatch } from 'react-hook-form';
import { useToday } from '../../auth/useToday';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { useRehireEmployee } from '../../services/people';
import { rehireFormSchema } from '../../validators/hr';
import { DateField } from '../common/DateTimeFields';
import { useApiForm } from '../common/useApiForm';
import { TemplateField } from '../onboarding/start/TemplateField';
import { useTemplateSelection } from '../onboarding/start/useTemplateSelection';
import type { ScreenProps } from '../routes';
import { buildTermFormValues, TermFields } from './fields/TermFields';

export function RehireScreen({ route, navigation }: ScreenProps<'Rehire'>) {
  const { record } = route.params;
  const rehireEmployee = useRehireEmployee(record.userId);
  const templateSelection = useTemplateSelection();
  const form = useApiForm({
    schema: rehireFormSchema,
    defaultValues: {
      startDate: useToday(),
      probationEndDate: null,
      contractEndDate: null,
      term: buildTermFormValues(record),
    },
    async onSubmit(values) {
      const onboarding = templateSelection.buildInput(values.term);
      await rehireEmployee.mutateAsync({ ...values, onboarding });
      showToast(`${record.displayName} rehired`);
      navigation.goBack();
    },
  });
  const term = useWatch({ control: form.control, name: 'term' });
  return (
    <FormScreen title="Rehire" subtitle={record.displayName} form={form} submitLabel="Confirm rehire">
      <Banner
        tone="sky"
        icon="information-circle"
        message="The same record continues, with its documents and history. They can sign in again at once."
      />
      <DateField control={form.control} name="startDate" label="New start date" />
      <TermFields control={form.control} />
      <DateField control={form.control} name="probationEndDate" label="Probation end" isOptional />
      <DateField control={form.control} name="contractEndDate" label="Contract end" isOptional />
      <TemplateField selection={templateSelection} job={term} />
    </FormScreen>
  );
}
