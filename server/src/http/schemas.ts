import { z } from '@hono/zod-openapi';
import { addDaysToDate } from '../utils/time.js';

const MAX_RANGE_DAYS = 366;

/** PostgreSQL stores neither NUL nor, in JSON, an unpaired surrogate. */
const StorableStringSchema = z
  .string()
  .refine((text) => !text.includes('\0') && text.isWellFormed(), 'Contains a NUL byte or invalid Unicode');
const StorableTextSchema = StorableStringSchema.trim();

/** For passwords and tokens, whose spaces are significant. */
export const SecretSchema = StorableStringSchema.max(200);

export function createTextSchema(maxLength: number) {
  return StorableTextSchema.min(1).max(maxLength);
}

const isSupportedYear = (text: string) => text >= '1900' && text < '2200';
const YEAR_MESSAGE = 'Expected a year from 1900 to 2199';

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const IdSchema = z.uuid().toLowerCase();
export const IdParamsSchema = z.object({ id: IdSchema });
export const NameSchema = createTextSchema(100);
export const SearchSchema = StorableTextSchema.max(100).optional();
export const EmailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const TimezoneSchema = z
  .string()
  .refine(isTimezone, 'Expected an IANA time zone, such as Europe/Berlin');
export const DateSchema = z.iso.date({ abort: true }).refine(isSupportedYear, YEAR_MESSAGE);

/** For responses. Requests use `InstantInputSchema`, which yields a Date. */
export const InstantSchema = z.iso.datetime({ offset: true });
export const InstantInputSchema = InstantSchema.refine(isSupportedYear, YEAR_MESSAGE).transform(
  (text) => new Date(text),
);

/** Keeps `null` in the generated client's types, which `.nullable()` on a named schema loses. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}

export function createIdListSchema(maxLength: number) {
  return z
    .array(IdSchema)
    .max(maxLength)
    .overwrite((ids) => [...new Set(ids)]);
}

export const DateRangeSchema = z
  .object({ from: DateSchema, to: DateSchema })
  .superRefine(({ from, to }, context) => {
    if (from > to) {
      context.addIssue({
        code: 'custom',
        path: ['from'],
        message: `Invalid range: from=${from} is after to=${to}`,
      });
    } else if (to >= addDaysToDate(from, MAX_RANGE_DAYS)) {
      context.addIssue({
        code: 'custom',
        path: ['to'],
        message: `Range from=${from} to=${to} exceeds ${MAX_RANGE_DAYS} days`,
      });
    }
  });

export const NameCursorSchema = z.tuple([z.string().refine((text) => !text.includes('\0')), IdSchema]);
export const InstantCursorSchema = z.tuple([z.iso.datetime().refine(isSupportedYear), IdSchema]);
