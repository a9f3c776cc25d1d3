const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const DEV_IMPORTS = { regex: '(^|/)(dev|tools|tests)/', message: 'src/ must not import dev/, tools/ or tests/.' };
const ALL_FONT_IMPORTS = {
  regex: '^@expo/vector-icons$|^@expo-google-fonts/[^/]+$',
  message: 'A package-root import bundles every font file. Import one icon set or one weight.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react-native|expo|@expo|@react-native)',
  message: 'src/lib must not import React Native or Expo. Add a service interface.',
};

/** Returns a config that forbids imports of higherLayers from the files of src/<layer>. */
function restrictLayerImports(layer, higherLayers, extraPatterns = []) {
  const layerImports = {
    regex: `^@/(${[...higherLayers, 'services/device'].join('|')})/`,
    message: 'Imports point one way: app, components, hooks, lib, service interfaces.',
  };
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ALL_FONT_IMPORTS, layerImports, ...extraPatterns] }],
    },
  };
}

const HERMES_MESSAGE = 'Hermes may not implement this API.';

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo', 'screenshots', 'image-drafts', 'coverage'] },
  expoConfig,
  {
    // TypeScript checks these, and the rules parse every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{src,dev,modules,tools}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ALL_FONT_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['window', 'document', 'localStorage', '__DEV__'].map((name) => ({
          name,
          message: 'src/ must not depend on the browser or the build mode.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/\\S/]', 'JSXExpressionContainer > Literal'].map((literal) => ({
          selector: `:matches(JSXElement[openingElement.name.name!='Text'], JSXFragment) > ${literal}`,
          message: 'React Native rejects a string outside <Text>, although a browser accepts it.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  restrictLayerImports('app', []),
  restrictLayerImports('components', ['app']),
  restrictLayerImports('hooks', ['app', 'components']),
  restrictLayerImports('lib', ['app', 'components', 'hooks'], [PLATFORM_IMPORTS]),
]);
