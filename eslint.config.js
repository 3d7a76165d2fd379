const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const layers = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['outbox'],
  ['api'],
  ['store', 'components'],
  ['services', 'theme', 'i18n', 'types', 'utils'],
];

const layerZones = layers.slice(1).flatMap((layer, index) =>
  layers
    .slice(0, index + 1)
    .flat()
    .map((higherLayer) => ({
      target: layer.map((name) => `./src/${name}`),
      from: `./src/${higherLayer}`,
      // Every layer may use the generated types.
      except: higherLayer === 'api' ? ['./generated/lanyard.schemas.ts'] : [],
    })),
);

module.exports = defineConfig([
  { ignores: ['server', 'src/api/generated', '**/dist', '**/.expo', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these in the source, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: '.', from: ['./dev', './test', './server'] }, ...layerZones] },
      ],
    },
  },
]);
