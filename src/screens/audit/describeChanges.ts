import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { RecordChange } from '../../services/generated/api';
import { formatFullDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { PERMISSION_TEXTS } from '../admin/permissionTexts';
import { formatTimezone, formatWeekday } from '../admin/policyVersions';
import { DECISIONS } from '../attendance/exceptionTexts';
import { ROLES } from '../common/roles';
import { CHANGE_FIELD_LABELS, formatFieldValue } from '../hr/recordFields';

/** Any other action reads as its own words, as in "Account created". */
const ACTION_LABELS: Partial<Record<string, string>> = {
  'hr_record.created': 'Record created',
  'hr_record.updated': 'Record changed',
  'hr_record.imported': 'Imported from a file',
  'hr_record.term_saved': 'Job changed',
  'hr_record.term_removed': 'Job change removed',
  'hr_record.terminated': 'Departure recorded',
  'hr_record.reinstated': 'Departure withdrawn',
  'hr_record.rehired': 'Rehired',
  'account.code_displayed': 'Sign-in code issued',
  'account.code_mailed': 'Sign-in code e-mailed',
  'account.password_changed': 'Password changed',
  'account.signed_out': 'Signed out of all devices',
  'attendance.corrected': 'Hours corrected',
  'checkpoint.created': 'Code or tag added',
  'checkpoint.revoked': 'Code or tag revoked',
  'document.rejected': 'Document returned',
};

type ValueFormatter = (value: string) => string;

const formatMinutes: ValueFormatter = (value) => formatDuration(Number(value));

function createLabelFormatter(texts: Partial<Record<string, { label: string }>>): ValueFormatter {
  return (value) => texts[value]?.label ?? value;
}

/** The fields that are not part of an HR record. */
const OTHER_FIELDS: Partial<Record<string, { label: string; formatValue?: ValueFormatter }>> = {
  name: { label: 'Name' },
  reason: { label: 'Reason' },
  lat: { label: 'Latitude' },
  lng: { label: 'Longitude' },
  siteId: { label: 'Site' },
  managerNames: { label: 'Managers' },
  date: { label: 'Day', formatValue: formatFullDate },
  dates: { label: 'Days', formatValue: formatFullDate },
  from: { label: 'From', formatValue: formatFullDate },
  to: { label: 'Until', formatValue: formatFullDate },
  decision: { label: 'Decision', formatValue: createLabelFormatter(DECISIONS) },
  unapprovedDayCount: { label: 'Days not approved' },
  openExceptionCount: { label: 'Open exceptions' },
  isSelfReview: { label: 'Reviewed their own', formatValue: (value) => (value === 'true' ? 'Yes' : 'No') },
  role: { label: 'Role', formatValue: createLabelFormatter(ROLES) },
  permission: { label: 'Permission', formatValue: createLabelFormatter(PERMISSION_TEXTS) },
  timezone: { label: 'Time zone', formatValue: formatTimezone },
  weekStartsOn: { label: 'First day of the week', formatValue: (value) => formatWeekday(Number(value)) },
  overtimeDailyMin: { label: 'Daily overtime after', formatValue: formatMinutes },
  overtimeWeeklyMin: { label: 'Weekly overtime after', formatValue: formatMinutes },
};

export function describeAction(action: string): string {
  return ACTION_LABELS[action] ?? upperFirst(action.replace(/[._]/g, ' '));
}

/** Omits a field that has no label, such as an id, and one that stayed empty. */
export function describeChanges(changes: RecordChange[]): { label: string; text: string }[] {
  return changes.flatMap(({ field, oldValues, newValues }) => {
    const {
      label = CHANGE_FIELD_LABELS[field],
      formatValue = (value: string) => formatFieldValue(field, value),
    } = OTHER_FIELDS[field] ?? {};
    if (!label || oldValues.length + newValues.length === 0) return [];
    const newText = newValues.map(formatValue).join(', ') || 'cleared';
    return {
      label,
      text: oldValues.length > 0 ? `${oldValues.map(formatValue).join(', ')} → ${newText}` : newText,
    };
  });
}
