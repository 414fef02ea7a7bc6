const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const featureZones = readdirSync('src/features').map((feature) => ({
  target: [`src/features/!(${feature})/**`, 'src/navigation/**', 'src/providers/**', 'src/App.tsx'],
  from: `src/features/${feature}`,
  except: ['./index.ts'],
  message: `Import the ${feature} feature through its index.ts.`,
}));

module.exports = defineConfig([
  globalIgnores(['server', 'dist', '.cache', 'android', 'ios', 'assets/region', 'src/shared/api/generated']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // TypeScript reports these, and the rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.ts', 'src'], from: ['dev', 'test', 'e2e', 'server'] },
            { target: 'src/shared', from: ['src/features', 'src/providers'] },
            ...featureZones,
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Add a platform adapter; dev/preview.tsx supplies the browser implementation.',
        },
      ],
    },
  },
  {
    // Playwright names the callback of a fixture `use`, which is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
