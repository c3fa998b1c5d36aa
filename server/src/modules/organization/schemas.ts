import { z } from '@hono/zod-openapi';
import { checkpointKind, checkpointStatus } from '../../db/schema/organization.js';
import { createPageSchema } from '../../http/pagination.js';
import { IdSchema, InstantSchema, NameSchema } from '../../http/schemas.js';

export const OrgCodeSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9_-]{1,39}$/, 'Expected 2 to 40 letters, digits, hyphens or underscores');

export const SiteInputSchema = z
  .object({
    name: NameSchema,
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
  })
  .openapi('SiteInput');
export type SiteInput = z.infer<typeof SiteInputSchema>;

export const SiteSchema = z
  .object({
    id: z.uuid(),
    orgId: z.uuid(),
    name: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  })
  .openapi('Site');
export const SitePageSchema = createPageSchema('SitePage', SiteSchema);

export const CheckpointKindSchema = z.enum(checkpointKind.enumValues).openapi('CheckpointKind');

/** Shorter UIDs can be random per read, or differ between iOS and Android. */
const TagUidSchema = z
  .string()
  .max(40)
  .overwrite((uid) => uid.replace(/[\s:-]/g, '').toUpperCase())
  .regex(/^[0-9A-F]{14}$/, 'Expected a seven-byte UID in hexadecimal');

export const CheckpointInputSchema = z
  .object({
    siteId: IdSchema,
    kind: CheckpointKindSchema,
    label: NameSchema,
    tagUid: TagUidSchema.optional(),
  })
  .refine((input) => (input.kind === 'nfc') === (input.tagUid !== undefined), {
    path: ['tagUid'],
    message: 'tagUid is required for kind=nfc and not allowed for kind=qr',
  })
  .openapi('CheckpointInput');
export type CheckpointInput = z.infer<typeof CheckpointInputSchema>;

const checkpointShape = {
  id: z.uuid(),
  siteId: z.uuid(),
  siteName: z.string(),
  kind: CheckpointKindSchema,
  label: z.string(),
};

export const CheckpointSchema = z
  .object({
    ...checkpointShape,
    secret: z.string(),
    status: z.enum(checkpointStatus.enumValues).openapi('CheckpointStatus'),
    createdAt: InstantSchema,
  })
  .openapi('Checkpoint');
export const CheckpointPageSchema = createPageSchema('CheckpointPage', CheckpointSchema);

export const CachedCheckpointSchema = z
  .object({ ...checkpointShape, secretDigest: z.string() })
  .openapi('CachedCheckpoint');
export const CachedCheckpointPageSchema = createPageSchema('CachedCheckpointPage', CachedCheckpointSchema);
