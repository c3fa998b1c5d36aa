import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { getProfile } from './getProfile.js';
import { invitationRoutes } from './invitationRoutes.js';
import { issueSignInCode } from './issueSignInCode.js';
import { createUser, updateUser } from './saveUser.js';
import {
  ProfileSchema,
  SignInCodeSchema,
  UserInputSchema,
  UserPageSchema,
  UserQuerySchema,
  UserSchema,
} from './schemas.js';
import { getUser, listUsers } from './userQueries.js';

export const accountRoutes = createRouter();

accountRoutes.route('/', invitationRoutes);

accountRoutes.openapi(
  createRoute({
    operationId: 'getProfile',
    method: 'get',
    path: '/me',
    ...requireSignIn(),
    responses: describeResponses(ProfileSchema),
  }),
  async (c) => c.json(await getProfile(c.var.context), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'listUsers',
    method: 'get',
    path: '/users',
    ...requirePermission('account.manage'),
    request: { query: UserQuerySchema },
    responses: describeResponses(UserPageSchema),
  }),
  async (c) => c.json(await listUsers(c.var.context, c.req.valid('query')), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'createUser',
    method: 'post',
    path: '/users',
    ...requirePermission('account.manage'),
    request: { body: describeBody(UserInputSchema) },
    responses: describeResponses(UserSchema),
  }),
  async (c) => c.json(await createUser(c.var.context, c.req.valid('json')), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'getUser',
    method: 'get',
    path: '/users/{id}',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(UserSchema),
  }),
  async (c) => c.json(await getUser(c.var.context, c.req.valid('param').id), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'updateUser',
    method: 'put',
    path: '/users/{id}',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema, body: describeBody(UserInputSchema) },
    responses: describeResponses(UserSchema),
  }),
  async (c) => c.json(await updateUser(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'issueSignInCode',
    method: 'post',
    path: '/users/{id}/sign-in-codes',
    ...requirePermission('account.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(SignInCodeSchema),
  }),
  async (c) => c.json(await issueSignInCode(c.var.context, c.req.valid('param').id), 200),
);
