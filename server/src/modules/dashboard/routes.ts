import { createRoute } from '@hono/zod-openapi';
import { requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeResponses } from '../../http/router.js';
import { getDashboard } from './getDashboard.js';
import { DashboardSchema } from './schemas.js';

export const dashboardRoutes = createRouter();

dashboardRoutes.openapi(
  createRoute({
    operationId: 'getDashboard',
    method: 'get',
    path: '/dashboard',
    ...requireSignIn(),
    responses: describeResponses(DashboardSchema),
  }),
  async (c) => c.json(await getDashboard(c.var.context), 200),
);
