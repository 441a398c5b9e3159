module.exports = {
    presets: [
        [
            'module:@react-native/babel-preset',
            // Metro defers only named imports, so every screen would otherwise be loaded at launch.
            { lazyImportExportTransform: (path) => path.includes('../screens/') },
        ],
    ],
    env: {
        // Leaves out the parts of react-native-paper that the app does not use.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
