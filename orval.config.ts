import { defineConfig } from 'orval';

const input = 'server/openapi.json';
const DATA_DIRECTORY = 'packages/mobile/src/data';

export default defineConfig({
  requests: {
    input,
    output: {
      target: `${DATA_DIRECTORY}/api/generated.ts`,
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: { mutator: { path: `${DATA_DIRECTORY}/httpClient.ts`, name: 'sendRequest' } },
    },
  },
  // The server's rules for each request body, with which forms validate.
  bodySchemas: {
    input,
    output: {
      target: `${DATA_DIRECTORY}/api/generatedSchemas.ts`,
      client: 'zod',
      override: {
        zod: {
          version: 4,
          generate: { body: true, header: false, param: false, query: false, response: false },
        },
      },
    },
  },
});
