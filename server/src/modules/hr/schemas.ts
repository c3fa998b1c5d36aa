import { z } from '@hono/zod-openapi';
import { round } from 'es-toolkit';
import { employmentType } from '../../db/schema/hr.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  allowNull,
  createIdListSchema,
  createTextSchema,
  DateSchema,
  EmailSchema,
  IdSchema,
  InstantSchema,
  NameCursorSchema,
  NameSchema,
  SearchSchema,
} from '../../http/schemas.js';
import { UserSchema } from '../accounts/schemas.js';

export const UserIdParamsSchema = z.object({ userId: IdSchema });

const EmploymentTypeSchema = z.enum(employmentType.enumValues).openapi('EmploymentType');

export const PhoneSchema = createTextSchema(40).regex(/^(\D*\d){3}/, 'Expected at least 3 digits');

/** Rounded to the column's scale, so that saving the same value again changes nothing. */
export const ContractHoursSchema = z
  .number()
  .min(0)
  .max(168)
  .overwrite((hours) => round(hours, 2));

const EmergencyContactSchema = z
  .object({ name: NameSchema, relationship: NameSchema.nullable(), phone: PhoneSchema })
  .openapi('EmergencyContact');

export const RecordValuesSchema = z.object({
  employeeNumber: createTextSchema(40).nullable(),
  legalName: NameSchema.nullable(),
  dateOfBirth: DateSchema.nullable(),
  phone: PhoneSchema.nullable(),
  personalEmail: EmailSchema.nullable(),
  address: createTextSchema(300).nullable(),
  emergencyContacts: z.array(EmergencyContactSchema).max(3),
  startDate: DateSchema.nullable(),
  probationEndDate: DateSchema.nullable(),
  contractEndDate: DateSchema.nullable(),
  mainSiteId: IdSchema.nullable(),
  notes: createTextSchema(5000).nullable(),
});

export const TermValuesSchema = z.object({
  jobTitleId: IdSchema.nullable(),
  departmentId: IdSchema.nullable(),
  employmentType: allowNull(EmploymentTypeSchema),
  contractHoursWeek: ContractHoursSchema.nullable(),
});

export const HrRecordInputSchema = z
  .object({
    version: z.int().min(0).openapi({ description: 'The version that was read. Any other gives 409.' }),
    ...RecordValuesSchema.partial().shape,
    displayName: NameSchema.optional(),
    teamIds: createIdListSchema(100).optional(),
    term: z
      .object({ effectiveFrom: DateSchema, ...TermValuesSchema.partial().shape })
      .openapi('EmploymentTermInput')
      .optional(),
  })
  .openapi('HrRecordInput', { description: 'An omitted field is kept, and null clears it.' });
export type HrRecordInput = z.infer<typeof HrRecordInputSchema>;

const termNameShape = { jobTitle: z.string().nullable(), department: z.string().nullable() };

/** The fields that a list row and a record share. */
export const personShape = {
  userId: z.uuid(),
  displayName: z.string(),
  status: z.enum(['pending_start', 'probation', 'employed', 'terminated']).openapi('EmploymentStatus'),
  isIncomplete: z.boolean(),
  ...RecordValuesSchema.pick({
    employeeNumber: true,
    startDate: true,
    probationEndDate: true,
    contractEndDate: true,
  }).shape,
  lastWorkingDate: z.iso.date().nullable(),
  ...termNameShape,
};

export const HrRecordSchema = z
  .object({
    ...personShape,
    ...UserSchema.pick({ username: true, email: true, roles: true, teamIds: true }).shape,
    ...RecordValuesSchema.shape,
    ...TermValuesSchema.shape,
    version: z.int(),
    mainSite: z.string().nullable(),
    teamNames: z.array(z.string()),
    managerNames: z.array(z.string()),
    terminationReason: z.string().nullable(),
    terms: z.array(
      z
        .object({ effectiveFrom: z.iso.date(), ...TermValuesSchema.shape, ...termNameShape })
        .openapi('EmploymentTerm'),
    ),
    canViewAll: z.boolean().openapi({ description: 'When false, notes and terminationReason are null.' }),
    canEditAll: z.boolean(),
  })
  .openapi('HrRecord');

const EpochMsSchema = z.int().min(0).max(Date.UTC(2200, 0));
export const HistoryQuerySchema = z.object(createPageQueryShape(z.tuple([EpochMsSchema, z.int()])));
export type HistoryQuery = z.infer<typeof HistoryQuerySchema>;

export const RecordChangeSchema = z
  .object({ field: z.string(), oldValues: z.array(z.string()), newValues: z.array(z.string()) })
  .openapi('RecordChange', { description: 'Ids are replaced by names. An unset field has no values.' });

export const HistoryPageSchema = createPageSchema(
  'RecordHistoryPage',
  z
    .object({
      id: z.int(),
      action: z.string(),
      actorName: z.string().nullable(),
      createdAt: InstantSchema,
      changes: z.array(RecordChangeSchema),
    })
    .openapi('RecordHistoryEntry'),
);

export const TeamContactQuerySchema = z.object({
  search: SearchSchema,
  ...createPageQueryShape(NameCursorSchema),
});
export type TeamContactQuery = z.infer<typeof TeamContactQuerySchema>;

export const TeamContactPageSchema = createPageSchema(
  'TeamContactPage',
  z
    .object({
      userId: z.uuid(),
      displayName: z.string(),
      ...RecordValuesSchema.pick({ phone: true, emergencyContacts: true }).shape,
    })
    .openapi('TeamContact'),
);
