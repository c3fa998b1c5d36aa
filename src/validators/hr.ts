import { z } from 'zod';
import {
  createDepartmentBody,
  hireEmployeeBody,
  terminateEmploymentBody,
  updateHrRecordBody,
} from '../services/generated/bodySchemas';
import { createOptionalNumberSchema, createOptionalTextSchema, createTextSchema } from './fields';

const recordShape = updateHrRecordBody.shape;
const termShape = recordShape.term.unwrap().shape;
const contactShape = recordShape.emergencyContacts.unwrap().element.shape;

export const lookupFormSchema = z.object({ name: createTextSchema(createDepartmentBody.shape.name) });

const termValuesSchema = z.object({
  jobTitleId: termShape.jobTitleId.unwrap(),
  departmentId: termShape.departmentId.unwrap(),
  employmentType: termShape.employmentType.unwrap(),
  contractHoursWeek: createOptionalNumberSchema(termShape.contractHoursWeek),
});
export type TermFormValues = z.input<typeof termValuesSchema>;

const endDateShape = {
  probationEndDate: recordShape.probationEndDate.unwrap(),
  contractEndDate: recordShape.contractEndDate.unwrap(),
};

export const termFormSchema = z.object({ effectiveFrom: termShape.effectiveFrom, term: termValuesSchema });

export const employmentFormSchema = z.object({
  employeeNumber: createOptionalTextSchema(recordShape.employeeNumber),
  startDate: recordShape.startDate.unwrap(),
  ...endDateShape,
  mainSiteId: recordShape.mainSiteId.unwrap(),
  teamIds: recordShape.teamIds.unwrap(),
});

export const identityFormSchema = z.object({
  displayName: createTextSchema(recordShape.displayName.unwrap()),
  legalName: createOptionalTextSchema(recordShape.legalName),
  dateOfBirth: recordShape.dateOfBirth.unwrap(),
});

export const contactFormSchema = z.object({
  phone: createOptionalTextSchema(recordShape.phone),
  personalEmail: createOptionalTextSchema(recordShape.personalEmail),
  address: createOptionalTextSchema(recordShape.address),
});

export const emergencyContactFormSchema = z.object({
  name: createTextSchema(contactShape.name),
  relationship: createOptionalTextSchema(contactShape.relationship.optional()),
  phone: createTextSchema(contactShape.phone),
});

export const notesFormSchema = z.object({ notes: createOptionalTextSchema(recordShape.notes) });

export const rehireFormSchema = z.object({
  startDate: hireEmployeeBody.shape.startDate,
  ...endDateShape,
  term: termValuesSchema,
});

export const hireFormSchema = hireEmployeeBody.extend({
  ...employmentFormSchema.shape,
  ...rehireFormSchema.shape,
  displayName: createTextSchema(hireEmployeeBody.shape.displayName),
  username: createOptionalTextSchema(hireEmployeeBody.shape.username),
  email: createOptionalTextSchema(hireEmployeeBody.shape.email),
  phone: contactFormSchema.shape.phone,
});

export const terminationFormSchema = z.object({
  isImmediate: z.boolean(),
  lastWorkingDate: terminateEmploymentBody.shape.lastWorkingDate.unwrap(),
  reason: createOptionalTextSchema(terminateEmploymentBody.shape.reason),
});
