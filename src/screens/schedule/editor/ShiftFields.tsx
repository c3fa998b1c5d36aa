import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { FilterChips } from '../../../components/FilterChips';
import { FieldRow } from '../../../components/form/FieldRow';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { useScheduleOptions } from '../../../services/schedule';
import { useSites } from '../../../services/sites';
import { formatDuration } from '../../../utils/duration';
import type { ShiftFormValues } from '../../../validators/shifts';
import { TimeField } from '../../common/DateTimeFields';

const BREAK_DURATIONS_MIN = [0, 15, 20, 30, 45, 60, 90];

function listBreakOptions(currentMin: number) {
  return [...new Set([...BREAK_DURATIONS_MIN, currentMin])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: value > 0 ? formatDuration(value) : 'No break' }));
}

interface ShiftFieldsProps {
  control: Control<ShiftFormValues, unknown, FieldValues>;
  onJobRoleSelect: (jobRole: string) => void;
}

export function ShiftFields({ control, onJobRoleSelect }: ShiftFieldsProps) {
  const [startTime, endTime, unpaidBreakMin, jobRole] = useWatch({
    control,
    name: ['startTime', 'endTime', 'unpaidBreakMin', 'jobRole'],
  });
  const { data: sites } = useSites();
  const jobRoles = useScheduleOptions().data?.recentJobRoles ?? [];
  return (
    <>
      <FieldRow>
        <TimeField control={control} name="startTime" label="Start" />
        <TimeField
          control={control}
          name="endTime"
          label="End"
          hint={endTime <= startTime ? 'The next day' : undefined}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="siteId"
          label="Site"
          hint={sites?.length === 0 ? 'Ask an administrator to add a site first.' : undefined}
          options={(sites ?? []).map((site) => ({ value: site.id, label: site.name }))}
        />
        <SelectField
          control={control}
          name="unpaidBreakMin"
          label="Unpaid break"
          options={listBreakOptions(unpaidBreakMin)}
        />
      </FieldRow>
      <Column gap="sm">
        <TextField
          control={control}
          name="jobRole"
          label="Job role"
          placeholder="Optional"
          autoCapitalize="sentences"
        />
        {jobRoles.length > 0 && (
          <FilterChips
            options={jobRoles.map((value) => ({ value, label: value }))}
            value={jobRole}
            onChange={onJobRoleSelect}
          />
        )}
      </Column>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional. Shown with the shift."
        multiline
      />
    </>
  );
}
