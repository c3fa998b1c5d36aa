import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { DateRangeSchema, IdParamsSchema } from '../../http/schemas.js';
import { editRoutes } from './editRoutes.js';
import { getShiftDetail } from './getShiftDetail.js';
import { acknowledgeShifts, getRoster } from './roster.js';
import { scheduleRoutes } from './scheduleRoutes.js';
import { ShiftDetailSchema } from './scheduleSchemas.js';
import { AcknowledgementInputSchema, RosterSchema, ShiftPageSchema, ShiftQuerySchema } from './schemas.js';
import { listShifts } from './shiftQueries.js';

export const shiftRoutes = createRouter();

shiftRoutes.route('/', editRoutes);
shiftRoutes.route('/', scheduleRoutes);

shiftRoutes.openapi(
  createRoute({
    operationId: 'listShifts',
    method: 'get',
    path: '/shifts',
    ...requirePermission('attendance.record', 'attendance.view', 'schedule.edit'),
    request: { query: ShiftQuerySchema },
    responses: describeResponses(ShiftPageSchema),
  }),
  async (c) => c.json(await listShifts(c.var.context, c.req.valid('query')), 200),
);

shiftRoutes.openapi(
  createRoute({
    operationId: 'getShiftDetail',
    method: 'get',
    path: '/shifts/{id}',
    ...requirePermission('attendance.record', 'attendance.view', 'schedule.edit'),
    request: { params: IdParamsSchema },
    responses: describeResponses(ShiftDetailSchema),
  }),
  async (c) => c.json(await getShiftDetail(c.var.context, c.req.valid('param').id), 200),
);

shiftRoutes.openapi(
  createRoute({
    operationId: 'getRoster',
    method: 'get',
    path: '/roster',
    ...requirePermission('attendance.record'),
    request: { query: DateRangeSchema },
    responses: describeResponses(RosterSchema),
  }),
  async (c) => c.json(await getRoster(c.var.context, c.req.valid('query')), 200),
);

shiftRoutes.openapi(
  createRoute({
    operationId: 'acknowledgeShifts',
    method: 'post',
    path: '/roster/acknowledgements',
    ...requirePermission('attendance.record'),
    request: { body: describeBody(AcknowledgementInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await acknowledgeShifts(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);
