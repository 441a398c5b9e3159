// The entry of a debug build on a phone: the real adapters, on the emulators of `npm run dev`.
import { AppRegistry, Platform } from 'react-native';
import { name } from '../../app.json';
import App from '../../src/App';
import * as device from '../../src/device';
import { openEmulatedFirebase } from '../emulatedFirebase';
import { API_KEY, DEFAULT_PORT, HOST, PROJECT_ID, portsFrom } from '../stack/settings.mjs';

// Android's emulator knows the computer that runs it by this address.
const host = Platform.OS === 'android' ? '10.0.2.2' : HOST;

const firebase = openEmulatedFirebase({
    projectId: PROJECT_ID,
    apiKey: API_KEY,
    host,
    ports: portsFrom(DEFAULT_PORT),
});

const Staffroom = () => <App firebase={firebase} device={device} />;

AppRegistry.registerComponent(name, () => Staffroom);
