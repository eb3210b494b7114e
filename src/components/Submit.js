import { Button } from './Button.js';
import { Notice } from './Notice.js';

/**
 * A form's main action, under the reason why it last failed.
 * @param {{ label: string, busy: boolean, failure: string | null, onPress: () => unknown }} props
 */
export function Submit({ label, busy, failure, onPress }) {
  return (
    <>
      {!!failure && (
        <Notice compact tone="danger">
          {failure}
        </Notice>
      )}
      <Button main tone="next" label={label} disabled={busy} onPress={onPress} />
    </>
  );
}
