import { z } from '@hono/zod-openapi';
import { profileSection, stepKind, stepOwner } from '../../db/schema/onboarding.js';
import { allowNull, createTextSchema, IdParamsSchema, IdSchema, NameSchema } from '../../http/schemas.js';
import { FileRefSchema } from '../files/schemas.js';
import { RecordValuesSchema } from '../hr/schemas.js';

export const StepOwnerSchema = z.enum(stepOwner.enumValues).openapi('OnboardingStepOwner');
const StepKindSchema = z.enum(stepKind.enumValues).openapi('OnboardingStepKind');
const DueDayOffsetSchema = z.int().min(-365).max(365).openapi({ description: 'Days after the start date.' });

/** The fields that only some kinds use. */
const StepSettingsSchema = z.object({
  profileSection: allowNull(z.enum(profileSection.enumValues).openapi('ProfileSection')),
  documentTypeId: IdSchema.nullable(),
  courseId: IdSchema.nullable(),
  contentText: createTextSchema(20_000).nullable(),
  fileKey: IdSchema.nullable(),
});
export type StepSettings = z.infer<typeof StepSettingsSchema>;

export const EMPTY_STEP_SETTINGS: StepSettings = {
  profileSection: null,
  documentTypeId: null,
  courseId: null,
  contentText: null,
  fileKey: null,
};

export const StepSchema = z
  .object({
    order: z.int(),
    kind: StepKindSchema,
    title: NameSchema,
    instructions: createTextSchema(2000).nullable(),
    owner: StepOwnerSchema,
    dueDayOffset: DueDayOffsetSchema,
    isRequiredBeforeFirstShift: z.boolean(),
    ...StepSettingsSchema.shape,
    file: allowNull(FileRefSchema),
    contentVersion: z.int().nullable(),
  })
  .openapi('OnboardingStep');

export const StepInputSchema = z
  .object({
    ...StepSchema.omit({ order: true, file: true, contentVersion: true }).partial().shape,
    ...StepSchema.pick({ title: true, owner: true }).shape,
  })
  .openapi('OnboardingStepInput', { description: 'By default, a task that is due on the start date.' });
export type StepInput = z.infer<typeof StepInputSchema>;

export const StepParamsSchema = IdParamsSchema.extend({ order: z.coerce.number().int().min(1).max(10_000) });

const ProfileInputSchema = RecordValuesSchema.pick({
  legalName: true,
  dateOfBirth: true,
  phone: true,
  personalEmail: true,
  address: true,
  emergencyContacts: true,
})
  .partial()
  .openapi('OnboardingProfileInput');

export const StepUpdateSchema = z
  .object({ done: z.boolean(), profile: ProfileInputSchema.optional(), signedName: NameSchema.optional() })
  .openapi('OnboardingStepUpdate', {
    description: 'profile is for a profile_form step, and signedName for an acknowledgement.',
  });
export type StepUpdate = z.infer<typeof StepUpdateSchema>;

export const ReasonInputSchema = z.object({ reason: createTextSchema(500) }).openapi('OnboardingReasonInput');
