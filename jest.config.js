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

module.exports = {
    testTimeout: 90_000,
    maxWorkers: 2,
    projects: [inNode('domain'), onEmulators('rules'), onEmulators('functions')],
};
