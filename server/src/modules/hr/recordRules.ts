import { type LocalDate } from '../../utils/time.js';
import type { RecordValues } from './loadPeople.js';

type StatusInput = Pick<RecordValues, 'startDate' | 'probationEndDate'> & {
  active: boolean;
  jobTitle: string | null;
};

function getEmploymentStatus({ active, startDate, probationEndDate }: StatusInput, today: LocalDate) {
  if (!active) return 'terminated';
  if (startDate && startDate > today) return 'pending_start';
  return probationEndDate && probationEndDate >= today ? 'probation' : 'employed';
}

export function deriveStatusFields(person: StatusInput, today: LocalDate) {
  return {
    status: getEmploymentStatus(person, today),
    isIncomplete: person.active && (person.startDate === null || person.jobTitle === null),
  } as const;
}

export function findDateError(values: RecordValues, today: LocalDate) {
  if (values.dateOfBirth && values.dateOfBirth >= today)
    return { field: 'dateOfBirth', code: 'birth_date_in_future' } as const;
  for (const field of ['probationEndDate', 'contractEndDate'] as const) {
    const endDate = values[field];
    if (endDate && values.startDate && endDate < values.startDate)
      return { field, code: 'date_before_start' } as const;
  }
  return undefined;
}
