import { mapValues } from 'es-toolkit';
import { app } from '../testServer.js';
import { resolveSchema } from './operations.js';

/** Values for fields whose rules the schema's type does not express. Undefined omits the field. */
const VALUES_BY_NAME = {
  code: undefined,
  columnFields: undefined,
  cursor: undefined,
  search: undefined,
  tagUid: undefined,
  end: '2026-06-03T16:00:00Z',
  limit: 100,
  phone: '040 123456',
  timezone: 'Europe/Berlin',
};

const VALUES_BY_FORMAT = {
  date: '2026-06-01',
  'date-time': '2026-06-03T08:00:00Z',
  email: 'sample@example.com',
};

function buildValue(unresolvedSchema, name, getId) {
  const schema = resolveSchema(unresolvedSchema);
  if (schema.format === 'uuid') return getId(name);
  if (name in VALUES_BY_NAME) return VALUES_BY_NAME[name];
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object':
      return mapValues(schema.properties, (property, key) => buildValue(property, key, getId));
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () =>
        buildValue(schema.items, name.replace(/Ids$/, 'Id'), getId),
      );
    case 'string':
      return VALUES_BY_FORMAT[schema.format] ?? 'sample-text';
    case 'boolean':
      return false;
    default:
      return Math.max(1, schema.minimum ?? 1);
  }
}

/** A request that passes validation and refers to the fixture's records. */
export function buildSampleRequest({ path, schemas }, fixture) {
  return mapValues(schemas, (schema, location) =>
    buildValue(schema, location, (name) => {
      const key = location === 'params' && name !== 'userId' ? path.split(`/{${name}}`)[0] : name;
      if (!(key in fixture.ids)) throw new Error(`Add an id for ${key} to accessFixture.ts`);
      return fixture.ids[key];
    }),
  );
}

export async function sendSampleRequest(client, { method, path }, { params, query, body }) {
  const pathname = path.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(params[name]));
  const queryString = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
  const headers = { authorization: `Bearer ${await client.getToken()}`, 'content-type': 'application/json' };
  const response = await app.request(
    `${pathname}?${queryString}`,
    { method, headers, body: JSON.stringify(body) },
    {},
  );
  return { status: response.status, text: await response.text() };
}
