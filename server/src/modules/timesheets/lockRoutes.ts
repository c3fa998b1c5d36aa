import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { DateRangeSchema } from '../../http/schemas.js';
import { getLockChecklist } from './getLockChecklist.js';
import { lockPeriod, unlockPeriod } from './lockPeriod.js';
import { LockChecklistSchema, LockInputSchema, UnlockInputSchema } from './schemas.js';

export const lockRoutes = createRouter();

lockRoutes.openapi(
  createRoute({
    operationId: 'getLockChecklist',
    method: 'get',
    path: '/periods/checklist',
    ...requirePermission('period.lock', 'period.unlock'),
    request: { query: DateRangeSchema },
    responses: describeResponses(LockChecklistSchema),
  }),
  async (c) => c.json(await getLockChecklist(c.var.context, c.req.valid('query')), 200),
);

lockRoutes.openapi(
  createRoute({
    operationId: 'lockPeriod',
    method: 'post',
    path: '/periods/lock',
    ...requirePermission('period.lock'),
    request: { body: describeBody(LockInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await lockPeriod(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);

lockRoutes.openapi(
  createRoute({
    operationId: 'unlockPeriod',
    method: 'post',
    path: '/periods/unlock',
    ...requirePermission('period.unlock'),
    request: { body: describeBody(UnlockInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await unlockPeriod(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);
