import { listControls } from './jsaIndex.js';
import { LIMITS } from './limits.js';
import { hasRange } from './readings.js';
import { formatCount, isBlank } from './text.js';

/** Returns a one-element problem list when `condition` holds, for spreading into a larger list. */
function reportIf(condition, path, message) {
  return condition ? [{ path, message }] : [];
}

function canFail(question) {
  return question.type === 'yesNoNa' || (question.type === 'number' && hasRange(question));
}

function findControlProblems(control, path, verifiedControlIds) {
  return [
    ...reportIf(isBlank(control.description), [...path, 'description'], 'Describe this control.'),
    ...reportIf(
      control.critical && !verifiedControlIds.has(control.id),
      path,
      'A critical control needs a question that can fail: Yes/No, or a reading with a limit.',
    ),
  ];
}

function findStepProblems(step, path, verifiedControlIds) {
  return [
    ...reportIf(isBlank(step.instruction), [...path, 'instruction'], 'Say what to do in this step.'),
    ...step.hazards.flatMap((hazard, hazardIndex) => {
      const hazardPath = [...path, 'hazards', hazardIndex];
      return [
        ...reportIf(isBlank(hazard.description), [...hazardPath, 'description'], 'Describe this hazard.'),
        ...hazard.controls.flatMap((control, controlIndex) =>
          findControlProblems(control, [...hazardPath, 'controls', controlIndex], verifiedControlIds),
        ),
      ];
    }),
  ];
}

function findQuestionProblems(question, path, controlIds) {
  const { type, min, max, controlId } = question;
  return [
    ...reportIf(isBlank(question.text), [...path, 'text'], 'Write this question.'),
    ...reportIf(
      controlId && !controlIds.has(controlId),
      [...path, 'controlId'],
      'This question verifies a control that was removed.',
    ),
    ...reportIf(
      min !== null && max !== null && min > max,
      [...path, 'min'],
      'The minimum is above the maximum.',
    ),
    ...reportIf(
      question.stopWorkOnNo && type !== 'yesNoNa',
      [...path, 'stopWorkOnNo'],
      'Only a Yes/No question can stop work on "No".',
    ),
    ...reportIf(
      question.stopWorkOutOfRange && !(type === 'number' && hasRange(question)),
      [...path, 'stopWorkOutOfRange'],
      'A reading needs a minimum or a maximum before it can stop work.',
    ),
  ];
}

function findCountProblems(count, maxCount, noun, path) {
  return reportIf(count > maxCount, path, `A JSA can have up to ${formatCount(maxCount, noun)}.`);
}

/** Lists a `{ path, message }` for each size limit that `jsa` exceeds. */
export function findSizeProblems(jsa) {
  const hazardCount = jsa.steps.flatMap((step) => step.hazards).length;
  return [
    ...findCountProblems(jsa.steps.length, LIMITS.stepsPerJsa, 'step', ['steps']),
    ...findCountProblems(hazardCount, LIMITS.controlsPerJsa, 'hazard', ['steps']),
    ...findCountProblems(listControls(jsa).length, LIMITS.controlsPerJsa, 'control', ['steps']),
    ...findCountProblems(jsa.questions.length, LIMITS.questionsPerJsa, 'question', ['questions']),
  ];
}

/** Lists every `{ path, message }` that prevents publishing `jsa`. */
export function findJsaProblems(jsa) {
  const controlIds = new Set(listControls(jsa).map(({ control }) => control.id));
  const verifiedControlIds = new Set(jsa.questions.filter(canFail).map((question) => question.controlId));
  return [
    ...reportIf(isBlank(jsa.title), ['title'], 'Give this JSA a title.'),
    ...reportIf(isBlank(jsa.activity), ['activity'], 'Name the activity.'),
    ...reportIf(jsa.steps.length === 0, ['steps'], 'Add at least one step.'),
    ...reportIf(jsa.questions.length === 0, ['questions'], 'Add at least one question.'),
    ...findSizeProblems(jsa),
    ...jsa.steps.flatMap((step, index) => findStepProblems(step, ['steps', index], verifiedControlIds)),
    ...jsa.questions.flatMap((question, index) =>
      findQuestionProblems(question, ['questions', index], controlIds),
    ),
  ];
}
