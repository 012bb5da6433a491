import { findLengthError, getEvidenceRequirement, isBlank, isCriticalQuestion } from '@midrail/rules';
import { Chip, ChipRow, Notice, TextField } from '../../components/common/index.js';
import { PhotoField } from '../../components/photos/PhotoField.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useResetKey } from './useResetKey.js';

const QUICK_REASONS = ['Not part of this job', 'Not fitted here', 'Not in use today'];
const PLACEHOLDERS = { reason: 'Why does this not apply?', evidence: 'What did you find?' };
const NO_PHOTO_IDS = [];

/** The comment and photos of an answer. `problem` is what currently blocks the answer, or null. */
export function EvidenceFields({ commentRef, checkId, entry, answer, problem }) {
  const { runner } = useServices();
  const questionId = entry.question.id;
  const { resetKey, markUsed } = useResetKey(questionId);
  const comment = answer?.comment ?? '';
  const requirement = getEvidenceRequirement(entry.question, answer?.value);
  const isEvidenceMissing = problem?.field === 'comment' && isBlank(comment);
  // Skipping a critical control takes the worker's own words.
  const hasQuickReasons = requirement === 'reason' && isEvidenceMissing && !isCriticalQuestion(entry);
  const setComment = (text) => runner.setAnswerComment(checkId, questionId, text);

  return (
    <>
      {isEvidenceMissing && <Notice role="alert" message={problem.message} />}
      {hasQuickReasons && (
        <ChipRow>
          {QUICK_REASONS.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => setComment(reason)} />
          ))}
        </ChipRow>
      )}
      <TextField
        key={`comment:${resetKey}`}
        ref={commentRef}
        label="Comment"
        isLabelHidden
        multiline
        placeholder={PLACEHOLDERS[requirement] ?? 'Comment (optional)'}
        minHeight={requirement ? 84 : undefined}
        isHighlighted={isEvidenceMissing}
        error={findLengthError(comment)}
        value={comment}
        onFocus={markUsed}
        onChangeText={setComment}
      />
      <PhotoField
        key={`photos:${resetKey}`}
        onOpen={markUsed}
        target={{ checkId, questionId }}
        photoIds={answer?.photoIds ?? NO_PHOTO_IDS}
      />
    </>
  );
}
