import { useState } from 'react';
import { Button } from './Button.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/**
 * A button that takes something away, once its question is answered.
 * @param {Omit<Parameters<typeof ConfirmSheet>[0], 'onClose'> & { label: string, main?: boolean }} props
 */
export function RemoveButton({ label, main, ...question }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        main={main}
        compact={!main}
        tone={main ? 'danger' : 'plain'}
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && <ConfirmSheet destructive {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
