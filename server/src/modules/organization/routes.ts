import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { createCheckpoint, listCachedCheckpoints, listCheckpoints, revokeCheckpoint } from './checkpoints.js';
import {
  CachedCheckpointPageSchema,
  CheckpointInputSchema,
  CheckpointPageSchema,
  CheckpointSchema,
  SiteInputSchema,
  SitePageSchema,
  SiteSchema,
} from './schemas.js';
import { createSite, deleteSite, listSites, updateSite } from './sites.js';

export const organizationRoutes = createRouter();

organizationRoutes.openapi(
  createRoute({
    operationId: 'listSites',
    method: 'get',
    path: '/sites',
    ...requireSignIn(),
    responses: describeResponses(SitePageSchema),
  }),
  async (c) => c.json(await listSites(c.var.context), 200),
);

organizationRoutes.openapi(
  createRoute({
    operationId: 'createSite',
    method: 'post',
    path: '/sites',
    ...requirePermission('organization.manage'),
    request: { body: describeBody(SiteInputSchema) },
    responses: describeResponses(SiteSchema),
  }),
  async (c) => c.json(await createSite(c.var.context, c.req.valid('json')), 200),
);

organizationRoutes.openapi(
  createRoute({
    operationId: 'updateSite',
    method: 'put',
    path: '/sites/{id}',
    ...requirePermission('organization.manage'),
    request: { params: IdParamsSchema, body: describeBody(SiteInputSchema) },
    responses: describeResponses(SiteSchema),
  }),
  async (c) => c.json(await updateSite(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

organizationRoutes.openapi(
  createRoute({
    operationId: 'deleteSite',
    method: 'delete',
    path: '/sites/{id}',
    ...requirePermission('organization.manage'),
    request: { params: IdParamsSchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await deleteSite(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

organizationRoutes.openapi(
  createRoute({
    operationId: 'listCheckpoints',
    method: 'get',
    path: '/checkpoints',
    ...requirePermission('checkpoint.manage'),
    responses: describeResponses(CheckpointPageSchema),
  }),
  async (c) => c.json(await listCheckpoints(c.var.context), 200),
);

organizationRoutes.openapi(
  createRoute({
    operationId: 'listCachedCheckpoints',
    method: 'get',
    path: '/checkpoints/cache',
    ...requirePermission('attendance.record'),
    responses: describeResponses(CachedCheckpointPageSchema),
  }),
  async (c) => c.json(await listCachedCheckpoints(c.var.context), 200),
);

organizationRoutes.openapi(
  createRoute({
    operationId: 'createCheckpoint',
    method: 'post',
    path: '/checkpoints',
    ...requirePermission('checkpoint.manage'),
    request: { body: describeBody(CheckpointInputSchema) },
    responses: describeResponses(CheckpointSchema),
  }),
  async (c) => c.json(await createCheckpoint(c.var.context, c.req.valid('json')), 200),
);

organizationRoutes.openapi(
  createRoute({
    operationId: 'revokeCheckpoint',
    method: 'post',
    path: '/checkpoints/{id}/revoke',
    ...requirePermission('checkpoint.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(CheckpointSchema),
  }),
  async (c) => c.json(await revokeCheckpoint(c.var.context, c.req.valid('param').id), 200),
);
