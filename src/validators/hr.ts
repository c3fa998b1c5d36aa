import { z } from 'zod';
import {
  createDepartmentBody,
  hireEmployeeBody,
  terminateEmploymentBody,
  updateHrRecordBody,
} from '../services/generated/bodySchemas';
import { parseOptionalNumber, parseOptionalText, parseText } from './fields';

const recordShape = updateHrRecordBody.shape;
const termShape = recordShape.term.unwrap().shape;
const contactShape = recordShape.emergencyContacts.unwrap().element.shape;

export const lookupFormSchema = z.object({ name: parseText(createDepartmentBody.shape.name) });

const termValuesSchema = z.object({
  jobTitleId: termShape.jobTitleId.unwrap(),
  departmentId: termShape.departmentId.unwrap(),
  employmentType: termShape.employmentType.unwrap(),
  contractHoursWeek: parseOptionalNumber(termShape.contractHoursWeek),
});
export type TermFormValues = z.input<typeof termValuesSchema>;

const endDateShape = {
  probationEndDate: recordShape.probationEndDate.unwrap(),
  contractEndDate: recordShape.contractEndDate.unwrap(),
};

export const termFormSchema = z.object({ effectiveFrom: termShape.effectiveFrom, term: termValuesSchema });

export const employmentFormSchema = z.object({
  employeeNumber: parseOptionalText(recordShape.employeeNumber),
  startDate: recordShape.startDate.unwrap(),
  ...endDateShape,
  mainSiteId: recordShape.mainSiteId.unwrap(),
  teamIds: recordShape.teamIds.unwrap(),
});

export const identityFormSchema = z.object({
  displayName: parseText(recordShape.displayName.unwrap()),
  legalName: parseOptionalText(recordShape.legalName),
  dateOfBirth: recordShape.dateOfBirth.unwrap(),
});

export const contactFormSchema = z.object({
  phone: parseOptionalText(recordShape.phone),
  personalEmail: parseOptionalText(recordShape.personalEmail),
  address: parseOptionalText(recordShape.address),
});

export const emergencyContactFormSchema = z.object({
  name: parseText(contactShape.name),
  relationship: parseOptionalText(contactShape.relationship.optional()),
  phone: parseText(contactShape.phone),
});

export const notesFormSchema = z.object({ notes: parseOptionalText(recordShape.notes) });

export const rehireFormSchema = z.object({
  startDate: hireEmployeeBody.shape.startDate,
  ...endDateShape,
  term: termValuesSchema,
});

export const hireFormSchema = hireEmployeeBody.extend({
  ...employmentFormSchema.shape,
  ...rehireFormSchema.shape,
  displayName: parseText(hireEmployeeBody.shape.displayName),
  username: parseOptionalText(hireEmployeeBody.shape.username),
  email: parseOptionalText(hireEmployeeBody.shape.email),
  phone: contactFormSchema.shape.phone,
});

export const terminationFormSchema = z.object({
  isImmediate: z.boolean(),
  lastWorkingDate: terminateEmploymentBody.shape.lastWorkingDate.unwrap(),
  reason: parseOptionalText(terminateEmploymentBody.shape.reason),
});
