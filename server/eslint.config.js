import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist/', '.cache/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,migrations,dev,scripts}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
  },
  {
    files: ['src/**/*.ts'],
    plugins: { import: importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: true },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            { target: './src/routing', from: ['./src/modules', './src/database', './src/http'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/routing/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['express', 'pg', 'kysely', 'node:fs*', 'node:net'] }] },
  },
);
