// React Native has no crypto.getRandomValues, which nanoid needs.
import 'react-native-get-random-values';
import { nanoid } from 'nanoid';

/** @type {import('./contracts.js').Device['newId']} */
export const newId = () => nanoid();
