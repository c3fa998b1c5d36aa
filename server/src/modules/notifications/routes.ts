import { createRoute } from '@hono/zod-openapi';
import { requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { listNotifications, markNotificationsRead } from './inbox.js';
import { NotificationPageSchema, NotificationQuerySchema, NotificationReadInputSchema } from './schemas.js';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  createRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    ...requireSignIn(),
    request: { query: NotificationQuerySchema },
    responses: describeResponses(NotificationPageSchema),
  }),
  async (c) => c.json(await listNotifications(c.var.context, c.req.valid('query')), 200),
);

notificationRoutes.openapi(
  createRoute({
    operationId: 'markNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    ...requireSignIn(),
    request: { body: describeBody(NotificationReadInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await markNotificationsRead(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);
