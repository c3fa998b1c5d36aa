import { buffer } from 'node:stream/consumers';
import { createRoute } from '@hono/zod-openapi';
import type { UserContext } from '../../../context.js';
import { requirePermission } from '../../../http/requirePermission.js';
import { createRouter, describeResponses } from '../../../http/router.js';
import { readUpload } from '../../files/readUpload.js';
import { UPLOAD_BODY } from '../../files/schemas.js';
import { assertCanManageAccounts } from '../../hr/recordAccess.js';
import { PeopleExportSchema, PeopleFilterSchema } from '../schemas.js';
import { exportPeople } from './exportPeople.js';
import { importPeople, previewImport } from './importPeople.js';
import { readTable } from './readTable.js';
import { ImportOptionsSchema, ImportPreviewSchema, ImportResultSchema } from './schemas.js';

const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

/** Every preview and the confirmation upload the file again, so the server never stores it. */
async function readUploadedTable({ currentUser }: UserContext, request: Request) {
  assertCanManageAccounts(currentUser);
  return readTable(await buffer(readUpload(request, MAX_IMPORT_BYTES)));
}

export const spreadsheetRoutes = createRouter();

spreadsheetRoutes.openapi(
  createRoute({
    operationId: 'previewImport',
    method: 'post',
    path: '/people/import-preview',
    ...requirePermission('hr.view'),
    request: { query: ImportOptionsSchema, body: UPLOAD_BODY },
    responses: describeResponses(ImportPreviewSchema),
  }),
  async (c) => {
    const table = await readUploadedTable(c.var.context, c.req.raw);
    return c.json(await previewImport(c.var.context, table, c.req.valid('query')), 200);
  },
);

spreadsheetRoutes.openapi(
  createRoute({
    operationId: 'importPeople',
    method: 'post',
    path: '/people/import',
    ...requirePermission('hr.edit'),
    request: { query: ImportOptionsSchema, body: UPLOAD_BODY },
    responses: describeResponses(ImportResultSchema),
  }),
  async (c) => {
    const table = await readUploadedTable(c.var.context, c.req.raw);
    return c.json(await importPeople(c.var.context, table, c.req.valid('query')), 200);
  },
);

spreadsheetRoutes.openapi(
  createRoute({
    operationId: 'exportPeople',
    method: 'get',
    path: '/people/export',
    ...requirePermission('hr.view'),
    request: { query: PeopleFilterSchema },
    responses: describeResponses(PeopleExportSchema),
  }),
  async (c) => c.json(await exportPeople(c.var.context, c.req.valid('query')), 200),
);
