import { flushSync } from 'react-dom';
import { v4 as createId } from 'uuid';
import { getFieldId } from './draftProblems.js';

// An item kind names the field that holds its text, and creates an item from a line of text.
export const STEP = {
  noun: 'step',
  textField: 'instruction',
  createItem: (instruction) => ({ id: createId(), instruction, hazards: [] }),
};
export const HAZARD = {
  noun: 'hazard',
  textField: 'description',
  createItem: (description) => ({ id: createId(), description, severity: 'medium', controls: [] }),
};
export const CONTROL = {
  noun: 'control',
  textField: 'description',
  createItem: (description) => ({ id: createId(), description, critical: false, questions: [] }),
};
export const QUESTION = { noun: 'question', textField: 'text' };

/** Runs `applyEdit`, renders the result at once and focuses the text of `item`. Returns the edit's result. */
export function editAndFocus(applyEdit, kind, item) {
  const result = flushSync(applyEdit);
  document.getElementById(getFieldId(item, kind.textField))?.focus();
  return result;
}
