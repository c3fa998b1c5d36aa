import { z } from 'zod';
import type { PickedFile } from '../device/FileAccess';
import type { FileRef, OnboardingStep } from '../services/generated/api';
import {
  addOnboardingStepBody,
  addOnboardingStepBodyDueDayOffsetMax,
  createOnboardingTemplateBody,
  updateOnboardingStepBody,
} from '../services/generated/bodySchemas';
import { createOptionalTextSchema, createTextSchema } from './fields';

/** A step as the editor holds it. Its position gives its order. */
export type StepDraft = Omit<OnboardingStep, 'order' | 'contentVersion'>;

const stepShape = addOnboardingStepBody.shape;
const templateShape = createOnboardingTemplateBody.shape;

const dueDayCountSchema = z.coerce.number().int().min(1).max(addOnboardingStepBodyDueDayOffsetMax);

export const stepFormSchema = addOnboardingStepBody
  .omit({ dueDayOffset: true, fileKey: true })
  .required()
  .extend({
    title: createTextSchema(stepShape.title),
    instructions: createOptionalTextSchema(stepShape.instructions),
    contentText: createOptionalTextSchema(stepShape.contentText),
    /** -1, 0 or 1, for before, on or after the start date. */
    dueDaySign: z.number(),
    dueDayCount: z.string(),
    storedFile: z.custom<FileRef | null>(),
    pickedFile: z.custom<PickedFile | null>(),
  })
  .superRefine((step, context) => {
    const addIssue = (field: keyof typeof step, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (step.dueDaySign !== 0 && !dueDayCountSchema.safeParse(step.dueDayCount).success)
      addIssue('dueDayCount', `Enter a whole number from 1 to ${addOnboardingStepBodyDueDayOffsetMax}`);
    if (step.kind === 'document' && !step.documentTypeId) addIssue('documentTypeId', 'Required');
    if (step.kind === 'course' && !step.courseId) addIssue('courseId', 'Required');
    if (step.kind === 'acknowledgement' && !step.contentText && !step.storedFile && !step.pickedFile)
      addIssue('contentText', 'Write a text or add a PDF');
  });
export type StepFormValues = z.input<typeof stepFormSchema>;

export const templateFormSchema = z.object({
  name: createTextSchema(templateShape.name),
  steps: z.array(z.custom<StepDraft>()).min(1, 'Add at least one step'),
  departmentIds: templateShape.departmentIds.unwrap(),
  jobTitleIds: templateShape.jobTitleIds.unwrap(),
  isFallback: z.boolean(),
});

const profileShape = updateOnboardingStepBody.shape.profile.unwrap().shape;

/** The API accepts part of a profile, because the record may hold the rest. The form shows all of it. */
function requireValue<Schema extends z.ZodType>(schema: z.ZodOptional<z.ZodNullable<Schema>>): Schema {
  return schema.unwrap().unwrap();
}

export const personalDetailsFormSchema = z.object({
  legalName: createTextSchema(requireValue(profileShape.legalName)),
  dateOfBirth: z.string().nullable().pipe(requireValue(profileShape.dateOfBirth)),
  phone: createTextSchema(requireValue(profileShape.phone)),
  personalEmail: createOptionalTextSchema(profileShape.personalEmail),
  address: createTextSchema(requireValue(profileShape.address)),
});

export const acknowledgementFormSchema = z.object({
  signedName: createTextSchema(updateOnboardingStepBody.shape.signedName.unwrap()),
});
