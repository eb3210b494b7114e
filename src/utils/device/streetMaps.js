import { NativeModules } from 'react-native';

/** Without its native half, the map library ends the app as it is imported. */
export const canDrawStreets = () => Boolean(NativeModules.RNMBXModule);
