const { globals: reactNativeGlobals } = require('@react-native/eslint-config');

const layer = {
  screens: './src/screens',
  components: './src/components',
  state: './src/utils/state',
  sync: './src/utils/sync',
  api: './src/utils/api',
  device: './src/utils/device',
  rules: './src/utils/rules',
  words: './src/utils/words',
  server: './server',
  office: './office',
};

const mayImport = {
  screens: ['components', 'state', 'words', 'rules'],
  components: ['words', 'rules'],
  state: ['sync', 'api', 'device', 'words', 'rules'],
  sync: ['rules'],
  api: ['rules'],
  device: ['rules'],
  rules: [],
  words: ['rules'],
  server: ['words', 'rules'],
  office: ['words', 'rules', 'server', 'components'],
};

const zones = Object.entries(mayImport).map(([name, allowed]) => ({
  target: layer[name],
  from: Object.keys(layer)
    .filter((other) => other !== name && !allowed.includes(other))
    .map((other) => layer[other])
    .concat('./App.js', './tests', './bench'),
  message: `${name} may import ${allowed.join(', ') || 'no other layer'}.`,
}));

zones.push(
  { target: './office', from: './server', except: ['./forms'] },
  { target: './office', from: './src/components', except: ['./map', './theme.js'] },
);

/** Each of the server's folders may import only those before it. */
const serverFolders = [
  'forms',
  'db',
  'accounts',
  'routing',
  'schedule',
  'work',
  'import',
  'reports',
  'services',
  'backup',
  'api',
  'commands',
].map((name) => `./server/${name}`);

zones.push(
  ...serverFolders.slice(0, -1).map((target, n) => ({
    target,
    from: serverFolders.slice(n + 1),
    message: "The server's folders import one way: see docs/architecture.md.",
  })),
);

/** Where a bare string would be words on screen. */
const BARE_WORDS = [
  'JSXText[value=/[A-Za-z]{2}/]',
  ':matches(JSXElement, JSXFragment, JSXAttribute[name.name=/^(above|about|hint|title|detail|question|placeholder|accessibilityHint)$|[lL]abel$/]) > JSXExpressionContainer > :matches(Literal[value=/[A-Za-z]{2}/], TemplateLiteral:has(TemplateElement[value.raw=/[A-Za-z]{2} | [A-Za-z]{2}/]))',
  'JSXAttribute[name.name=/^(above|about|hint|title|detail|question|placeholder|accessibilityHint)$|[lL]abel$/] > Literal',
  ":matches(ConditionalExpression, LogicalExpression, VariableDeclarator, ReturnStatement, Property[key.name='message'], CallExpression[callee.property.name='warn']) > Literal[value=/^[A-Z][a-z]|[a-z] [a-z]/]",
];

const browserFiles = ['*.web.js', 'office/**'];

module.exports = {
  root: true,
  ignorePatterns: ['android/', 'ios/', 'dist/', '!.eslintrc.cjs'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 2023, sourceType: 'module', ecmaFeatures: { jsx: true } },
  plugins: ['import-x', 'react', 'react-hooks'],
  extends: ['eslint:recommended'],
  settings: { react: { version: 'detect' } },
  rules: {
    eqeqeq: 'error',
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    'react/jsx-key': 'error',
    'react/jsx-no-undef': 'error',
    'react/jsx-uses-vars': 'error',
    'react/no-danger': 'error',
    'react-hooks/exhaustive-deps': 'error',
    'react-hooks/rules-of-hooks': 'error',
  },
  overrides: [
    {
      // What runs on a phone knows only what Hermes and React Native provide.
      files: ['App.js', 'index.js', 'src/**'],
      excludedFiles: browserFiles,
      globals: {
        ...reactNativeGlobals,
        document: 'off',
        process: 'off',
        FileReader: 'readonly',
        performance: 'readonly',
        btoa: 'readonly',
      },
      rules: {
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: 'Hermes lacks it.' },
          { property: 'groupBy', message: 'Hermes lacks it.' },
          { property: 'withResolvers', message: "React Native's Promise lacks it." },
          { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it." },
          { object: 'AbortSignal', message: "React Native's AbortSignal has no static methods." },
        ],
      },
    },
    {
      files: ['src/utils/{rules,words,api,sync}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              { group: ['*react*', 'node:*'], message: 'This runs on phones and in Node.' },
            ],
          },
        ],
      },
    },
    {
      files: ['App.js', 'src/screens/**', 'src/components/**'],
      excludedFiles: ['src/components/Tap.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...BARE_WORDS.map((selector) => ({
            selector,
            message: 'Words belong in src/utils/words.',
          })),
        ],
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Pressable', 'TouchableOpacity'],
            message: 'Use Tap, which guards against a double tap.',
          },
        ],
      },
    },
    { files: browserFiles, env: { browser: true } },
    {
      files: ['server/**', 'scripts/**', 'tests/**', 'bench/**', '*.config.js', '*.cjs'],
      excludedFiles: browserFiles,
      env: { node: true },
    },
    // These hand functions to Chromium.
    { files: ['tests/browser/**', 'bench/**'], env: { browser: true } },
    { files: ['tests/native/**'], env: { jest: true } },
    { files: ['*.cjs'], parserOptions: { sourceType: 'script' } },
  ],
};
