import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { useLargeText } from './theme.js';

/** @param {{ count: number, failed: number, onPress: () => void }} props */
export function UnsentButton({ count, failed, onPress }) {
  const { t } = useTranslation();
  const unsent = t('today.unsent', { count });
  return (
    <Button
      main
      compact={useLargeText()}
      label={failed > 0 ? `${unsent}, ${t('upload.failedCount', { count: failed })}` : unsent}
      icon={failed > 0 ? 'warning' : 'upload'}
      tone={failed > 0 ? 'danger' : 'caution'}
      onPress={onPress}
    />
  );
}
