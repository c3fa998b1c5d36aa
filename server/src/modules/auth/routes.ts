import { createRoute } from '@hono/zod-openapi';
import { getClientAddress } from '../../http/clientAddress.js';
import { requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { endAuthSession, refreshTokens } from './authSessions.js';
import { setPassword } from './passwords.js';
import { requestSignInCode } from './requestSignInCode.js';
import {
  AccountReferenceSchema,
  LoginInputSchema,
  PasswordInputSchema,
  RefreshTokenInputSchema,
  TokensSchema,
} from './schemas.js';
import { signInUser } from './signInUser.js';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    operationId: 'signInUser',
    method: 'post',
    path: '/auth/login',
    request: { body: describeBody(LoginInputSchema) },
    responses: describeResponses(TokensSchema),
  }),
  async (c) => c.json(await signInUser(c.var.publicContext, c.req.valid('json'), getClientAddress(c)), 200),
);

authRoutes.openapi(
  createRoute({
    operationId: 'refreshTokens',
    method: 'post',
    path: '/auth/refresh',
    request: { body: describeBody(RefreshTokenInputSchema) },
    responses: describeResponses(TokensSchema),
  }),
  async (c) => c.json(await refreshTokens(c.var.publicContext, c.req.valid('json').refreshToken), 200),
);

authRoutes.openapi(
  createRoute({
    operationId: 'signOutUser',
    method: 'post',
    path: '/auth/logout',
    request: { body: describeBody(RefreshTokenInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await endAuthSession(c.var.publicContext, c.req.valid('json').refreshToken);
    return c.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code-requests',
    request: { body: describeBody(AccountReferenceSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await requestSignInCode(c.var.publicContext, c.req.valid('json'), getClientAddress(c));
    return c.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    operationId: 'setPassword',
    method: 'put',
    path: '/auth/password',
    ...requireSignIn(),
    request: { body: describeBody(PasswordInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await setPassword(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);
