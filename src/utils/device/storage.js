import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * A named database, because the library's default store does not write batches atomically on iOS.
 * @type {import('./contracts.js').Storage}
 */
export const storage = createAsyncStorage('lawn-care-crew');
