// The safe defaults of JSA authoring. A control here is an outline's control, which holds its questions.
import { isBlank } from './text.js';

export const BRIEFING_QUESTION_TEXT = 'Has everyone on the crew read and understood every step?';

/** Returns the stop flags of a `type` question, of which only one can apply. */
export function getStopFlags(type, stopsWork) {
  return {
    stopWorkOnNo: stopsWork && type === 'yesNoNa',
    stopWorkOutOfRange: stopsWork && type === 'number',
  };
}

export function createQuestion(id, { text = '', stopsWork = false } = {}) {
  const type = 'yesNoNa';
  return {
    id,
    controlId: null,
    text,
    type,
    ...getStopFlags(type, stopsWork),
    min: null,
    max: null,
    unit: null,
  };
}

export function createStarterDraft({ title, activity }, createId) {
  const questions = [createQuestion(createId(), { text: BRIEFING_QUESTION_TEXT, stopsWork: true })];
  return { title, activity, steps: [], questions };
}

function draftQuestionText(description) {
  return isBlank(description)
    ? ''
    : `Is this control in place: ${description.trim().replace(/[.;,!?]$/, '')}?`;
}

export function createControlQuestion(id, control) {
  const text = control.questions.length === 0 ? draftQuestionText(control.description) : '';
  return createQuestion(id, { text, stopsWork: control.critical });
}

/** Marking a control critical makes its questions stop work, and drafts one if none of them can fail. */
export function setControlCritical(control, critical, createId) {
  if (!critical) return { ...control, critical };
  const questions = control.questions.map((question) => ({
    ...question,
    ...getStopFlags(question.type, true),
  }));
  if (questions.every((question) => question.type === 'text')) {
    questions.unshift(createControlQuestion(createId(), { ...control, critical, questions: [] }));
  }
  return { ...control, critical, questions };
}

/** A drafted question follows its control's description until the author rewords it. */
export function setControlDescription(control, description) {
  const [firstQuestion, ...otherQuestions] = control.questions;
  if (firstQuestion?.type !== 'yesNoNa' || firstQuestion.text !== draftQuestionText(control.description)) {
    return { ...control, description };
  }
  const questions = [{ ...firstQuestion, text: draftQuestionText(description) }, ...otherQuestions];
  return { ...control, description, questions };
}

/** Carries stop-work over to the new `type`, and turns it on for a critical control. */
export function setQuestionType(question, type, { isControlCritical }) {
  const stopsWork = isControlCritical || question.stopWorkOnNo || question.stopWorkOutOfRange;
  return { ...question, type, ...getStopFlags(type, stopsWork), min: null, max: null, unit: null };
}
