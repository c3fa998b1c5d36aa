import { createRoute } from '@hono/zod-openapi';
import { handleError } from '../../http/handleError.js';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { createShift, createShifts } from './createShifts.js';
import { publishShifts } from './publishShifts.js';
import { removeShift } from './removeShifts.js';
import {
  PublishInputSchema,
  ShiftBatchInputSchema,
  ShiftInputSchema,
  ShiftOverlapResponseSchema,
  ShiftPageSchema,
  ShiftSchema,
  ShiftUpdateSchema,
  ShiftVersionQuerySchema,
} from './schemas.js';
import { ShiftOverlapError } from './shiftGuards.js';
import { updateShift } from './updateShift.js';

const CONFLICT_RESPONSES = {
  409: {
    description: 'Refused. The code shift_overlap comes with conflictingShift.',
    content: { 'application/json': { schema: ShiftOverlapResponseSchema } },
  },
};

export const editRoutes = createRouter();

editRoutes.onError((error, c) => {
  if (!(error instanceof ShiftOverlapError)) return handleError(error, c);
  const { code, message, conflictingShift } = error;
  return c.json({ code, message, conflictingShift }, 409);
});

editRoutes.openapi(
  createRoute({
    operationId: 'createShift',
    method: 'post',
    path: '/shifts',
    ...requirePermission('schedule.edit'),
    request: { body: describeBody(ShiftInputSchema) },
    responses: { ...describeResponses(ShiftSchema), ...CONFLICT_RESPONSES },
  }),
  async (c) => c.json(await createShift(c.var.context, c.req.valid('json')), 200),
);

editRoutes.openapi(
  createRoute({
    operationId: 'createShifts',
    method: 'post',
    path: '/shifts/batch',
    ...requirePermission('schedule.edit'),
    request: { body: describeBody(ShiftBatchInputSchema) },
    responses: { ...describeResponses(ShiftPageSchema), ...CONFLICT_RESPONSES },
  }),
  async (c) => c.json(await createShifts(c.var.context, c.req.valid('json').shifts), 200),
);

editRoutes.openapi(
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

editRoutes.openapi(
  createRoute({
    operationId: 'updateShift',
    method: 'put',
    path: '/shifts/{id}',
    description: "Changing a published shift's userId cancels it and returns a new published shift.",
    ...requirePermission('schedule.edit'),
    request: { params: IdParamsSchema, body: describeBody(ShiftUpdateSchema) },
    responses: { ...describeResponses(ShiftSchema), ...CONFLICT_RESPONSES },
  }),
  async (c) => c.json(await updateShift(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

editRoutes.openapi(
  createRoute({
    operationId: 'removeShift',
    method: 'delete',
    path: '/shifts/{id}',
    description: 'Deletes a draft, or cancels a published shift.',
    ...requirePermission('schedule.edit'),
    request: { params: IdParamsSchema, query: ShiftVersionQuerySchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await removeShift(c.var.context, c.req.valid('param').id, c.req.valid('query').version);
    return c.body(null, 204);
  },
);
