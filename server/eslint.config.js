import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import tseslint from 'typescript-eslint';

/** A module's services may import only the services of modules in an earlier group. */
const moduleGroups = [
  ['audit', 'organizations', 'auth', 'users', 'roles', 'sites', 'uploads', 'notifications'],
  ['roster'],
  ['leave'],
  ['attendance'],
  ['regularizations', 'headcount', 'manpower', 'user-imports'],
  ['tasks'],
  ['incidents', 'observations', 'inspections', 'jhas', 'scaffolds', 'deviations'],
  ['permits'],
  ['muster', 'approvals', 'directory', 'home', 'dashboards', 'search', 'assistant'],
];

const moduleOrderZones = moduleGroups.slice(0, -1).map((group, groupIndex) => ({
  target: group.map((name) => `./src/modules/${name}/**/?(*-)@(service|queries).ts`),
  from: moduleGroups
    .slice(groupIndex + 1)
    .flat()
    .map((name) => `./src/modules/${name}/**/?(*-)service.ts`),
  message: 'This import runs against the module order. Move the operation to src/workflows/.',
}));

export default tseslint.config(
  { ignores: ['dist'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['{src,dev,bench}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    plugins: { import: importPlugin },
    settings: importPlugin.flatConfigs.typescript.settings,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './src', from: ['./dev', './test', './bench'] }, ...moduleOrderZones] },
      ],
    },
  },
);
