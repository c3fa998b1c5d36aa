import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../../http/requirePermission.js';
import { createRouter, describeResponses } from '../../../http/router.js';
import { IdParamsSchema } from '../../../http/schemas.js';
import { countLearners } from './learnerCounts.js';
import { listAssignableUsers, listLearners } from './learnerQueries.js';
import { listCourses } from './listCourses.js';
import {
  AssigneePageSchema,
  CoursePageSchema,
  CourseQuerySchema,
  LearnerCountsSchema,
  LearnerPageSchema,
  LearnerQuerySchema,
  SearchQuerySchema,
} from './schemas.js';

export const overviewRoutes = createRouter();

overviewRoutes.openapi(
  createRoute({
    operationId: 'listCourses',
    method: 'get',
    path: '/courses',
    ...requirePermission('training.manage', 'onboarding.manage'),
    request: { query: CourseQuerySchema },
    responses: describeResponses(CoursePageSchema),
  }),
  async (c) => c.json(await listCourses(c.var.context, c.req.valid('query')), 200),
);

overviewRoutes.openapi(
  createRoute({
    operationId: 'listCourseLearners',
    method: 'get',
    path: '/courses/{id}/learners',
    ...requirePermission('training.manage'),
    request: { params: IdParamsSchema, query: LearnerQuerySchema },
    responses: describeResponses(LearnerPageSchema),
  }),
  async (c) => c.json(await listLearners(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

overviewRoutes.openapi(
  createRoute({
    operationId: 'countCourseLearners',
    method: 'get',
    path: '/courses/{id}/learner-counts',
    ...requirePermission('training.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(LearnerCountsSchema),
  }),
  async (c) => c.json(await countLearners(c.var.context, c.req.valid('param').id), 200),
);

overviewRoutes.openapi(
  createRoute({
    operationId: 'listCourseAssignees',
    method: 'get',
    path: '/course-assignees',
    description: 'The people who can be named in a course.',
    ...requirePermission('training.manage'),
    request: { query: SearchQuerySchema },
    responses: describeResponses(AssigneePageSchema),
  }),
  async (c) => c.json(await listAssignableUsers(c.var.context, c.req.valid('query')), 200),
);
