import { useState } from 'react';

/**
 * Returns a React key that changes on leaving a question on which `markUsed` was called. Used fields must
 * remount to drop their focus and errors. Untouched ones are kept, because remounting slows Next.
 */
export function useResetKey(questionId) {
  const [resetKey, setResetKey] = useState(0);
  const [usedQuestionId, setUsedQuestionId] = useState(null);
  if (usedQuestionId && usedQuestionId !== questionId) {
    setResetKey(resetKey + 1);
    setUsedQuestionId(null);
  }
  return { resetKey, markUsed: () => setUsedQuestionId(questionId) };
}
