import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { TeamInputSchema, TeamMembershipInputSchema, TeamPageSchema, TeamSchema } from './schemas.js';
import { createTeam, deleteTeam, listTeams, setTeamMembership, updateTeam } from './teams.js';

export const teamRoutes = createRouter();

teamRoutes.openapi(
  createRoute({
    operationId: 'listTeams',
    method: 'get',
    path: '/teams',
    ...requirePermission('account.manage', 'hr.view'),
    responses: describeResponses(TeamPageSchema),
  }),
  async (c) => c.json(await listTeams(c.var.context), 200),
);

teamRoutes.openapi(
  createRoute({
    operationId: 'createTeam',
    method: 'post',
    path: '/teams',
    ...requirePermission('account.manage'),
    request: { body: describeBody(TeamInputSchema) },
    responses: describeResponses(TeamSchema),
  }),
  async (c) => c.json(await createTeam(c.var.context, c.req.valid('json')), 200),
);

teamRoutes.openapi(
  createRoute({
    operationId: 'updateTeam',
    method: 'put',
    path: '/teams/{id}',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema, body: describeBody(TeamInputSchema) },
    responses: describeResponses(TeamSchema),
  }),
  async (c) => c.json(await updateTeam(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

teamRoutes.openapi(
  createRoute({
    operationId: 'deleteTeam',
    method: 'delete',
    path: '/teams/{id}',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await deleteTeam(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

teamRoutes.openapi(
  createRoute({
    operationId: 'setTeamMembership',
    method: 'patch',
    path: '/teams/{id}/members',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema, body: describeBody(TeamMembershipInputSchema) },
    responses: describeResponses(TeamSchema),
  }),
  async (c) =>
    c.json(await setTeamMembership(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);
