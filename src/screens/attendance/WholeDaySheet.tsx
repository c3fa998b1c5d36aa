import { useWatch } from 'react-hook-form';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { FieldRow } from '../../components/form/FieldRow';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/toast';
import { useCreateCorrection } from '../../services/attendance';
import type { AttendanceDay, EventChange, EventType } from '../../services/generated/api';
import { addDaysToDate, formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { wholeDayFormSchema } from '../../validators/attendance';
import { TimeField } from '../common/DateTimeFields';
import { useApiForm } from '../common/useApiForm';
import { CorrectionEffect } from './CorrectionEffect';

interface DayTimes {
  checkIn: string;
  checkOut: string;
  breakStart: string | null;
  breakEnd: string | null;
}

export function WholeDaySheet({ day, onClose }: { day: AttendanceDay; onClose: () => void }) {
  const { getWallClockTime, buildInstant } = useTimeFormat();
  const createCorrection = useCreateCorrection();
  const { userId, date } = day;
  const plannedTimes = day.exceptions.find(({ kind }) => kind === 'absent')?.details ?? day.shifts[0];

  const buildChanges = ({ checkIn, breakStart, breakEnd, checkOut }: DayTimes): EventChange[] => {
    const times: [EventType, string | null][] = [
      ['check_in', checkIn],
      ['break_start', breakEnd && breakStart],
      ['break_end', breakStart && breakEnd],
      ['check_out', checkOut],
    ];
    // A time earlier than the check-in is on the next day.
    return times.flatMap(([type, time]) =>
      time
        ? [{ eventId: null, type, newTime: buildInstant(addDaysToDate(date, time < checkIn ? 1 : 0), time) }]
        : [],
    );
  };

  const form = useApiForm({
    schema: wholeDayFormSchema,
    defaultValues: {
      checkIn: plannedTimes?.start ? getWallClockTime(plannedTimes.start) : '09:00',
      checkOut: plannedTimes?.end ? getWallClockTime(plannedTimes.end) : '17:00',
      breakStart: null,
      breakEnd: null,
      reason: '',
    },
    async onSubmit(values) {
      await createCorrection.mutateAsync({ userId, changes: buildChanges(values), reason: values.reason });
      showToast('Day saved');
      onClose();
    },
  });
  const { control } = form;
  const [checkIn, checkOut, breakStart, breakEnd] = useWatch({
    control,
    name: ['checkIn', 'checkOut', 'breakStart', 'breakEnd'],
  });

  return (
    <FormSheet
      title="Enter the day"
      subtitle={joinDetails(day.displayName, formatDate(date))}
      form={form}
      submitLabel="Save day"
      onClose={onClose}
    >
      <FieldRow>
        <TimeField control={control} name="checkIn" label="Check-in" />
        <TimeField
          control={control}
          name="checkOut"
          label="Check-out"
          hint={checkOut < checkIn ? 'Next day' : undefined}
        />
      </FieldRow>
      <FieldRow>
        <TimeField control={control} name="breakStart" label="Break from" isOptional suggestedValue="12:00" />
        <TimeField
          control={control}
          name="breakEnd"
          label="Break until"
          isOptional
          suggestedValue={breakStart ?? '12:30'}
        />
      </FieldRow>
      <TextField control={control} name="reason" label="Reason" returnKeyType="done" />
      <CorrectionEffect
        userId={userId}
        date={date}
        changes={buildChanges({ checkIn, checkOut, breakStart, breakEnd })}
      />
    </FormSheet>
  );
}
