import { openInOtherApp } from './otherApps';

/**
 * Opens the phone's dialler or its messages. Rejects where no app answers.
 * @param {'tel' | 'sms'} way
 * @param {string} number Digits, perhaps after a plus.
 */
export const openContact = (way, number) => openInOtherApp(`${way}:${number}`);
