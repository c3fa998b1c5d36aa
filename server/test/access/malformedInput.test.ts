import { set } from 'es-toolkit/compat';
import { beforeAll, expect, it } from 'vitest';
import { app } from '../testServer.js';
import { createAccessFixture, createUserWithAllRoles } from './accessFixture.js';
import { OPERATIONS, resolveSchema } from './operations.js';
import { buildSampleRequest, sendSampleRequest } from './sampleRequests.js';

const INVALID_VALUES_BY_FORMAT = {
  date: ['2026-02-30', '0000-01-01'],
  'date-time': ['2026-02-30T08:00:00Z', '0000-01-01T00:00:00Z'],
};

function listInvalidValues({ type, format }, location) {
  // A URL carries only strings.
  const wrongTypes = location === 'body' ? [type === 'object' ? 1 : {}] : [];
  if (type === 'string')
    return [
      ...wrongTypes,
      'nul\0character',
      'x'.repeat(200_000),
      ...(INVALID_VALUES_BY_FORMAT[format] ?? []),
    ];
  if (type === 'integer' || type === 'number') return [...wrongTypes, 'text', 1e300];
  return [...wrongTypes, 'text'];
}

function listFields(unresolvedSchema, path = []) {
  const schema = resolveSchema(unresolvedSchema);
  const children = schema.type === 'array' ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, child]) => [
    { path: [...path, key], schema: resolveSchema(child) },
    ...listFields(child, [...path, key]),
  ]);
}

const fields = OPERATIONS.flatMap((operation) =>
  Object.entries(operation.schemas).flatMap(([location, schema]) =>
    listFields(schema).map((field) => ({ ...field, operation, location, name: field.path.join('.') })),
  ),
);
let fixture;
let user;

beforeAll(async () => {
  fixture = await createAccessFixture();
  user = await createUserWithAllRoles(fixture.workplace);
});

function sendWithValue({ operation, location, path }, value) {
  return sendSampleRequest(
    user,
    operation,
    set(buildSampleRequest(operation, fixture), [location, ...path], value),
  );
}

it.each(fields)('$operation.operationId returns 400 naming an invalid $name', async (field) => {
  for (const value of listInvalidValues(field.schema, field.location)) {
    const { status, text } = await sendWithValue(field, value);
    const description = `value=${JSON.stringify(value).slice(0, 30)} response=${text.slice(0, 200)}`;
    expect(status, description).toBe(400);
    expect(
      Object.keys(JSON.parse(text).fields ?? {}).some((name) => name.startsWith(field.name)),
      description,
    ).toBe(true);
  }
});

it.each(fields.filter(({ schema }) => schema.type === 'integer'))(
  '$operation.operationId handles a $name beyond 32 bits',
  async (field) => {
    expect((await sendWithValue(field, 2 ** 31)).status).toBeLessThan(500);
  },
);

it.each([
  ['malformed JSON', 'application/json', '{', 400],
  ['another media type', 'text/plain', 'text', 415],
  ['a body over 1 MiB', 'application/json', ' '.repeat(1024 * 1024 + 1), 413],
])('refuses %s', async (_description, contentType, body, expectedStatus) => {
  const response = await app.request('/auth/login', {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
  expect(response.status).toBe(expectedStatus);
});
