import { expectSuccess } from './factories.js';
import { app } from './testServer.js';

export const TEST_PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n');

/** Returns the raw Response. */
export async function sendRawRequest(client, path, init = {}) {
  const headers = { ...init.headers, authorization: `Bearer ${await client.getToken()}` };
  return app.request(path, { ...init, headers }, {});
}

export async function postFile(client, content, path = '/files') {
  const body = new FormData();
  body.append('file', new Blob([content], { type: 'application/pdf' }), 'upload.pdf');
  const response = await sendRawRequest(client, path, { method: 'POST', body });
  return { status: response.status, body: await response.json() };
}

export function uploadTestFile(client, content = TEST_PDF) {
  return expectSuccess(postFile(client, content));
}
