import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../../http/pagination.js';
import { createIdListSchema, NameSchema } from '../../../http/schemas.js';
import { StepInputSchema, StepSchema } from '../stepSchemas.js';

const MAX_TEMPLATE_STEP_COUNT = 50;

const TemplateSettingsSchema = z.object({
  version: z.int().min(1),
  departmentIds: createIdListSchema(500),
  jobTitleIds: createIdListSchema(500),
  isFallback: z.boolean(),
  isArchived: z.boolean(),
});

const TemplateStepInputSchema = z
  .object({ ...StepInputSchema.shape, order: z.int().optional() })
  .openapi('OnboardingTemplateStepInput', {
    description: 'Steps are sorted by order, then numbered from 1.',
  });

export const TemplateInputSchema = z
  .object({
    name: NameSchema,
    steps: z.array(TemplateStepInputSchema).min(1).max(MAX_TEMPLATE_STEP_COUNT),
    ...TemplateSettingsSchema.partial().shape,
  })
  .openapi('OnboardingTemplateInput', { description: 'An update with an outdated version gives 409.' });
export type TemplateInput = z.infer<typeof TemplateInputSchema>;

export const TemplateSchema = z
  .object({ id: z.uuid(), name: z.string(), steps: z.array(StepSchema), ...TemplateSettingsSchema.shape })
  .openapi('OnboardingTemplate');

export const TemplatePageSchema = createPageSchema('OnboardingTemplatePage', TemplateSchema);
