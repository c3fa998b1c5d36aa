import { z } from '@hono/zod-openapi';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import { DateSchema, NameSchema, SearchSchema } from '../../http/schemas.js';
import { PermissionKeySchema, RoleSchema } from '../accounts/schemas.js';
import { RecordChangeSchema } from '../hr/schemas.js';

export const OrganizationInputSchema = z.object({ name: NameSchema }).openapi('OrganizationInput');
export const TimezonePageSchema = createPageSchema('TimezonePage', z.string());

export const PermissionSchema = z
  .object({ role: RoleSchema, key: PermissionKeySchema, allowed: z.boolean() })
  .openapi('Permission');
export const PermissionPageSchema = createPageSchema(
  'PermissionPage',
  z.object({ ...PermissionSchema.shape, isDefault: z.boolean() }).openapi('PermissionSetting'),
);
export const RoleParamsSchema = z.object({ role: RoleSchema });

export const AuditQuerySchema = z.object({
  category: z.enum(['accounts', 'attendance', 'hr', 'settings']).openapi('AuditCategory').optional(),
  search: SearchSchema.openapi({ description: "Matches the actor's and the subject's name." }),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
  ...createPageQueryShape(z.tuple([z.int()])),
});
export type AuditQuery = z.infer<typeof AuditQuerySchema>;

const AuditEntrySchema = z
  .object({
    id: z.int(),
    action: z.string(),
    actorName: z.string().nullable(),
    subjectName: z.string().nullable(),
    changes: z.array(RecordChangeSchema),
    isRedacted: z
      .boolean()
      .openapi({ description: 'True when the changes are withheld for lack of hr.view.' }),
    createdAt: z.iso.datetime(),
  })
  .openapi('AuditEntry');
export const AuditPageSchema = createPageSchema('AuditEntryPage', AuditEntrySchema);
