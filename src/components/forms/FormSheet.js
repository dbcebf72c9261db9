import { Button } from '../Button';
import { Notice } from '../Notice';
import { useSheetResult } from '../overlays/OverlayProvider';
import { Sheet } from '../overlays/Sheet';
import { Form, useFormSubmit } from './Form';

/**
 * An overlay with a short form. It closes with the result of `onSubmit(values)`; if that rejects,
 * it stays open with the input and the error.
 */
export function FormSheet({ form, title, submitLabel, destructive, onSubmit, onClose, children }) {
  const { sheetProps, closeWith } = useSheetResult(onClose);
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form);
  return (
    <Sheet
      {...sheetProps}
      title={title}
      hasInput={form.formState.isDirty}
      header={errorMessage && <Notice tone="error" message={errorMessage} />}
      footer={
        <Button
          grow
          testID="submit-button"
          label={submitLabel}
          variant={destructive ? 'dangerFilled' : 'primary'}
          loading={isSubmitting}
          onPress={() => submit(async values => closeWith(await onSubmit(values)))}
        />
      }
    >
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
