import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { openContact } from '../device/contact.js';
import { shareText } from '../device/sharing';
import { useServices } from './hooks.js';

/** Hands something to another app, and says so when the phone has none for it. */
export function useHandOff() {
  const { t } = useTranslation();
  const { device, session, toasts } = useServices();
  const noApp = () => toasts.warn(t('noApp'));
  return {
    /** @param {import('../rules/snapshot.js').Stop} stop */
    navigate: (stop) => device.openDirections(stop).catch(noApp),

    /** @param {Parameters<typeof openContact>} call */
    contact: (...call) => openContact(...call).catch(noApp),

    openSettings: () => device.openSettings().catch(() => toasts.warn(t('camera.allowByHand'))),

    shareLog: () =>
      shareText(t('log.name'), `${version} ${Platform.OS}\n${session.log.text()}`).catch(noApp),
  };
}
