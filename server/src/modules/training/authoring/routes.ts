import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../../http/router.js';
import { IdParamsSchema } from '../../../http/schemas.js';
import { getCourseDefinition } from './getCourseDefinition.js';
import { createCourse, deleteCourse, setCourseStatus, updateCourse } from './saveCourse.js';
import { CourseDefinitionSchema, CourseInputSchema, CourseUpdateSchema } from './schemas.js';

const COURSE_ROUTE = {
  ...requirePermission('training.manage'),
  request: { params: IdParamsSchema },
  responses: describeResponses(CourseDefinitionSchema),
};

export const authoringRoutes = createRouter();

authoringRoutes.openapi(
  createRoute({
    ...COURSE_ROUTE,
    operationId: 'createCourse',
    method: 'post',
    path: '/courses',
    request: { body: describeBody(CourseInputSchema) },
  }),
  async (c) => c.json(await createCourse(c.var.context, c.req.valid('json')), 200),
);

authoringRoutes.openapi(
  createRoute({
    ...COURSE_ROUTE,
    operationId: 'getCourseDefinition',
    method: 'get',
    path: '/courses/{id}/definition',
  }),
  async (c) => c.json(await getCourseDefinition(c.var.context, c.req.valid('param').id), 200),
);

authoringRoutes.openapi(
  createRoute({
    ...COURSE_ROUTE,
    operationId: 'updateCourse',
    method: 'put',
    path: '/courses/{id}',
    request: { params: IdParamsSchema, body: describeBody(CourseUpdateSchema) },
  }),
  async (c) => c.json(await updateCourse(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

authoringRoutes.openapi(
  createRoute({
    ...COURSE_ROUTE,
    operationId: 'publishCourse',
    method: 'post',
    path: '/courses/{id}/publish',
  }),
  async (c) => c.json(await setCourseStatus(c.var.context, c.req.valid('param').id, 'published'), 200),
);

authoringRoutes.openapi(
  createRoute({
    ...COURSE_ROUTE,
    operationId: 'archiveCourse',
    method: 'post',
    path: '/courses/{id}/archive',
  }),
  async (c) => c.json(await setCourseStatus(c.var.context, c.req.valid('param').id, 'archived'), 200),
);

authoringRoutes.openapi(
  createRoute({
    ...COURSE_ROUTE,
    operationId: 'deleteCourse',
    method: 'delete',
    path: '/courses/{id}',
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await deleteCourse(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
