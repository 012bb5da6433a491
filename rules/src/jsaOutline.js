/*
 * An outline is a JSA draft as its author sees it: each control holds its own questions, and the others are
 * `openingQuestions` or `closingQuestions`. Questions are asked in the outline's order.
 */
import { listControls } from './jsaIndex.js';

function mapControls(steps, mapControl) {
  return steps.map((step) => ({
    ...step,
    hazards: step.hazards.map((hazard) => ({ ...hazard, controls: hazard.controls.map(mapControl) })),
  }));
}

export function convertToOutline({ title, activity, steps, questions }) {
  const controlIds = new Set(listControls({ steps }).map(({ control }) => control.id));
  const hasControl = (question) => controlIds.has(question.controlId);
  const openingCount = questions.some(hasControl) ? questions.findIndex(hasControl) : questions.length;
  return {
    title,
    activity,
    openingQuestions: questions.slice(0, openingCount),
    steps: mapControls(steps, (control) => ({
      ...control,
      questions: questions.filter((question) => question.controlId === control.id),
    })),
    closingQuestions: questions.slice(openingCount).filter((question) => !hasControl(question)),
  };
}

export function convertToDraft({ title, activity, openingQuestions, steps, closingQuestions }) {
  const linkQuestions = (questions, controlId) => questions.map((question) => ({ ...question, controlId }));
  return {
    title,
    activity,
    steps: mapControls(steps, ({ questions, ...control }) => control),
    questions: [
      ...linkQuestions(openingQuestions, null),
      ...listControls({ steps }).flatMap(({ control }) => linkQuestions(control.questions, control.id)),
      ...linkQuestions(closingQuestions, null),
    ],
  };
}

/** Copies `draft` with ids from `createId`, so that the copy's controls have a history of their own. */
export function cloneDraft(draft, createId) {
  const newIds = new Map();
  return JSON.parse(JSON.stringify(draft), (key, value) => {
    if ((key !== 'id' && key !== 'controlId') || value === null) return value;
    if (!newIds.has(value)) newIds.set(value, createId());
    return newIds.get(value);
  });
}
