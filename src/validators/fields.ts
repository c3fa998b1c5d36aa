import { z } from 'zod';

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) return 'Required';
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return `Choose at least ${issue.minimum}`;
    return issue.origin === 'string'
      ? `Use at least ${issue.minimum} characters`
      : `Enter ${issue.minimum} or more`;
  }
  if (issue.code === 'too_big') {
    if (issue.origin === 'array') return `Choose at most ${issue.maximum}`;
    return issue.origin === 'string'
      ? `Use at most ${issue.maximum} characters`
      : `Enter ${issue.maximum} or less`;
  }
  if (issue.code === 'invalid_type' && issue.expected === 'number') return 'Enter a number';
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return 'Enter an address like name@example.com';
  return 'This is not valid';
}

z.config({ customError: describeIssue });

// Each function converts a text input to the value that a generated body schema validates.

export function createTextSchema(schema: z.ZodType<string, string>) {
  return z.string().trim().pipe(schema);
}

/** An empty input becomes null. */
export function createOptionalTextSchema(
  schema: z.ZodType<string | null | undefined, string | null | undefined>,
) {
  return z
    .string()
    .transform((text): string | null | undefined => text.trim() || null)
    .pipe(schema)
    .transform((value) => value ?? null);
}

/** Accepts a decimal comma. An empty input becomes null. */
export function createOptionalNumberSchema(
  schema: z.ZodType<number | null | undefined, number | null | undefined>,
) {
  return z
    .string()
    .transform((text): number | null | undefined => (text.trim() ? Number(text.replace(',', '.')) : null))
    .pipe(schema)
    .transform((value) => value ?? null);
}
