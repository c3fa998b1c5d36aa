import { round } from 'es-toolkit/math/round';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../auth/useToday';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import { useCreateOvertimePolicy } from '../../services/administration';
import { formatDate, type LocalDate } from '../../utils/dates';
import { overtimeFormSchema } from '../../validators/policy';
import { useApiForm } from '../common/useApiForm';
import type { ScreenProps } from '../routes';
import { OvertimeExample } from './OvertimeExample';
import { listEffectiveWeeks } from './policyVersions';

const formatHours = (minutes: number | null) => (minutes === null ? '' : String(round(minutes / 60, 2)));

function confirmRecalculation(effectiveFrom: LocalDate): Promise<boolean> {
  return confirmAction({
    title: 'Recalculate past hours?',
    message: `Overtime is recalculated from ${formatDate(effectiveFrom)}. Days that change must be approved again.`,
    confirmLabel: 'Recalculate',
  });
}

export function OvertimeFormScreen({ route, navigation }: ScreenProps<'OvertimeForm'>) {
  const { latestPolicy } = route.params;
  const today = useToday();
  const createPolicy = useCreateOvertimePolicy();
  const { options, nextWeek } = listEffectiveWeeks(latestPolicy, today);
  const form = useApiForm({
    schema: overtimeFormSchema,
    defaultValues: {
      overtimeDailyMin: formatHours(latestPolicy.overtimeDailyMin),
      overtimeWeeklyMin: formatHours(latestPolicy.overtimeWeeklyMin),
      effectiveFrom: nextWeek,
    },
    async onSubmit(values) {
      if (values.effectiveFrom <= today && !(await confirmRecalculation(values.effectiveFrom))) return;
      await createPolicy.mutateAsync({ ...latestPolicy, ...values });
      showToast('Overtime policy saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const thresholds = overtimeFormSchema.safeParse(useWatch({ control })).data;

  return (
    <FormScreen
      title="Overtime"
      subtitle="Time beyond either limit counts once"
      form={form}
      submitLabel="Save policy"
    >
      <FieldRow>
        <TextField
          control={control}
          name="overtimeDailyMin"
          label="Hours a day"
          placeholder="No limit"
          keyboardType="decimal-pad"
        />
        <TextField
          control={control}
          name="overtimeWeeklyMin"
          label="Hours a week"
          placeholder="No limit"
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      </FieldRow>
      <SelectField
        control={control}
        name="effectiveFrom"
        label="Applies from"
        icon="calendar-outline"
        hint="Earlier weeks stay as they are."
        options={options}
      />
      {thresholds && <OvertimeExample {...thresholds} />}
    </FormScreen>
  );
}
