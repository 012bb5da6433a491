import { randomUUID } from 'node:crypto';
import { listControls } from '@midrail/rules';

const QUESTION_DEFAULTS = {
  stopWorkOnNo: false,
  stopWorkOutOfRange: false,
  min: null,
  max: null,
  unit: null,
};

export function buildChoice(text, { stopsWork = false } = {}) {
  return { type: 'yesNoNa', text, stopWorkOnNo: stopsWork };
}

export function buildReading(text, { stopsWork = false, ...range }) {
  return { type: 'number', text, stopWorkOutOfRange: stopsWork, ...range };
}

export function buildTextQuestion(text) {
  return { type: 'text', text };
}

export function buildControl(description, ...questions) {
  return { description, critical: false, questions };
}

export function buildCriticalControl(description, ...questions) {
  return { description, critical: true, questions };
}

export function buildHazard(description, severity, ...controls) {
  return { description, severity, controls };
}

export function buildStep(instruction, ...hazards) {
  return { instruction, hazards };
}

const assignId = (item) => ({ id: randomUUID(), ...item });

/** Turns an outline, whose controls hold their questions, into a JSA draft with fresh ids. */
export function buildJsaDraft({
  title,
  activity,
  steps: outlineSteps,
  openingQuestions = [],
  closingQuestions = [],
}) {
  const questionsByControlId = new Map();
  function buildDraftControl({ questions, ...fields }) {
    const control = assignId(fields);
    questionsByControlId.set(control.id, questions);
    return control;
  }
  const steps = outlineSteps.map((step) =>
    assignId({
      ...step,
      hazards: step.hazards.map((hazard) =>
        assignId({ ...hazard, controls: hazard.controls.map(buildDraftControl) }),
      ),
    }),
  );
  const controlQuestions = listControls({ steps }).flatMap(({ control }) =>
    questionsByControlId.get(control.id).map((question) => ({ ...question, controlId: control.id })),
  );
  const questions = [...openingQuestions, ...controlQuestions, ...closingQuestions].map((question) =>
    assignId({ ...QUESTION_DEFAULTS, controlId: null, ...question }),
  );
  return { title, activity, steps, questions };
}
