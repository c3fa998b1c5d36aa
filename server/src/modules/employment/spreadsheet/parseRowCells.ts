import { z } from 'zod';
import { employmentType } from '../../../db/schema/hr.js';
import { EmailSchema, NameSchema } from '../../../http/schemas.js';
import type { LocalDate } from '../../../utils/time.js';
import { UsernameSchema } from '../../accounts/schemas.js';
import { ContractHoursSchema, PhoneSchema, RecordValuesSchema } from '../../hr/schemas.js';
import { EMPLOYMENT_TYPE_TEXTS, normalizeKeyword, type ImportField } from './fields.js';
import { parseDate, type DateOrder } from './parseDate.js';

/** How far ahead a two-digit year may lie, except in a date of birth. */
const MAX_FUTURE_YEARS = 20;

export function getMaxYear(today: LocalDate, field?: ImportField): number {
  return Number(today.slice(0, 4)) + (field === 'dateOfBirth' ? 0 : MAX_FUTURE_YEARS);
}

/** "Chen, Maya" becomes "Maya Chen". "Sam Lee, Jr." is unchanged. */
export function reorderName(text: string): string {
  const [lastName, firstName, ...suffixes] = text.split(',').map((part) => part.trim());
  return !firstName || /^(jr|sr|ii|iii|iv|phd)\.?$/i.test(firstName)
    ? text
    : [firstName, lastName, ...suffixes].join(' ');
}

/** Accepts "37.5", "37,5", "37:30" and "40 h". */
function parseHours(text: string): number {
  const [, hours, minutes = '0'] = /^(\d+(?:[.,]\d+)?)(?::([0-5]\d))?\s*(?:h|hrs?|hours)?$/i.exec(text) ?? [];
  return Number(hours?.replace(',', '.')) + Number(minutes) / 60;
}

const EMPLOYMENT_TYPES_BY_TEXT = new Map(
  employmentType.enumValues.flatMap((type) =>
    EMPLOYMENT_TYPE_TEXTS[type].map((text) => [normalizeKeyword(text), type] as const),
  ),
);

const SingleLineNameSchema = z
  .string()
  .transform((text) => text.normalize().replace(/\s+/g, ' '))
  .pipe(NameSchema);

/** Converts each cell's text to its value, then applies the limits that the record's forms have. */
export function createRowSchema(dateOrder: DateOrder, today: LocalDate) {
  const createDateSchema = (field?: ImportField) =>
    z
      .string()
      .transform((text) => parseDate(text, dateOrder, getMaxYear(today, field)))
      .pipe(z.string());
  const { employeeNumber, address, notes } = RecordValuesSchema.shape;
  const shape = {
    fullName: z.string().transform(reorderName).pipe(SingleLineNameSchema),
    firstName: SingleLineNameSchema,
    lastName: SingleLineNameSchema,
    preferredName: SingleLineNameSchema,
    legalName: z.string().transform(reorderName).pipe(SingleLineNameSchema),
    employeeNumber,
    email: EmailSchema,
    username: UsernameSchema,
    jobTitle: SingleLineNameSchema,
    department: SingleLineNameSchema,
    employmentType: z
      .string()
      .transform((text) => EMPLOYMENT_TYPES_BY_TEXT.get(normalizeKeyword(text)))
      .pipe(z.enum(employmentType.enumValues)),
    contractHoursWeek: z.string().transform(parseHours).pipe(ContractHoursSchema),
    startDate: createDateSchema(),
    probationEndDate: createDateSchema(),
    contractEndDate: createDateSchema(),
    lastWorkingDate: createDateSchema(),
    mainSite: SingleLineNameSchema,
    teams: z
      .string()
      .transform((text) => text.split(/[;,\n]/).filter((name) => name.trim()))
      .pipe(z.array(SingleLineNameSchema).max(100)),
    dateOfBirth: createDateSchema('dateOfBirth'),
    phone: PhoneSchema,
    personalEmail: EmailSchema,
    address,
    emergencyContactName: SingleLineNameSchema,
    emergencyContactRelationship: SingleLineNameSchema,
    emergencyContactPhone: PhoneSchema,
    notes,
  } satisfies Record<ImportField, z.ZodType>;
  return z.object(shape).partial();
}

export type RowSchema = ReturnType<typeof createRowSchema>;
export type RowValues = z.infer<RowSchema>;
