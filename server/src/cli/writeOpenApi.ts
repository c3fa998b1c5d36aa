import { writeFile } from 'node:fs/promises';
import { apiRoutes } from '../routes.js';

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});
const document = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Shiftmark API', version: '1.0.0' },
});
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
