import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useToday } from '../../auth/useToday';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerField';
import { SelectField } from '../../components/form/SelectField';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/sheet/Sheet';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useCreateOvertimePolicy, useTimezones } from '../../services/administration';
import type { OvertimePolicy } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { calendarFormSchema } from '../../validators/policy';
import { NoSearchResults } from '../common/NoSearchResults';
import { PagedList } from '../common/PagedList';
import { useApiForm } from '../common/useApiForm';
import { formatTimezone, formatWeekday, listEffectiveWeeks } from './policyVersions';

const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({ value, label: formatWeekday(value) }));

function TimezoneSheet({
  value,
  onSelect,
  onClose,
}: {
  value: string;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}) {
  const [search, setSearch] = useState('');
  const selectTimezone = (timezone: string) => {
    onSelect(timezone);
    onClose();
  };
  return (
    <Sheet title="Time zone" hasList onClose={onClose}>
      <PagedList
        query={useTimezones(search)}
        header={<SearchField placeholder="Nearest large city" onSearch={setSearch} />}
        emptyState={<NoSearchResults />}
        getKey={(timezone) => timezone}
        renderRow={(timezone) => (
          <OptionRow
            role="radio"
            label={formatTimezone(timezone)}
            isChecked={timezone === value}
            onPress={() => selectTimezone(timezone)}
          />
        )}
      />
    </Sheet>
  );
}

export function CalendarSheet({
  latestPolicy,
  onClose,
}: {
  latestPolicy: OvertimePolicy;
  onClose: () => void;
}) {
  const today = useToday();
  const createPolicy = useCreateOvertimePolicy();
  const timezoneSheet = useDisclosure();
  const { options, nextWeek } = listEffectiveWeeks(latestPolicy, today);
  const form = useApiForm({
    schema: calendarFormSchema,
    defaultValues: {
      timezone: latestPolicy.timezone,
      weekStartsOn: latestPolicy.weekStartsOn,
      effectiveFrom: nextWeek,
    },
    async onSubmit(values) {
      await createPolicy.mutateAsync({ ...latestPolicy, ...values });
      showToast(`Applies from ${formatDate(values.effectiveFrom)}`);
      onClose();
    },
  });
  const { control } = form;
  const { field } = useController({ control, name: 'timezone' });

  return (
    <>
      <FormSheet
        title="Time zone and week"
        subtitle="Past timesheets never change"
        form={form}
        submitLabel="Save change"
        onClose={onClose}
      >
        <PickerField
          label="Time zone"
          icon="globe-outline"
          valueText={formatTimezone(field.value)}
          hint="Shifts already planned keep their moment in time, so check them after a change."
          onPress={timezoneSheet.open}
        />
        <SelectField
          control={control}
          name="weekStartsOn"
          label="First day of the week"
          options={WEEKDAY_OPTIONS}
        />
        <SelectField
          control={control}
          name="effectiveFrom"
          label="Applies from"
          icon="calendar-outline"
          options={options.filter((option) => option.value > today)}
        />
      </FormSheet>
      {timezoneSheet.isOpen && (
        <TimezoneSheet value={field.value} onSelect={field.onChange} onClose={timezoneSheet.close} />
      )}
    </>
  );
}
