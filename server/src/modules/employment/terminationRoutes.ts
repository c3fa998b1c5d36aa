import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { requireUserInScope } from '../../http/scope.js';
import { UserSchema } from '../accounts/schemas.js';
import { UserIdParamsSchema } from '../hr/schemas.js';
import { rehireEmployee, reinstateEmployment } from './reinstateEmployment.js';
import {
  RehireInputSchema,
  TerminationEffectsSchema,
  TerminationInputSchema,
  TerminationQuerySchema,
} from './schemas.js';
import { getTerminationEffects, terminateEmployment } from './terminateEmployment.js';

export const terminationRoutes = createRouter();

terminationRoutes.openapi(
  createRoute({
    operationId: 'getTerminationEffects',
    method: 'get',
    path: '/users/{id}/termination-effects',
    ...requirePermission('hr.edit', 'account.manage'),
    request: { params: IdParamsSchema, query: TerminationQuerySchema },
    responses: describeResponses(TerminationEffectsSchema),
  }),
  async (c) =>
    c.json(
      await getTerminationEffects(
        c.var.context,
        c.req.valid('param').id,
        c.req.valid('query').lastWorkingDate,
      ),
      200,
    ),
);

terminationRoutes.openapi(
  createRoute({
    operationId: 'terminateEmployment',
    method: 'post',
    path: '/hr/{userId}/deactivate',
    ...requirePermission('hr.edit'),
    request: {
      params: UserIdParamsSchema,
      body: { ...describeBody(TerminationInputSchema), required: false },
    },
    responses: describeResponses(UserSchema),
  }),
  async (c) => {
    const { id } = await requireUserInScope(c.var.context, 'hr.edit', c.req.valid('param').userId);
    return c.json(await terminateEmployment(c.var.context, id, c.req.valid('json')), 200);
  },
);

terminationRoutes.openapi(
  createRoute({
    operationId: 'reinstateEmployment',
    method: 'post',
    path: '/hr/{userId}/reinstate',
    ...requirePermission('hr.edit'),
    request: { params: UserIdParamsSchema },
    responses: describeResponses(UserSchema),
  }),
  async (c) => {
    const { id } = await requireUserInScope(c.var.context, 'hr.edit', c.req.valid('param').userId);
    return c.json(await reinstateEmployment(c.var.context, id), 200);
  },
);

terminationRoutes.openapi(
  createRoute({
    operationId: 'rehireEmployee',
    method: 'post',
    path: '/hr/{userId}/rehire',
    ...requirePermission('hr.edit'),
    request: { params: UserIdParamsSchema, body: describeBody(RehireInputSchema) },
    responses: describeResponses(UserSchema),
  }),
  async (c) => {
    const { id } = await requireUserInScope(c.var.context, 'hr.edit', c.req.valid('param').userId);
    return c.json(await rehireEmployee(c.var.context, id, c.req.valid('json')), 200);
  },
);

terminationRoutes.openapi(
  createRoute({
    operationId: 'deactivateUser',
    method: 'post',
    path: '/users/{id}/deactivate',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(UserSchema),
  }),
  async (c) => c.json(await terminateEmployment(c.var.context, c.req.valid('param').id), 200),
);

terminationRoutes.openapi(
  createRoute({
    operationId: 'reactivateUser',
    method: 'post',
    path: '/users/{id}/reactivate',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(UserSchema),
  }),
  async (c) => c.json(await reinstateEmployment(c.var.context, c.req.valid('param').id), 200),
);
