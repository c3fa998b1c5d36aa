import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Follows references, and takes the first alternative of a union that is not null. */
export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) return resolveSchema(alternatives[0]);
  return { ...schema, type: [schema.type].flat()[0] };
}

function buildParameterSchema(parameters, location) {
  const matches = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    required: matches.filter((parameter) => parameter.required).map((parameter) => parameter.name),
  };
}

/** Every operation in openapi.json, so that a new route is tested without being listed here. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(
    ([method, { operationId, security, parameters = [], requestBody, ...extensions }]) => ({
      operationId,
      method: method.toUpperCase(),
      path,
      isUpload: requestBody?.content['multipart/form-data'] !== undefined,
      isPublic: security === undefined,
      permissions: extensions['x-permissions'] ?? [],
      schemas: {
        params: buildParameterSchema(parameters, 'path'),
        query: buildParameterSchema(parameters, 'query'),
        ...(requestBody?.content['application/json'] && {
          body: requestBody.content['application/json'].schema,
        }),
      },
    }),
  ),
);
