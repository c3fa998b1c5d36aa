import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { hireEmployee } from './hireEmployee.js';
import { countPeople, listPeople } from './peopleQueries.js';
import {
  HireInputSchema,
  HireResultSchema,
  PeopleCountsSchema,
  PeopleFilterSchema,
  PeopleQuerySchema,
  PersonPageSchema,
} from './schemas.js';
import { spreadsheetRoutes } from './spreadsheet/routes.js';
import { terminationRoutes } from './terminationRoutes.js';

export const employmentRoutes = createRouter();

employmentRoutes.route('/', spreadsheetRoutes);
employmentRoutes.route('/', terminationRoutes);

employmentRoutes.openapi(
  createRoute({
    operationId: 'listPeople',
    method: 'get',
    path: '/people',
    ...requirePermission('hr.view'),
    request: { query: PeopleQuerySchema },
    responses: describeResponses(PersonPageSchema),
  }),
  async (c) => c.json(await listPeople(c.var.context, c.req.valid('query')), 200),
);

employmentRoutes.openapi(
  createRoute({
    operationId: 'countPeople',
    method: 'get',
    path: '/people/counts',
    ...requirePermission('hr.view'),
    request: { query: PeopleFilterSchema.omit({ status: true }) },
    responses: describeResponses(PeopleCountsSchema),
  }),
  async (c) => c.json(await countPeople(c.var.context, c.req.valid('query')), 200),
);

employmentRoutes.openapi(
  createRoute({
    operationId: 'hireEmployee',
    method: 'post',
    path: '/people',
    ...requirePermission('hr.edit'),
    request: { body: describeBody(HireInputSchema) },
    responses: describeResponses(HireResultSchema),
  }),
  async (c) => c.json(await hireEmployee(c.var.context, c.req.valid('json')), 200),
);
