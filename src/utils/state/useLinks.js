import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';
import { usePreference, useServices } from './hooks.js';

const aboutSchema = z.object({ privacyUrl: z.string() });

/** The pages that the app opens in a browser. A business may have no privacy policy. */
export function useLinks() {
  const { t } = useTranslation();
  const { device, session, preferences, toasts } = useServices();
  const [privacyUrl] = usePreference('privacyUrl');
  useEffect(() => {
    session
      .call(aboutSchema, { url: '/about' })
      .then(async (about) => {
        if (about.privacyUrl !== preferences.store.getState().privacyUrl)
          await preferences.choose(about);
      })
      // Without signal, the link stays as it was.
      .catch(() => {});
  }, [session, preferences]);

  /** @param {string} url */
  const open = (url) => Linking.openURL(url).catch(() => toasts.warn(t('noApp')));
  return {
    openOffice: () => open(`${device.serverUrl}/office`),
    openPrivacyPolicy: privacyUrl ? () => open(privacyUrl) : null,
  };
}
