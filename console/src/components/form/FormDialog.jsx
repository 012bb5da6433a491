import { useState } from 'react';
import { useChange } from '../../hooks/useApi.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { Button } from '../ui/Button.jsx';
import { ConfirmDialog } from '../ui/ConfirmDialog.jsx';
import { Dialog, DialogActions } from '../ui/Dialog.jsx';
import { Form, SubmitButton } from './Form.jsx';

/** Saves with `onSave(values)`, then passes the reply to `onSaved`, which by default closes the dialog. */
export function FormDialog({
  schema,
  defaultValues,
  submitLabel = 'Save',
  onSave,
  onClose,
  onSaved = onClose,
  children,
  ...dialogProps
}) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const change = useChange(onSave);
  const onSubmit = async (values) => onSaved(await change.mutateAsync(values));
  const schemaForm = useSchemaForm({ schema, defaultValues, onSubmit });
  const requestClose = schemaForm.form.formState.isDirty ? () => setIsConfirmingClose(true) : onClose;

  const actions = (
    <DialogActions>
      <Button onClick={requestClose}>Cancel</Button>
      <SubmitButton>{submitLabel}</SubmitButton>
    </DialogActions>
  );
  return (
    <Dialog onClose={requestClose} {...dialogProps}>
      <Form {...schemaForm} actions={actions}>
        {children}
      </Form>
      {isConfirmingClose && (
        <ConfirmDialog
          title="Discard what you entered?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </Dialog>
  );
}
