// The phone's own photo picker, which needs no permission.
import { launchImageLibrary } from 'react-native-image-picker';

const OPTIONS = {
    mediaType: 'photo',
    includeBase64: true,
    // The server keeps far fewer pixels, so sending more would only slow the upload.
    maxWidth: 2400,
    maxHeight: 2400,
    quality: 0.9,
    // Asks for JPEG in place of HEIC, which the server cannot decode.
    assetRepresentationMode: 'compatible',
};

export const imagePicker = {
    /** Gives the photo in base64, or null if the person cancels. */
    pick: async () => {
        const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(OPTIONS);
        if (errorCode) {
            throw new Error(errorMessage ?? errorCode);
        }
        return didCancel ? null : assets[0].base64;
    },
};
