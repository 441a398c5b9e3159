// Connects to a Firebase project.
import { initializeApp } from 'firebase/app';
import { inMemoryPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export const openFirebase = ({ projectId, apiKey, region }) => {
    const app = initializeApp({ projectId, apiKey });
    return {
        // The SDK keeps nothing on disk: our own refresh token, in the keystore, restores a session.
        auth: initializeAuth(app, { persistence: inMemoryPersistence }),
        db: getFirestore(app),
        functions: getFunctions(app, region),
    };
};
