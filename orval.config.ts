import { defineConfig } from 'orval';

const input = './server/openapi.json';

export default defineConfig({
  client: {
    input,
    output: {
      target: './src/services/generated/api.ts',
      client: 'axios-functions',
      override: { mutator: { path: './src/services/httpClient.ts', name: 'sendRequest' } },
    },
  },
  // Forms reuse these, so each input's limits are declared once, on the server.
  bodySchemas: {
    input,
    output: {
      target: './src/services/generated/bodySchemas.ts',
      client: 'zod',
      override: {
        zod: { generate: { body: true, param: false, query: false, header: false, response: false } },
      },
    },
  },
});
