import { z } from '@hono/zod-openapi';
import { createPageQueryShape, createPageSchema } from '../../../http/pagination.js';
import { DateSchema, IdSchema, NameCursorSchema, SearchSchema } from '../../../http/schemas.js';
import { RunStepSchema, RunSummarySchema } from '../runs/schemas.js';

export const RunQuerySchema = z.object({
  status: z.enum(['open', 'closed']).openapi('OnboardingRunFilter').optional(),
  userId: IdSchema.optional(),
  search: SearchSchema,
  ...createPageQueryShape(z.tuple([z.int(), ...NameCursorSchema.def.items])),
});
export type RunQuery = z.infer<typeof RunQuerySchema>;

export const RunPageSchema = createPageSchema('OnboardingRunPage', RunSummarySchema);

export const HrStepQuerySchema = z.object(createPageQueryShape(z.tuple([DateSchema, IdSchema, z.int32()])));
export type HrStepQuery = z.infer<typeof HrStepQuerySchema>;

export const HrStepPageSchema = createPageSchema(
  'OnboardingHrStepPage',
  z
    .object({
      runId: z.uuid(),
      displayName: z.string(),
      ...RunStepSchema.pick({ order: true, kind: true, title: true, status: true, dueDate: true }).shape,
    })
    .openapi('OnboardingHrStep'),
);

export const RunCountsSchema = z
  .object({
    openCount: z.int(),
    overdueCount: z.int().openapi({ description: 'Open runs with an overdue step.' }),
    hrStepCount: z.int(),
    dueHrStepCount: z.int().openapi({ description: 'Due today or earlier.' }),
    completedCount: z.int().openapi({ description: 'In the last 90 days.' }),
  })
  .openapi('OnboardingCounts');

export const ReadinessQuerySchema = z.object(createPageQueryShape(NameCursorSchema));
export type ReadinessQuery = z.infer<typeof ReadinessQuerySchema>;

export const ReadinessPageSchema = createPageSchema(
  'NewHireReadinessPage',
  z.object({ userId: z.uuid(), displayName: z.string(), isReady: z.boolean() }).openapi('NewHireReadiness'),
);
