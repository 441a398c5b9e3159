// The Firebase project's address, read from .env when the app is built.
import Config from 'react-native-config';

export const firebaseProject = {
    projectId: Config.FIREBASE_PROJECT_ID,
    apiKey: Config.FIREBASE_API_KEY,
    region: Config.FIREBASE_REGION,
};
