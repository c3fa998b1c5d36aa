import { z } from '@hono/zod-openapi';
import { compact, uniq } from 'es-toolkit';
import { allowNull, InstantSchema } from '../../../http/schemas.js';
import { RecordChangeSchema } from '../../hr/schemas.js';
import { IMPORT_FIELDS } from './fields.js';
import { DATE_ORDERS } from './parseDate.js';
import { MAX_COLUMN_COUNT } from './readTable.js';

const ImportFieldSchema = z.enum(IMPORT_FIELDS).openapi('ImportField');

export const ImportOptionsSchema = z.object({
  columnFields: z
    .string()
    .max(2000)
    .transform((text) => text.split(',').map((field) => field || null))
    .pipe(z.array(z.enum(IMPORT_FIELDS).nullable()).max(MAX_COLUMN_COUNT))
    .refine(
      (fields) => uniq(compact(fields)).length === compact(fields).length,
      'A field is mapped to two columns',
    )
    .optional()
    .openapi({
      type: 'string',
      description:
        'One ImportField per column, comma-separated; empty skips a column. Defaults to matching by header.',
    }),
  dateOrder: z.enum(DATE_ORDERS).openapi('DateOrder').optional(),
  shouldStartOnboarding: z
    .stringbool()
    .optional()
    .openapi({ type: 'boolean', description: 'Defaults to true.' }),
});
export type ImportOptions = z.infer<typeof ImportOptionsSchema>;

const RowErrorSchema = z
  .object({
    field: ImportFieldSchema.optional(),
    cause: z
      .enum([
        'required',
        'invalid_format',
        'too_long',
        'unknown_site',
        'date_before_start',
        'birth_date_in_future',
        'identifier_taken',
        'ambiguous_name',
        'duplicate_row',
        'privileged_account',
        'termination_not_importable',
        'extra_cells',
        'summary_row',
      ])
      .openapi('ImportErrorCause'),
    text: z.string().optional(),
    otherRowNumber: z.int().optional(),
  })
  .openapi('ImportRowError');
export type RowError = z.infer<typeof RowErrorSchema>;

const ImportRowPreviewSchema = z
  .object({
    rowNumber: z.int(),
    name: z.string(),
    outcome: z.enum(['new', 'changed', 'unchanged', 'invalid']).openapi('ImportOutcome'),
    jobTitle: z.string().optional(),
    department: z.string().optional(),
    startDate: z.iso.date().optional(),
    changes: z.array(RecordChangeSchema),
    errors: z.array(RowErrorSchema),
  })
  .openapi('ImportRowPreview');
export type ImportRowPreview = z.infer<typeof ImportRowPreviewSchema>;

const AmbiguousDateSchema = z
  .object({
    text: z.string(),
    dayFirstDate: z.iso.date().nullable(),
    monthFirstDate: z.iso.date().nullable(),
  })
  .openapi('AmbiguousDate', { description: 'Present when the import requires dateOrder.' });

export const ImportPreviewSchema = z
  .object({
    columns: z.array(
      z
        .object({
          header: z.string(),
          field: allowNull(ImportFieldSchema),
          sampleText: z.string().nullable(),
        })
        .openapi('ImportColumn'),
    ),
    ambiguousDate: allowNull(AmbiguousDateSchema),
    rows: z.array(ImportRowPreviewSchema),
    addedReferences: z.array(
      z
        .object({
          kind: z.enum(['job_title', 'department', 'site', 'team']).openapi('ReferenceKind'),
          name: z.string(),
        })
        .openapi('AddedReference'),
    ),
    onboardingCount: z
      .int()
      .openapi({ description: 'The runs that the import starts unless shouldStartOnboarding is false.' }),
  })
  .openapi('ImportPreview');

export const ImportResultSchema = z
  .object({
    importedAt: InstantSchema,
    newCount: z.int(),
    changedCount: z.int(),
    unchangedCount: z.int(),
    invalidCount: z.int(),
    onboardingCount: z.int(),
  })
  .openapi('ImportResult');
