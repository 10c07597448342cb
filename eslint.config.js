import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const matchWorkspace = (name) => `^(@carryfolio/|(\\.\\./)+)${name}(/|$)`;
const matchAppLayer = (name) => `^(\\.\\./)+${name}/`;

function forbidImports(files, regexes) {
  const message = 'This import crosses a layer boundary. See docs/architecture.md.';
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: regexes.map((regex) => ({ regex, message })) },
      ],
    },
  };
}

const UNSHIPPED = ['dev', 'test', 'bench'].map(matchWorkspace);
const OUTSIDE_APP = [...UNSHIPPED, matchWorkspace('server')];

/** Each directory of app/src, with the sibling directories that it may import. */
const APP_LAYERS = {
  navigation: ['screens', 'features', 'connectivity', 'components', 'theme', 'local-db', 'core'],
  screens: ['features', 'connectivity', 'components', 'theme', 'local-db', 'core'],
  features: ['connectivity', 'theme', 'local-db', 'core'],
  connectivity: ['core'],
  components: ['theme', 'core'],
  theme: [],
  'local-db': ['core'],
  core: [],
};

const appLayerRules = Object.entries(APP_LAYERS).map(([layer, allowed]) => {
  const forbidden = Object.keys(APP_LAYERS).filter(
    (other) => other !== layer && !allowed.includes(other),
  );
  return forbidImports(`app/src/${layer}/**`, [...OUTSIDE_APP, ...forbidden.map(matchAppLayer)]);
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '*/android/', '*/ios/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['{app,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{contract,server,app}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  forbidImports('contract/**', [...UNSHIPPED, matchWorkspace('app'), matchWorkspace('server')]),
  forbidImports('server/**', [...UNSHIPPED, matchWorkspace('app')]),
  forbidImports('app/**', OUTSIDE_APP),
  appLayerRules,
  {
    files: ['app/src/{screens,navigation}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: matchAppLayer('local-db'),
              allowTypeImports: true,
              message: 'Read the cache through a hook in features/.',
            },
          ],
        },
      ],
    },
  },
);
