import { useWatch } from 'react-hook-form';
import { useToday } from '../../auth/useToday';
import { ListCard } from '../../components/Card';
import { CheckboxListField } from '../../components/form/CheckboxListField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField, VERBATIM_INPUT } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import { useHireEmployee } from '../../services/people';
import { useSites } from '../../services/sites';
import { hireFormSchema } from '../../validators/hr';
import { useRoleOptions } from '../accounts/useRoleOptions';
import { buildEntityOptions } from '../common/buildEntityOptions';
import { DateField } from '../common/DateTimeFields';
import { useApiForm } from '../common/useApiForm';
import { TemplateField } from '../onboarding/start/TemplateField';
import { useTemplateSelection } from '../onboarding/start/useTemplateSelection';
import type { ScreenProps } from '../routes';
import { TeamsField } from './fields/TeamsField';
import { buildTermFormValues, TermFields } from './fields/TermFields';

export function HireScreen({ navigation }: ScreenProps<'Hire'>) {
  const hireEmployee = useHireEmployee();
  const roleOptions = useRoleOptions();
  const siteOptions = buildEntityOptions('Not set', useSites().data);
  const templateSelection = useTemplateSelection();
  const form = useApiForm({
    schema: hireFormSchema,
    defaultValues: {
      displayName: '',
      email: '',
      phone: '',
      startDate: useToday(),
      term: buildTermFormValues(),
      teamIds: [],
      mainSiteId: null,
      employeeNumber: '',
      probationEndDate: null,
      contractEndDate: null,
      username: '',
      roles: ['employee'],
      shouldInvite: true,
    },
    async onSubmit(values) {
      const onboarding = templateSelection.buildInput(values.term);
      const { user, signInCode } = await hireEmployee.mutateAsync({ ...values, onboarding });
      showToast(`${user.displayName} added`);
      navigation.replace('HrRecord', { userId: user.id, signInCode });
    },
  });
  const { control } = form;
  const term = useWatch({ control, name: 'term' });

  return (
    <FormScreen title="New person" subtitle="Only the name is required" form={form} submitLabel="Add person">
      <Section label="Person">
        <TextField
          control={control}
          name="displayName"
          label="Full name"
          icon="person-outline"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="email"
          label="E-mail"
          icon="mail-outline"
          hint="Without one, you hand over their sign-in code."
          keyboardType="email-address"
          {...VERBATIM_INPUT}
        />
        <TextField
          control={control}
          name="phone"
          label="Phone"
          icon="call-outline"
          keyboardType="phone-pad"
          returnKeyType="done"
        />
      </Section>
      <Section label="Job">
        <DateField control={control} name="startDate" label="Start date" />
        <TermFields control={control} />
        <TeamsField control={control} name="teamIds" label="Teams" />
        <SelectField
          control={control}
          name="mainSiteId"
          label="Main site"
          icon="location-outline"
          options={siteOptions}
        />
        <TemplateField selection={templateSelection} job={term} />
      </Section>
      <Section label="Contract">
        <TextField
          control={control}
          name="employeeNumber"
          label="Employee number"
          icon="id-card-outline"
          {...VERBATIM_INPUT}
        />
        <DateField control={control} name="probationEndDate" label="Probation end" isOptional />
        <DateField control={control} name="contractEndDate" label="Contract end" isOptional />
      </Section>
      <Section label="Account">
        <TextField
          control={control}
          name="username"
          label="Username"
          icon="at-outline"
          placeholder="Made from their name"
          returnKeyType="done"
          {...VERBATIM_INPUT}
        />
        <CheckboxListField control={control} name="roles" label="Roles" options={roleOptions} />
        <ListCard>
          <SwitchField
            control={control}
            name="shouldInvite"
            label="Invite now"
            hint="They can sign in before their first day"
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
