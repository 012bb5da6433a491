import { findResumeErrors } from '@midrail/rules';
import { useState } from 'react';
import { AppText, Button, Checkbox, Sheet, TextField } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { StopCommentField } from './EvidenceCard.jsx';

export function ResumeSheet({ stop, adviser, onAdviserChange, onResumed, onClose }) {
  const { stopWork } = useServices();
  const [isAdviceConfirmed, setIsAdviceConfirmed] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const currentErrors = findResumeErrors(stop, { isAdviceConfirmed, adviser });
  // Decided once, so that the field does not vanish while the worker corrects it.
  const [needsComment] = useState(Boolean(currentErrors.comment));
  const errors = hasSubmitted ? currentErrors : {};

  function resumeWork() {
    setHasSubmitted(true);
    if (stopWork.resumeWork(stop.id, { isAdviceConfirmed, adviser })) onResumed();
  }

  return (
    <Sheet title="Resume work" onClose={onClose}>
      {needsComment && <StopCommentField stop={stop} error={errors.comment} />}
      <Checkbox
        label="I have been advised that it is safe to resume"
        isChecked={isAdviceConfirmed}
        error={errors.isAdviceConfirmed}
        onChange={setIsAdviceConfirmed}
      />
      <TextField
        label="Who advised you?"
        placeholder="Their full name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={adviser}
        error={errors.adviser}
        onChangeText={onAdviserChange}
      />
      <Button label="Resume check" icon="play" onPress={resumeWork} />
      <AppText size={12} color={COLORS.secondary} isCentered>
        The stop and this name stay on the record.
      </AppText>
    </Sheet>
  );
}
