import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { createRouter, describeResponses, NO_CONTENT_RESPONSES } from './router.js';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    responses: describeResponses(z.object({ status: z.string() }).openapi('Health')),
  }),
  async (c) => {
    await c.var.publicContext.db.execute(sql`select 1`);
    return c.json({ status: 'ok' }, 200);
  },
);

// Phones probe this route. A captive portal answers 200, never 204.
healthRoutes.openapi(
  createRoute({
    operationId: 'checkReachability',
    method: 'get',
    path: '/reachability',
    responses: NO_CONTENT_RESPONSES,
  }),
  (c) => c.body(null, 204),
);
