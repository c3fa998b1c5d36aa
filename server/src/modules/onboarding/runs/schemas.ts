import { z } from '@hono/zod-openapi';
import { runEventType, runStatus, stepStatus } from '../../../db/schema/onboarding.js';
import { allowNull, IdSchema, InstantSchema } from '../../../http/schemas.js';
import { StepOwnerSchema, StepSchema } from '../stepSchemas.js';

export const RunInputSchema = z
  .object({ userId: IdSchema, templateId: IdSchema })
  .openapi('OnboardingRunInput');
export type RunInput = z.infer<typeof RunInputSchema>;

const StepStateSchema = z
  .object({ order: z.int(), done: z.boolean(), doneAt: InstantSchema.nullable() })
  .openapi('OnboardingStepState', { description: 'A waived step counts as done.' });

export const RunStepSchema = z
  .object({
    ...StepSchema.shape,
    ...StepStateSchema.shape,
    status: z.enum(stepStatus.enumValues).openapi('OnboardingStepStatus'),
    dueDate: z.iso.date(),
    waitingFor: allowNull(StepOwnerSchema),
    doneByName: z.string().nullable(),
    reason: z.string().nullable(),
    signedName: z.string().nullable(),
  })
  .openapi('OnboardingRunStep');

const NextStepSchema = RunStepSchema.pick({ title: true, waitingFor: true }).openapi('OnboardingNextStep');

export const RunSummarySchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    displayName: z.string(),
    jobTitle: z.string().nullable(),
    templateId: z.uuid(),
    templateName: z.string(),
    status: z.enum(runStatus.enumValues).openapi('OnboardingRunStatus'),
    startDate: z.iso.date(),
    closedAt: InstantSchema.nullable(),
    doneCount: z.int(),
    overdueCount: z.int(),
    isReady: z.boolean().openapi({ description: 'Every step required before the first shift is done.' }),
    nextStep: allowNull(NextStepSchema),
    stepStates: z.array(StepStateSchema),
  })
  .openapi('OnboardingRunSummary');

const RunEventSchema = z
  .object({
    id: z.int(),
    type: z.enum(runEventType.enumValues).openapi('OnboardingEventType'),
    stepTitle: z.string().nullable(),
    note: z.string().nullable(),
    actorName: z.string().nullable(),
    createdAt: InstantSchema,
  })
  .openapi('OnboardingEvent');

export const RunSchema = z
  .object({
    ...RunSummarySchema.shape,
    stepStates: z.array(RunStepSchema),
    canManage: z.boolean(),
    events: z.array(RunEventSchema).openapi({ description: 'Newest first. Empty unless canManage.' }),
  })
  .openapi('OnboardingRun');
