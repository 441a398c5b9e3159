const inNode = (name) => ({
    displayName: name,
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.js`],
    testEnvironment: 'node',
    transform: {
        '\\.m?js$': [
            'babel-jest',
            { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
        ],
    },
});

const onEmulators = (name) => ({ ...inNode(name), setupFiles: ['<rootDir>/dev/stack/attach.mjs'] });

// These packages ship ES modules or JSX, which Metro would compile.
const UNCOMPILED = [
    '@?react-native',
    '@react-navigation',
    '@shopify/flash-list',
    '@?firebase',
    'otpauth',
    'standard-navigation',
];

const asOnPhone = {
    displayName: 'app',
    testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
    preset: '@react-native/jest-preset',
    transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/dev/stack/attach.mjs',
        '<rootDir>/__tests__/app/phoneGlobals.js',
    ],
};

module.exports = {
    testTimeout: 90_000,
    // More than there may be cores, because these tests mostly wait for the emulators.
    maxWorkers: 4,
    projects: [
        inNode('domain'),
        onEmulators('rules'),
        {
            ...onEmulators('functions'),
            setupFilesAfterEnv: ['<rootDir>/__tests__/functions/support/isolate.js'],
        },
        asOnPhone,
    ],
};
