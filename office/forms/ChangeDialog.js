import { FormProvider } from 'react-hook-form';
import { PreviewDialog } from '../actions/PreviewDialog.js';

/**
 * A checked form above the preview of what it will do.
 * @param {{ checked: import('./useCheckedForm.js').CheckedForm } &
 *   Omit<import('../actions/PreviewDialog.js').PreviewDialogProps, 'body'>} props
 */
export function ChangeDialog({ checked: { form, body, problem, isDirty }, children, ...dialog }) {
  return (
    <FormProvider {...form}>
      <PreviewDialog
        body={body}
        missing={problem}
        dirty={isDirty}
        onIncomplete={form.handleSubmit(() => {})}
        {...dialog}
      >
        <div className="stack change-form">{children}</div>
      </PreviewDialog>
    </FormProvider>
  );
}
