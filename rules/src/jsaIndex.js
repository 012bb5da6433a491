/** Lists every control of `jsa` as `{ step, stepNumber, hazard, control }`, in document order. */
export function listControls(jsa) {
  return jsa.steps.flatMap((step, stepIndex) =>
    step.hazards.flatMap((hazard) =>
      hazard.controls.map((control) => ({ step, stepNumber: stepIndex + 1, hazard, control })),
    ),
  );
}

const NO_CONTROL = { step: null, stepNumber: null, hazard: null, control: null };

/** Lists every question of `jsa` as `{ question, index, step, stepNumber, hazard, control }`. */
export function listQuestionEntries(jsa) {
  const controlsById = new Map(listControls(jsa).map((entry) => [entry.control.id, entry]));
  return jsa.questions.map((question, index) => {
    const { step, stepNumber, hazard, control } = controlsById.get(question.controlId) ?? NO_CONTROL;
    return { question, index, step, stepNumber, hazard, control };
  });
}

/** Groups question entries into `{ title, entries }` by step, with control-less questions first. */
export function groupEntriesByStep(entries) {
  const groupsByStepNumber = new Map();
  for (const entry of entries) {
    const stepNumber = entry.stepNumber ?? 0;
    if (!groupsByStepNumber.has(stepNumber)) {
      const title = entry.step ? `Step ${stepNumber} · ${entry.step.instruction}` : 'General';
      groupsByStepNumber.set(stepNumber, { stepNumber, title, entries: [] });
    }
    groupsByStepNumber.get(stepNumber).entries.push(entry);
  }
  return [...groupsByStepNumber.values()].sort((left, right) => left.stepNumber - right.stepNumber);
}
