import { shouldRaiseStop } from './answers.js';

// An answer that stopped work found the control failed, even if it was put right and changed afterwards.
function hasFailed({ question, answer, outcome }) {
  return outcome === 'fail' || answer.changes.some((change) => shouldRaiseStop(question, change.value));
}

/**
 * Sorts the controls asked about in a complete check's `entries` into three disjoint lists of ids.
 * A control is verified only when all of its questions pass, so N/A never verifies one.
 */
export function classifyControls(entries) {
  const collectControlIds = (predicate) =>
    new Set(entries.filter((entry) => entry.control && predicate(entry)).map((entry) => entry.control.id));
  const failedIds = collectControlIds(hasFailed);
  const skippedIds = collectControlIds(
    ({ control, outcome }) => outcome === 'na' && !failedIds.has(control.id),
  );
  const verifiedIds = collectControlIds(
    ({ control }) => !failedIds.has(control.id) && !skippedIds.has(control.id),
  );
  return {
    verifiedControlIds: [...verifiedIds],
    failedControlIds: [...failedIds],
    skippedControlIds: [...skippedIds],
  };
}
