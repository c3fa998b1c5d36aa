import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage } from '../../http/pagination.js';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { listPermissions, resetPermissions, setPermission } from '../accounts/rolePermissions.js';
import { signOutAllDevices } from '../accounts/signOutAllDevices.js';
import { renameOrganization } from '../organization/organizations.js';
import { listAuditEntries } from './listAuditEntries.js';
import {
  AuditPageSchema,
  AuditQuerySchema,
  OrganizationInputSchema,
  PermissionPageSchema,
  PermissionSchema,
  RoleParamsSchema,
  TimezonePageSchema,
} from './schemas.js';

export const administrationRoutes = createRouter();

administrationRoutes.openapi(
  createRoute({
    operationId: 'renameOrganization',
    method: 'patch',
    path: '/organization',
    ...requirePermission('organization.manage'),
    request: { body: describeBody(OrganizationInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await renameOrganization(c.var.context, c.req.valid('json').name);
    return c.body(null, 204);
  },
);

administrationRoutes.openapi(
  createRoute({
    operationId: 'listTimezones',
    method: 'get',
    path: '/timezones',
    ...requirePermission('organization.manage'),
    responses: describeResponses(TimezonePageSchema),
  }),
  (c) => c.json(buildSinglePage([...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]), 200),
);

administrationRoutes.openapi(
  createRoute({
    operationId: 'listPermissions',
    method: 'get',
    path: '/permissions',
    ...requirePermission('permission.manage'),
    responses: describeResponses(PermissionPageSchema),
  }),
  async (c) => c.json(await listPermissions(c.var.context), 200),
);

administrationRoutes.openapi(
  createRoute({
    operationId: 'setPermission',
    method: 'patch',
    path: '/permissions',
    ...requirePermission('permission.manage'),
    request: { body: describeBody(PermissionSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await setPermission(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);

administrationRoutes.openapi(
  createRoute({
    operationId: 'resetPermissions',
    method: 'delete',
    path: '/permissions/{role}',
    ...requirePermission('permission.manage'),
    request: { params: RoleParamsSchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await resetPermissions(c.var.context, c.req.valid('param').role);
    return c.body(null, 204);
  },
);

administrationRoutes.openapi(
  createRoute({
    operationId: 'signOutAllDevices',
    method: 'post',
    path: '/users/{id}/sign-out',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await signOutAllDevices(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

administrationRoutes.openapi(
  createRoute({
    operationId: 'listAuditEntries',
    method: 'get',
    path: '/audit-entries',
    ...requirePermission('audit.view'),
    request: { query: AuditQuerySchema },
    responses: describeResponses(AuditPageSchema),
  }),
  async (c) => c.json(await listAuditEntries(c.var.context, c.req.valid('query')), 200),
);
