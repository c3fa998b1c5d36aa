import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage } from '../../../http/pagination.js';
import { requireSignIn } from '../../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../../http/router.js';
import { IdParamsSchema } from '../../../http/schemas.js';
import { requireRecordAccess } from '../../hr/recordAccess.js';
import { getCourse } from './getCourse.js';
import { listAssignedCourses } from './listAssignedCourses.js';
import { completeModule, gradeQuizAttempt } from './moduleActions.js';
import {
  AssignedCoursePageSchema,
  CourseSchema,
  ModuleParamsSchema,
  QuizAttemptSchema,
  QuizResultSchema,
} from './schemas.js';

export const learningRoutes = createRouter();

learningRoutes.openapi(
  createRoute({
    operationId: 'listAssignedCourses',
    method: 'get',
    path: '/users/{id}/courses',
    ...requireSignIn(),
    request: { params: IdParamsSchema },
    responses: describeResponses(AssignedCoursePageSchema),
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    await requireRecordAccess(c.var.context, id);
    return c.json(buildSinglePage(await listAssignedCourses(c.var.context, id)), 200);
  },
);

learningRoutes.openapi(
  createRoute({
    operationId: 'getCourse',
    method: 'get',
    path: '/courses/{id}',
    ...requireSignIn(),
    request: { params: IdParamsSchema },
    responses: describeResponses(CourseSchema),
  }),
  async (c) => c.json(await getCourse(c.var.context, c.req.valid('param').id), 200),
);

learningRoutes.openapi(
  createRoute({
    operationId: 'completeCourseModule',
    method: 'post',
    path: '/courses/{id}/modules/{moduleId}/complete',
    ...requireSignIn(),
    request: { params: ModuleParamsSchema },
    responses: describeResponses(CourseSchema),
  }),
  async (c) => c.json(await completeModule(c.var.context, c.req.valid('param')), 200),
);

learningRoutes.openapi(
  createRoute({
    operationId: 'submitQuizAttempt',
    method: 'post',
    path: '/courses/{id}/modules/{moduleId}/attempts',
    ...requireSignIn(),
    request: { params: ModuleParamsSchema, body: describeBody(QuizAttemptSchema) },
    responses: describeResponses(QuizResultSchema),
  }),
  async (c) =>
    c.json(
      await gradeQuizAttempt(c.var.context, c.req.valid('param'), c.req.valid('json').optionIndexes),
      200,
    ),
);
