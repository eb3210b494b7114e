import { useTranslation } from 'react-i18next';
import { problemText } from '../utils/words/problems.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/**
 * @param {object} props
 * @param {boolean} props.available
 * @param {boolean} props.busy
 * @param {Parameters<typeof problemText>[1] | null} props.problem
 * @param {() => unknown} props.onPress
 */
export function BusinessSignIn({ available, busy, problem, onPress }) {
  const { t } = useTranslation();
  return (
    <>
      {problem && <Notice tone="danger">{problemText(t, problem)}</Notice>}
      {available && (
        <Button label={t('install.businessAccount')} disabled={busy} onPress={onPress} />
      )}
    </>
  );
}
