// Opens the app's page in the phone's settings, where a refused permission can be given after all.
import { Linking } from 'react-native';

export const openSettings = () => Linking.openSettings();
