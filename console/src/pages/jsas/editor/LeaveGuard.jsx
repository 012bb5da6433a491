import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router-dom';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog.jsx';
import { useEditor } from './editorContext.js';

/** Saves before the user leaves the editor, and asks them only if that fails. */
export function LeaveGuard() {
  const { store } = useEditor();
  const hasUnsavedChanges = () => !store.getState().isSaved;
  const blocker = useBlocker(hasUnsavedChanges);
  const { mutate: saveDraft, error } = useMutation({ mutationFn: store.saveDraft });

  useBeforeUnload((event) => {
    if (hasUnsavedChanges()) event.preventDefault();
  });

  useEffect(() => {
    if (blocker.state === 'blocked') saveDraft(undefined, { onSuccess: blocker.proceed });
  }, [blocker, saveDraft]);

  if (blocker.state !== 'blocked' || !error) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      description={error.message}
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={blocker.proceed}
      onCancel={blocker.reset}
    />
  );
}
