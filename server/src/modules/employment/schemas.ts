import { z } from '@hono/zod-openapi';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  allowNull,
  createTextSchema,
  DateSchema,
  IdSchema,
  NameCursorSchema,
  SearchSchema,
} from '../../http/schemas.js';
import { SignInCodeSchema, UserInputSchema, UserSchema } from '../accounts/schemas.js';
import { DocumentProblemCountsSchema } from '../documents/schemas.js';
import { personShape, RecordValuesSchema, TermValuesSchema } from '../hr/schemas.js';
import { RunInputSchema } from '../onboarding/runs/schemas.js';

export const PeopleCountsSchema = z
  .object({
    active: z.int(),
    pending_start: z.int(),
    employed: z.int().openapi({ description: 'Includes people on probation.' }),
    probation: z.int(),
    pending_termination: z.int(),
    terminated: z.int(),
    incomplete: z.int(),
    probation_ending: z.int(),
    contract_ending: z.int(),
  })
  .openapi('PeopleCounts');

export const PeopleFilterSchema = z.object({
  status: PeopleCountsSchema.keyof().openapi('PeopleStatusFilter').optional(),
  search: SearchSchema,
  departmentId: IdSchema.optional(),
  teamId: IdSchema.optional(),
  siteId: IdSchema.optional(),
});
export type PeopleFilter = z.infer<typeof PeopleFilterSchema>;

export const PeopleQuerySchema = PeopleFilterSchema.extend(createPageQueryShape(NameCursorSchema));
export type PeopleQuery = z.infer<typeof PeopleQuerySchema>;

export const PersonPageSchema = createPageSchema(
  'PersonSummaryPage',
  z
    .object({ ...personShape, documentProblems: allowNull(DocumentProblemCountsSchema) })
    .openapi('PersonSummary'),
);

export const PeopleExportSchema = z
  .object({
    fileName: z.string(),
    content: z.string().openapi({ description: 'CSV with a byte-order mark.' }),
  })
  .openapi('PeopleExport');

const { employeeNumber, phone, mainSiteId, probationEndDate, contractEndDate } =
  RecordValuesSchema.partial().shape;
const employmentShape = {
  onboarding: RunInputSchema.omit({ userId: true }).openapi('InitialOnboardingInput').optional(),
  startDate: DateSchema,
  probationEndDate,
  contractEndDate,
  term: TermValuesSchema.partial().openapi('InitialTermInput').optional(),
};

export const HireInputSchema = z
  .object({
    ...UserInputSchema.shape,
    ...employmentShape,
    employeeNumber,
    phone,
    mainSiteId,
    shouldInvite: z.boolean(),
  })
  .openapi('HireInput', { description: 'Without username, one is derived from displayName.' });
export type HireInput = z.infer<typeof HireInputSchema>;

export const HireResultSchema = z
  .object({ user: UserSchema, signInCode: allowNull(SignInCodeSchema) })
  .openapi('HireResult');

export const RehireInputSchema = z.object(employmentShape).openapi('RehireInput');
export type RehireInput = z.infer<typeof RehireInputSchema>;

export const TerminationQuerySchema = z.object({ lastWorkingDate: DateSchema.optional() });

export const TerminationInputSchema = TerminationQuerySchema.extend({
  reason: createTextSchema(1000).nullish(),
}).openapi('TerminationInput', {
  description: 'Without lastWorkingDate, or with a past one, the account is deactivated at once.',
});
export type TerminationInput = z.infer<typeof TerminationInputSchema>;

export const TerminationEffectsSchema = z
  .object({
    cancelledShiftCount: z.int(),
    unassignedTicketCount: z.int(),
    unmanagedTeamNames: z.array(z.string()),
  })
  .openapi('TerminationEffects');
