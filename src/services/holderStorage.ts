import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Unencrypted storage that is erased when a session starts or ends. */
export const holderStorage = createAsyncStorage('holder');
