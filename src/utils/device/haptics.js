import { trigger } from 'react-native-haptic-feedback';

/** @type {import('./contracts.js').Device['signalSuccess']} */
export const signalSuccess = () => trigger('notificationSuccess');
