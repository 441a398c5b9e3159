// Plain storage on the phone, for what is no secret.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('staffroom');
