import { createRoute, z } from '@hono/zod-openapi';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema, NameSchema } from '../../http/schemas.js';
import {
  createLookupEntry,
  deleteLookupEntry,
  listLookupEntries,
  renameLookupEntry,
  type LookupKind,
} from './lookups.js';

const LookupEntryInputSchema = z.object({ name: NameSchema }).openapi('LookupEntryInput');
const LookupEntrySchema = z.object({ id: z.uuid(), name: z.string() }).openapi('LookupEntry');
const LookupEntryPageSchema = createPageSchema('LookupEntryPage', LookupEntrySchema);

/** `entityName` completes each operationId, as in `createDepartment`. */
export function createLookupRoutes(kind: LookupKind, entityName: string) {
  const router = createRouter();

  router.openapi(
    createRoute({
      operationId: `list${entityName}s`,
      method: 'get',
      path: '/',
      ...requirePermission('hr.view', 'onboarding.manage', 'training.manage'),
      responses: describeResponses(LookupEntryPageSchema),
    }),
    async (c) => c.json(buildSinglePage(await listLookupEntries(c.var.context, kind)), 200),
  );

  router.openapi(
    createRoute({
      operationId: `create${entityName}`,
      method: 'post',
      path: '/',
      ...requirePermission('hr.edit'),
      request: { body: describeBody(LookupEntryInputSchema) },
      responses: describeResponses(LookupEntrySchema),
    }),
    async (c) => c.json(await createLookupEntry(c.var.context, kind, c.req.valid('json').name), 200),
  );

  router.openapi(
    createRoute({
      operationId: `rename${entityName}`,
      method: 'put',
      path: '/{id}',
      ...requirePermission('hr.edit'),
      request: { params: IdParamsSchema, body: describeBody(LookupEntryInputSchema) },
      responses: describeResponses(LookupEntrySchema),
    }),
    async (c) =>
      c.json(
        await renameLookupEntry(c.var.context, kind, c.req.valid('param').id, c.req.valid('json').name),
        200,
      ),
  );

  router.openapi(
    createRoute({
      operationId: `delete${entityName}`,
      method: 'delete',
      path: '/{id}',
      ...requirePermission('hr.edit'),
      request: { params: IdParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await deleteLookupEntry(c.var.context, kind, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );

  return router;
}
