// The release entry: hands the app the phone's adapters and the Firebase project's address.
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { firebaseProject } from './src/config/firebaseProject';
import * as device from './src/device';
import { openFirebase } from './src/services/firebase.service';

const firebase = openFirebase(firebaseProject);

const Staffroom = () => <App firebase={firebase} device={device} />;

AppRegistry.registerComponent(name, () => Staffroom);
