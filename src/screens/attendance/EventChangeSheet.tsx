import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { ListCard } from '../../components/Card';
import { FieldRow } from '../../components/form/FieldRow';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { EventType, type EventChange } from '../../services/generated/api';
import type { LocalDate } from '../../utils/dates';
import { eventChangeFormSchema } from '../../validators/attendance';
import { DateField, TimeField } from '../common/DateTimeFields';
import { useApiForm } from '../common/useApiForm';
import { EVENT_TYPES } from './attendanceTexts';

const TYPE_OPTIONS = Object.values(EventType).map((value) => ({
  value,
  label: upperFirst(EVENT_TYPES[value].noun),
}));

/** The event to change, or a suggestion for a missing one when `eventId` is null. */
export interface ChangeTarget {
  date: LocalDate;
  eventId: string | null;
  type: EventType;
  occurredAt: string | null;
}

interface EventChangeSheetProps {
  target: ChangeTarget;
  title?: string;
  subtitle: string;
  message?: string;
  defaultReason?: string;
  submitLabel: string;
  renderEffect?: (change: EventChange) => ReactNode;
  onSubmit: (change: EventChange, reason: string) => Promise<void>;
  onClose: () => void;
}

/** The form that a manager's correction and an employee's request share. */
export function EventChangeSheet({
  target,
  title,
  message,
  defaultReason = '',
  renderEffect,
  onSubmit,
  ...sheetProps
}: EventChangeSheetProps) {
  const { getDate, getWallClockTime, buildInstant } = useTimeFormat();
  const { eventId, occurredAt } = target;
  const initial = occurredAt
    ? { date: getDate(occurredAt), time: getWallClockTime(occurredAt) }
    : { date: target.date, time: '' };

  const buildChange = (type: EventType, date: LocalDate, time: string, isVoided: boolean): EventChange => {
    // An unchanged time keeps its instant, because one hour occurs twice when the clocks go back.
    const instant = date === initial.date && time === initial.time ? occurredAt : buildInstant(date, time);
    return { eventId, type, newTime: isVoided ? null : instant };
  };

  const form = useApiForm({
    schema: eventChangeFormSchema,
    defaultValues: { ...initial, type: target.type, isVoided: false, reason: defaultReason },
    async onSubmit(values) {
      await onSubmit(buildChange(values.type, values.date, values.time, values.isVoided), values.reason);
      sheetProps.onClose();
    },
  });
  const { control } = form;
  const [type, date, time, isVoided] = useWatch({ control, name: ['type', 'date', 'time', 'isVoided'] });

  return (
    <FormSheet
      title={title ?? `${eventId ? 'Correct' : 'Add missing'} ${EVENT_TYPES[type].noun}`}
      form={form}
      {...sheetProps}
    >
      {message ? <Text>{message}</Text> : null}
      {!eventId && !title && (
        <SelectField control={control} name="type" label="Entry" options={TYPE_OPTIONS} />
      )}
      {!isVoided && (
        <FieldRow>
          <DateField control={control} name="date" label="Date" />
          <TimeField control={control} name="time" label="Time" />
        </FieldRow>
      )}
      {eventId !== null && (
        <ListCard>
          <SwitchField
            control={control}
            name="isVoided"
            label="Remove this entry"
            hint="It stays on record but does not count"
          />
        </ListCard>
      )}
      <TextField control={control} name="reason" label="Reason" returnKeyType="done" />
      {time !== '' && renderEffect?.(buildChange(type, date, time, isVoided))}
    </FormSheet>
  );
}
