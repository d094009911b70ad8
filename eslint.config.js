const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|bench)(/|$)',
  message: 'Shipped code must not import dev/, test/ or bench/. Inject the dependency instead.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/[a-z-]+)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import the single module instead.',
};
const IMPURE_IMPORTS = {
  regex: '^(?!\\.|@date-fns/tz|dequal)',
  message: 'The engine must not depend on frameworks, I/O or other workspaces.',
};

const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/^(Text|Caption|SectionTitle)$/]';
const BARE_TEXT = {
  selector: `${NON_TEXT_ELEMENT} > JSXText[value=/\\S|^ +$/], ${NON_TEXT_ELEMENT} > JSXExpressionContainer > :matches(Literal[value=type(string)], TemplateLiteral)`,
  message: 'React Native rejects a string outside a text component, although browsers accept it.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**', 'server/src/**', 'packages/**'],
    rules: restrictImports(DEVELOPMENT_IMPORTS, BARREL_IMPORTS),
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', BARE_TEXT] },
  },
  {
    files: ['packages/engine/**'],
    rules: {
      ...restrictImports(DEVELOPMENT_IMPORTS, IMPURE_IMPORTS),
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a RandomSource parameter.' },
        { object: 'Date', property: 'now', message: 'Take the current time as a parameter.' },
      ],
    },
  },
]);
