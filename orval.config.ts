import { defineConfig } from 'orval';

export default defineConfig({
  lanyard: {
    input: 'server/openapi.json',
    output: {
      workspace: 'src/api/generated',
      target: 'lanyard.ts',
      client: 'axios-functions',
      mode: 'tags',
      clean: true,
      urlEncodeParameters: true,
      override: { mutator: { path: '../client.ts', name: 'sendRequest' } },
    },
  },
});
