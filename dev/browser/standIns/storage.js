// AsyncStorage's own browser build, on IndexedDB.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { phoneName } from '../phoneName';

export const storage = createAsyncStorage(phoneName);
