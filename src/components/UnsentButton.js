import { Button } from './Button.js';

/** @param {{ count: number, failed: number, onPress: () => void }} props */
export function UnsentButton({ count, failed, onPress }) {
  return (
    <Button
      main
      label={`${count} unsent${failed > 0 ? `, ${failed} failed` : ''}`}
      icon={failed > 0 ? 'warning' : 'upload'}
      tone={failed > 0 ? 'danger' : 'caution'}
      onPress={onPress}
    />
  );
}
