import { useMutation } from '@tanstack/react-query';
import { Button } from './Button.jsx';
import { Dialog, DialogActions } from './Dialog.jsx';
import { ErrorNotice } from './Notice.jsx';

/** Calls `onClose` once `onConfirm` has succeeded, and shows the error if it fails. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  onConfirm,
  onClose,
  onCancel = onClose,
  ...dialogProps
}) {
  const confirmation = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose?.() });
  return (
    <Dialog onClose={onCancel} {...dialogProps}>
      <ErrorNotice error={confirmation.error} />
      <DialogActions>
        <Button onClick={onCancel}>{cancelLabel}</Button>
        <Button variant={variant} isBusy={confirmation.isPending} onClick={() => confirmation.mutate()}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
