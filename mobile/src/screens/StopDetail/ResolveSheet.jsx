import { findLengthError, isBlank, MISSING_NOTE_MESSAGE } from '@midrail/rules';
import { useState } from 'react';
import { AppText, Button, ErrorNotice, Sheet, TextField } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';

/** Stays mounted while closed, so that closing the sheet by accident keeps the note. */
export function ResolveSheet({ stopId, isOpen, onResolved, onClose }) {
  const { teamReview } = useServices();
  const [note, setNote] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const noteError = isBlank(note) ? MISSING_NOTE_MESSAGE : findLengthError(note);

  const resolution = useAction(async () => {
    setHasSubmitted(true);
    if (noteError) return;
    await teamReview.resolveStop(stopId, note);
    onClose();
    onResolved?.();
  });

  if (!isOpen) return null;
  return (
    <Sheet title="Resolve this stop" onClose={onClose}>
      <TextField
        label="Note"
        placeholder="What was done?"
        multiline
        minHeight={96}
        value={note}
        error={hasSubmitted && noteError}
        onChangeText={setNote}
      />
      <ErrorNotice message={resolution.errorMessage} />
      <Button label="Mark resolved" isBusy={resolution.isRunning} onPress={resolution.run} />
      <AppText size={12} color={COLORS.secondary} isCentered>
        The worker sees this note. It cannot be changed later.
      </AppText>
    </Sheet>
  );
}
