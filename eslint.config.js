const reactNativeConfig = require('@react-native/eslint-config/flat');

const CORE = ['types', 'rules', 'stats'];
const TEXT = [...CORE, 'configuration', 'i18n', 'formatting'];
const LOGIC = [
  ...TEXT,
  'validation',
  'imports',
  'exports',
  'repositories',
  'services',
  'operations',
];
const ALL_LAYERS = [
  ...LOGIC,
  'theme',
  'components',
  'context',
  'scenes',
  'data',
];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  types: [],
  configuration: [],
  rules: ['types'],
  stats: CORE,
  i18n: ['types'],
  formatting: TEXT,
  validation: TEXT,
  imports: [...TEXT, 'validation'],
  exports: TEXT,
  repositories: ['types'],
  data: ['types', 'rules', 'validation', 'repositories'],
  services: ['types', 'configuration', 'repositories'],
  'services/device': [...TEXT, 'services', 'data', 'theme', 'components'],
  operations: LOGIC,
  theme: ['configuration'],
  components: [...TEXT, 'theme'],
  context: LOGIC,
  scenes: [...LOGIC, 'theme', 'components', 'context'],
};

const NATIVE_ONLY_IMPORTS = {
  regex:
    '^(services/device|@op-engineering/|@dr\\.pogodin/|@react-native-documents/|@react-native-community/|@sayem314/|react-native-(get-random-values|haptic-feedback|html-to-pdf|print|share|view-shot|webview))',
  message: 'Native libraries reach App through services/device adapters.',
};

/** react-native-web maps these props, and React Native drops them. */
const WEB_ONLY_PROPS = [
  {
    selector:
      'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
    message: 'Use accessibilityLiveRegion on Text.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView|FlatList)$/] > JSXAttribute[name.name="aria-label"]',
    message: 'Use accessibilityLabel on this component.',
  },
];

function buildLayerRule(layer, extraPatterns) {
  const forbiddenLayers = ALL_LAYERS.filter(
    other => other !== layer && !ALLOWED_IMPORTS[layer].includes(other),
  );
  const patterns = [
    {
      regex: `^(${forbiddenLayers.join('|')})(/|$)`,
      message: `src/${layer} must not depend on this layer.`,
    },
    {regex: '^\\.\\./', message: 'Import from src/ with no prefix.'},
    ...extraPatterns,
  ];
  if (CORE.includes(layer)) {
    patterns.push({
      regex: `^(?!\\./|(${CORE.join('|')})/)`,
      message: `src/${layer} is pure and imports no library.`,
    });
  }
  return {'no-restricted-imports': ['error', {patterns}]};
}

module.exports = [
  {ignores: ['android', 'ios', 'build', 'coverage', 'vendor']},
  ...reactNativeConfig,
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...WEB_ONLY_PROPS],
    },
  },
  ...ALL_LAYERS.map(layer => ({
    files: [`src/${layer}/**`],
    rules: buildLayerRule(layer, [NATIVE_ONLY_IMPORTS]),
  })),
  {
    files: ['src/services/device/**'],
    rules: buildLayerRule('services/device', []),
  },
];
