// A Firebase connection that talks to the local emulators.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase } from '../src/services/firebase.service';

export const openEmulatedFirebase = ({ host, ports, ...project }) => {
    const firebase = openFirebase(project);
    connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firebase.db, host, ports.firestore);
    connectFunctionsEmulator(firebase.functions, host, ports.functions);
    return firebase;
};
