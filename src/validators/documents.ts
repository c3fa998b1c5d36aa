import { z } from 'zod';
import type { PickedFile } from '../device/FileAccess';
import { createDocumentTypeBody, setDocumentExpiryBody } from '../services/generated/bodySchemas';
import { createOptionalTextSchema, createTextSchema } from './fields';

export const documentTypeFormSchema = createDocumentTypeBody
  .extend({
    name: createTextSchema(createDocumentTypeBody.shape.name),
    instructions: createOptionalTextSchema(createDocumentTypeBody.shape.instructions),
  })
  .refine(
    ({ requirement, jobTitleIds, isArchived }) =>
      isArchived || requirement !== 'job_titles' || jobTitleIds.length > 0,
    {
      path: ['jobTitleIds'],
      message: 'Choose at least one job title',
    },
  );

const optionalDateSchema = z.string().nullable();
const expiryDateSchema = optionalDateSchema.pipe(setDocumentExpiryBody.shape.expiryDate);

export const expiryFormSchema = z.object({ expiryDate: expiryDateSchema });

export function createUploadFormSchema(hasExpiry: boolean) {
  return z.object({
    file: z.custom<PickedFile | null>().pipe(z.custom<PickedFile>(Boolean, 'Take a photo or choose a file')),
    expiryDate: hasExpiry ? expiryDateSchema : optionalDateSchema,
  });
}
