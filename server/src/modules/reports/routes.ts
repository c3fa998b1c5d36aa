import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeResponses } from '../../http/router.js';
import { listReportEmployees, listReportTeams } from './employeeQueries.js';
import { exportReport } from './exportReport.js';
import { exportReportCsv } from './exportReportCsv.js';
import { getReport } from './getReport.js';
import {
  EmployeeOptionPageSchema,
  EmployeeQuerySchema,
  ExportQuerySchema,
  ReportCsvSchema,
  ReportExportSchema,
  ReportPageSchema,
  ReportQuerySchema,
  TeamOptionPageSchema,
} from './schemas.js';

export const reportRoutes = createRouter();

reportRoutes.openapi(
  createRoute({
    operationId: 'getReport',
    method: 'get',
    path: '/reports',
    ...requirePermission('report.view'),
    request: { query: ReportQuerySchema },
    responses: describeResponses(ReportPageSchema),
  }),
  async (c) => c.json(await getReport(c.var.context, c.req.valid('query')), 200),
);

reportRoutes.openapi(
  createRoute({
    operationId: 'exportReport',
    method: 'get',
    path: '/reports/export',
    ...requirePermission('report.view'),
    request: { query: ExportQuerySchema },
    responses: describeResponses(ReportExportSchema),
  }),
  async (c) => c.json(await exportReport(c.var.context, c.req.valid('query')), 200),
);

reportRoutes.openapi(
  createRoute({
    operationId: 'exportReportCsv',
    method: 'get',
    path: '/reports/csv',
    ...requirePermission('report.view'),
    request: { query: ExportQuerySchema },
    responses: describeResponses(ReportCsvSchema),
  }),
  async (c) => c.json(await exportReportCsv(c.var.context, c.req.valid('query')), 200),
);

reportRoutes.openapi(
  createRoute({
    operationId: 'listReportEmployees',
    method: 'get',
    path: '/reports/employees',
    ...requirePermission('report.view'),
    request: { query: EmployeeQuerySchema },
    responses: describeResponses(EmployeeOptionPageSchema),
  }),
  async (c) => c.json(await listReportEmployees(c.var.context, c.req.valid('query')), 200),
);

reportRoutes.openapi(
  createRoute({
    operationId: 'listReportTeams',
    method: 'get',
    path: '/reports/teams',
    ...requirePermission('report.view'),
    responses: describeResponses(TeamOptionPageSchema),
  }),
  async (c) => c.json(await listReportTeams(c.var.context), 200),
);
