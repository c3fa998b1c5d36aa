import { createRoute, z } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { InstantInputSchema, InstantSchema } from '../../http/schemas.js';
import { countInvitees, issueInvitationCodes, mailInvitations } from './invitations.js';
import { UserSchema } from './schemas.js';

const inviteeFilterShape = { createdSince: InstantInputSchema.optional() };

const { displayName, username, email } = UserSchema.shape;
const InvitationCodeListSchema = z
  .object({
    expiresAt: InstantSchema,
    codes: z.array(z.object({ displayName, username, email, code: z.string() }).openapi('InvitationCode')),
  })
  .openapi('InvitationCodeList');

export const invitationRoutes = createRouter();

invitationRoutes.openapi(
  createRoute({
    operationId: 'countInvitees',
    method: 'get',
    path: '/invitations/counts',
    ...requirePermission('account.manage'),
    request: { query: z.object(inviteeFilterShape) },
    responses: describeResponses(
      z.object({ totalCount: z.int(), mailableCount: z.int() }).openapi('InviteeCounts'),
    ),
  }),
  async (c) => c.json(await countInvitees(c.var.context, c.req.valid('query')), 200),
);

invitationRoutes.openapi(
  createRoute({
    operationId: 'mailInvitations',
    method: 'post',
    path: '/invitations/mails',
    ...requirePermission('account.manage'),
    request: { body: describeBody(z.object(inviteeFilterShape).openapi('InvitationMailInput')) },
    responses: describeResponses(z.object({ mailedCount: z.int() }).openapi('InvitationMailResult')),
  }),
  async (c) => c.json(await mailInvitations(c.var.context, c.req.valid('json')), 200),
);

invitationRoutes.openapi(
  createRoute({
    operationId: 'issueInvitationCodes',
    method: 'post',
    path: '/invitations/codes',
    ...requirePermission('account.manage'),
    request: {
      body: describeBody(
        z.object({ ...inviteeFilterShape, excludesMailable: z.boolean() }).openapi('InvitationCodeInput'),
      ),
    },
    responses: describeResponses(InvitationCodeListSchema),
  }),
  async (c) => c.json(await issueInvitationCodes(c.var.context, c.req.valid('json')), 200),
);
