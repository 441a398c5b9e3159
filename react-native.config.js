module.exports = {
    dependencies: {
        // It brings ML Kit, which cannot be built for the simulator on Apple silicon. iOS reads QR codes itself.
        'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    },
};
