import { z } from '@hono/zod-openapi';
import { documentCategory, documentRequirement, reviewStatus } from '../../db/schema/documents.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  createIdListSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  InstantSchema,
  NameCursorSchema,
  NameSchema,
  SearchSchema,
} from '../../http/schemas.js';
import { FileRefSchema } from '../files/schemas.js';

const DocumentTypeFieldsSchema = z.object({
  name: NameSchema,
  category: z.enum(documentCategory.enumValues).openapi('DocumentCategory'),
  instructions: createTextSchema(500).nullable(),
  requirement: z.enum(documentRequirement.enumValues).openapi('DocumentRequirement'),
  jobTitleIds: createIdListSchema(500),
  hasExpiry: z.boolean(),
  isVisibleToEmployee: z.boolean(),
  isArchived: z.boolean(),
});

export const DocumentTypeInputSchema = DocumentTypeFieldsSchema.refine(
  ({ requirement, jobTitleIds, isArchived }) =>
    isArchived || requirement !== 'job_titles' || jobTitleIds.length > 0,
  { path: ['jobTitleIds'], message: 'Expected at least 1 id when requirement=job_titles' },
).openapi('DocumentTypeInput');
export type DocumentTypeInput = z.infer<typeof DocumentTypeInputSchema>;

export const DocumentTypeSchema = DocumentTypeFieldsSchema.extend({ id: z.uuid() }).openapi('DocumentType');
export const DocumentTypePageSchema = createPageSchema('DocumentTypePage', DocumentTypeSchema);

const DocumentStatusSchema = z
  .enum(['missing', 'pending_review', 'rejected', 'verified', 'expiring', 'expired'])
  .openapi('DocumentStatus');
export type DocumentStatus = z.infer<typeof DocumentStatusSchema>;

export const DocumentVersionSchema = z
  .object({
    id: z.uuid(),
    documentTypeId: z.uuid(),
    versionNumber: z.int(),
    file: FileRefSchema,
    expiryDate: z.iso.date().nullable(),
    uploaderName: z.string(),
    uploadedAt: InstantSchema,
    reviewStatus: z.enum(reviewStatus.enumValues).openapi('ReviewStatus'),
    reviewerName: z.string().nullable(),
    reviewedAt: InstantSchema.nullable(),
    rejectionReason: z.string().nullable(),
  })
  .openapi('DocumentVersion');

const VerifiedExpiryDateSchema = z.iso
  .date()
  .nullable()
  .openapi({ description: 'Of the latest verified version.' });

const EmployeeDocumentSchema = z
  .object({
    type: DocumentTypeSchema,
    status: DocumentStatusSchema,
    isRequired: z.boolean(),
    expiryDate: VerifiedExpiryDateSchema,
    versions: z.array(DocumentVersionSchema).openapi({ description: 'Newest first.' }),
  })
  .openapi('EmployeeDocument');

export const EmployeeDocumentListSchema = z
  .object({
    displayName: z.string(),
    canUpload: z.boolean(),
    canReview: z.boolean(),
    items: z.array(EmployeeDocumentSchema),
  })
  .openapi('EmployeeDocumentList');

export const DocumentUploadInputSchema = z
  .object({ documentTypeId: IdSchema, fileKey: IdSchema, expiryDate: DateSchema.nullish() })
  .openapi('DocumentUploadInput');
export type DocumentUploadInput = z.infer<typeof DocumentUploadInputSchema>;

export const DocumentRejectionInputSchema = z
  .object({ reason: createTextSchema(500) })
  .openapi('DocumentRejectionInput');
export const DocumentExpiryInputSchema = z.object({ expiryDate: DateSchema }).openapi('DocumentExpiryInput');

export const DocumentProblemQuerySchema = z.object({
  filter: z
    .enum(['pending_review', 'expiring', 'missing'])
    .openapi('DocumentProblemFilter', { description: '`expiring` includes expired documents.' }),
  search: SearchSchema,
  ...createPageQueryShape(NameCursorSchema),
});
export type DocumentProblemQuery = z.infer<typeof DocumentProblemQuerySchema>;

const DocumentProblemSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    documentTypeId: z.uuid(),
    documentTypeName: z.string(),
    status: DocumentStatusSchema,
    expiryDate: VerifiedExpiryDateSchema,
    uploadedAt: InstantSchema.nullable(),
  })
  .openapi('DocumentProblem');
export const DocumentProblemPageSchema = createPageSchema('DocumentProblemPage', DocumentProblemSchema);

export const DocumentProblemCountsSchema = z
  .object({
    pendingReviewCount: z.int(),
    missingCount: z.int(),
    expiringCount: z.int(),
    expiredCount: z.int(),
  })
  .openapi('DocumentProblemCounts');
export type DocumentProblemCounts = z.infer<typeof DocumentProblemCountsSchema>;
