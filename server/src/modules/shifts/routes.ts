import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { createShift } from './createShift.js';
import { publishShifts } from './publishShifts.js';
import {
  PublishInputSchema,
  ShiftInputSchema,
  ShiftPageSchema,
  ShiftQuerySchema,
  ShiftSchema,
} from './schemas.js';
import { listShifts } from './shiftQueries.js';

export const shiftRoutes = createRouter();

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
    operationId: 'createShift',
    method: 'post',
    path: '/shifts',
    ...requirePermission('schedule.edit'),
    request: { body: describeBody(ShiftInputSchema) },
    responses: describeResponses(ShiftSchema),
  }),
  async (c) => c.json(await createShift(c.var.context, c.req.valid('json')), 200),
);

shiftRoutes.openapi(
  createRoute({
    operationId: 'publishShifts',
    method: 'post',
    path: '/shifts/publish',
    ...requirePermission('schedule.edit'),
    request: { body: describeBody(PublishInputSchema) },
    responses: describeResponses(ShiftPageSchema),
  }),
  async (c) => c.json(await publishShifts(c.var.context, c.req.valid('json').shiftIds), 200),
);
