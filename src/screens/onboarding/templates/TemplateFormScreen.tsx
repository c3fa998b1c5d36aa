import { useController } from 'react-hook-form';
import { ListCard } from '../../../components/Card';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormScreen } from '../../../components/form/FormScreen';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { showToast } from '../../../components/toast';
import { getErrorResponse } from '../../../services/apiErrors';
import { useSaveOnboardingTemplate } from '../../../services/onboardingTemplates';
import { templateFormSchema } from '../../../validators/onboarding';
import { useApiForm } from '../../common/useApiForm';
import type { ScreenProps } from '../../routes';
import { LookupListField } from './LookupListField';
import { StepListEditor } from './StepListEditor';

export function TemplateFormScreen({ route, navigation }: ScreenProps<'OnboardingTemplateForm'>) {
  const { id, version, isArchived, ...initialValues } = route.params.template ?? {};
  const saveTemplate = useSaveOnboardingTemplate(id);
  // The conflict's message tells the user that saving again replaces the other version.
  const hasConflict = getErrorResponse(saveTemplate.error)?.code === 'stale_template';
  const form = useApiForm({
    schema: templateFormSchema,
    defaultValues: {
      name: '',
      steps: [],
      departmentIds: [],
      jobTitleIds: [],
      isFallback: false,
      ...initialValues,
    },
    async onSubmit(values) {
      const steps = values.steps.map((step, index) => ({ ...step, order: index + 1 }));
      await saveTemplate.mutateAsync({
        ...values,
        steps,
        isArchived,
        version: hasConflict ? undefined : version,
      });
      showToast('Template saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'steps' });
  const openPreview = () =>
    navigation.navigate('OnboardingTemplatePreview', { name: form.getValues('name'), steps: field.value });

  return (
    <FormScreen
      title={id ? 'Edit template' : 'New template'}
      subtitle={id && 'For future starters only'}
      actions={
        <IconButton
          icon="eye-outline"
          label="Preview"
          isDisabled={field.value.length === 0}
          onPress={openPreview}
        />
      }
      form={form}
      submitLabel="Save template"
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Kitchen starter"
        returnKeyType="done"
      />
      <FieldFrame label="Steps" errorMessage={fieldState.error?.message}>
        <StepListEditor steps={field.value} onChange={field.onChange} />
      </FieldFrame>
      <Section label="Suggest it when adding people">
        <LookupListField control={control} name="departmentIds" label="Departments" kind="department" />
        <LookupListField
          control={control}
          name="jobTitleIds"
          label="Job titles"
          kind="jobTitle"
          hint="A job title’s template wins over a department’s."
        />
        <ListCard>
          <SwitchField
            control={control}
            name="isFallback"
            label="Everyone else"
            hint="When no other template fits"
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
