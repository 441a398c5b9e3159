module.exports = {
    presets: ['module:@react-native/babel-preset'],
    env: {
        // Leaves out the parts of react-native-paper that the app does not use.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
