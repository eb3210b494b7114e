import { FormProvider } from 'react-hook-form';
import { PreviewDialog } from '../actions/PreviewDialog.js';

/**
 * A checked form above the preview of what it will do. A `long` preview lies beside the form where
 * there is room.
 * @param {{ checked: import('./useCheckedForm.js').CheckedForm, long?: boolean } &
 *   Omit<import('../actions/PreviewDialog.js').PreviewDialogProps, 'body'>} props
 */
export function ChangeDialog({
  checked: { form, body, problem, isDirty },
  long = false,
  children,
  ...dialog
}) {
  return (
    <FormProvider {...form}>
      <PreviewDialog
        body={body}
        missing={problem}
        wide={long}
        dirty={isDirty}
        onIncomplete={form.handleSubmit(() => {})}
        {...dialog}
      >
        <div className={long ? 'stack beside-preview' : 'stack'}>{children}</div>
      </PreviewDialog>
    </FormProvider>
  );
}
