import { FormSheet } from '../../../components/form/FormSheet';
import type { DateRange } from '../../../utils/periods';
import { periodFormSchema } from '../../../validators/reports';
import { DateField } from '../../common/DateTimeFields';
import { useApiForm } from '../../common/useApiForm';

interface CustomPeriodSheetProps {
  period: DateRange;
  onSelect: (period: DateRange) => unknown;
  onClose: () => void;
}

export function CustomPeriodSheet({ period, onSelect, onClose }: CustomPeriodSheetProps) {
  const form = useApiForm({
    schema: periodFormSchema,
    defaultValues: period,
    async onSubmit(values) {
      await onSelect(values);
      onClose();
    },
  });
  return (
    <FormSheet
      title="Choose dates"
      subtitle="Up to a year"
      form={form}
      submitLabel="Use these dates"
      onClose={onClose}
    >
      <DateField control={form.control} name="from" label="First day" />
      <DateField control={form.control} name="to" label="Last day" />
    </FormSheet>
  );
}
