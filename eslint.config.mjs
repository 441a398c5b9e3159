import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const zone = (target, from, except) => ({ target, from, ...(except && { except }) });

/** Each layer may import only the layers after it. */
const oneWay = (root, layers) =>
    layers.slice(1).map((layer, index) =>
        zone(
            `${root}/${layer}`,
            layers.slice(0, index + 1).map((above) => `${root}/${above}`),
        ),
    );

const zones = [
    ...oneWay('src', ['navigation', 'screens', 'components', 'hooks', 'services', 'context']),
    ...oneWay('functions', ['handlers', 'lib', 'domain']),
    zone(['src/screens', 'src/components'], 'src/services'),
    zone('src/components/kit', 'src/hooks'),
    zone(['src/App.js', 'src/!(device)/**'], 'src/device'),
    zone('src', 'functions', ['domain']),
    zone('functions', 'src'),
    zone(['index.js', 'src', 'functions'], ['dev', '__tests__']),
];

const lacking = 'Hermes does not have this.';

export default [
    { ignores: ['android', 'ios', '.local'] },
    js.configs.recommended,
    {
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
        plugins: { import: imports, react, 'react-hooks': reactHooks },
        settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules', '\\.(json|css)$'] },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/named': 'error',
            'import/no-duplicates': 'error',
            'import/no-restricted-paths': ['error', { zones }],
            'react/jsx-key': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-uses-vars': 'error',
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
                    message: "Use a ternary: on a phone, a stray 0 or '' outside <Text> is an error.",
                },
            ],
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['*.config.js', '**/*.mjs', 'functions/**', '__tests__/**'],
        ignores: ['functions/domain/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['src/navigation/**'], languageOptions: { globals: { require: 'readonly' } } },
    { files: ['__tests__/**/*.js'], languageOptions: { globals: globals.jest } },
    {
        files: ['dev/**', '__tests__/e2e/**'],
        languageOptions: { globals: { ...globals.browser, process: 'readonly' } },
    },
    {
        // What runs on the phone knows no global but these, so `crypto`, `TextDecoder`,
        // `structuredClone` and `console` are errors.
        files: ['index.js', 'src/**', 'functions/domain/**'],
        languageOptions: {
            globals: Object.fromEntries(
                ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame'].map(
                    (name) => [name, 'readonly'],
                ),
            ),
        },
        rules: {
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: lacking },
                { property: 'groupBy', message: lacking },
                ...[
                    'DisplayNames',
                    'ListFormat',
                    'Locale',
                    'PluralRules',
                    'RelativeTimeFormat',
                    'Segmenter',
                    'supportedValuesOf',
                ].map((property) => ({ object: 'Intl', property, message: lacking })),
            ],
        },
    },
    {
        files: ['src/**'],
        ignores: ['src/services/**'],
        plugins: { i18next },
        rules: {
            'i18next/no-literal-string': 'error',
            'no-restricted-imports': [
                'error',
                { patterns: [{ group: ['firebase/*'], message: 'Only src/services talks to Firebase.' }] },
            ],
        },
    },
    {
        files: ['functions/handlers/**'],
        rules: {
            'no-restricted-properties': [
                'error',
                {
                    property: 'where',
                    message: 'Declare the query in domain/sources, so that it gets its index.',
                },
            ],
        },
    },
];
