import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startOfflineDraft } from './offlineDraft.js';

const SEED = 20270108;
const RUN_COUNT = 200;

// The oracle is written from the product rules and shares no code with rules/.
const READINGS = {
  20.9: 20.9,
  '20,9': 20.9,
  19.5: 19.5,
  '23,9': 23.9,
  2: 2,
  40: 40,
  '-11': -11,
  '1,000': NaN,
  '': NaN,
};
const VALUES_BY_TYPE = { yesNoNa: ['yes', 'no', 'na'], number: Object.keys(READINGS), text: ['Jo', '  '] };

const isOutOfRange = ({ type, min, max }, value) =>
  type === 'number' && (READINGS[value] < min || READINGS[value] > max);
const isControlRefused = (question, value) => value === 'no' && question.controlId !== null;

function assertCheckObeysRules({ jsa, check, answers, hasStop }) {
  assert.equal(answers.length, jsa.questions.length);
  let hasFailure = false;
  for (const question of jsa.questions) {
    const { value, comment, photoIds } = answers.find((answer) => answer.questionId === question.id);
    assert.ok(value.trim() && !Number.isNaN(READINGS[value]), `unusable value "${value}"`);
    if (value === 'na') assert.ok(comment.trim(), 'N/A without a comment');
    if (isControlRefused(question, value))
      assert.ok(comment.trim() || photoIds.length > 0, 'No without evidence');
    hasFailure ||= isControlRefused(question, value) || isOutOfRange(question, value);
  }
  const answersResult = hasFailure ? 'fail' : 'pass';
  assert.equal(check.result, hasStop ? 'stopped' : answersResult);
}

/** Drives the real services, and predicts in `expectedStops` every stop that must exist. */
function createCommands({ phone, jsa, checkId: firstCheckId }, expectedStops) {
  let checkId = firstCheckId;
  const values = new Map();
  const unjudgedQuestions = new Set();
  const isBlocked = () => expectedStops.some((stop) => !stop.hasAdviser);
  const expectStop = () => expectedStops.push({ checkId, hasAdviser: false });

  function judgeReadings() {
    for (const question of unjudgedQuestions) {
      if (question.stopWorkOutOfRange && isOutOfRange(question, values.get(question))) expectStop();
    }
    unjudgedQuestions.clear();
  }

  function setValue(question, value) {
    phone.services.runner.setAnswerValue(checkId, question.id, value);
    if (isBlocked() || values.get(question) === value) return;
    values.set(question, value);
    if (question.type === 'number') unjudgedQuestions.add(question);
    if (question.stopWorkOnNo && value === 'no') expectStop();
  }

  async function switchToDraft(newCheckId = phone.services.drafts.startDraft({ jsaId: jsa.id })) {
    checkId = await newCheckId;
    values.clear();
  }

  return {
    answerQuestion: (question, pick) => setValue(question, pick(VALUES_BY_TYPE[question.type])),
    answerRest() {
      for (const question of jsa.questions.filter((candidate) => !values.has(candidate))) {
        setValue(question, question.type === 'number' ? '20,9' : VALUES_BY_TYPE[question.type][0]);
      }
    },
    commentOnQuestion: (question, pick) =>
      phone.services.runner.setAnswerComment(checkId, question.id, pick(['Split', ' '])),
    commentAll: () =>
      jsa.questions.forEach(({ id }) => phone.services.runner.setAnswerComment(checkId, id, 'Seen')),
    addPhoto: ({ id }) => phone.services.photoEvidence.addPhotos({ checkId, questionId: id }, 'camera'),
    removePhoto({ id }) {
      const photoId = phone.services.checkStore.getDraft(checkId).answers[id]?.photoIds[0];
      return phone.services.photoEvidence.removePhoto({ checkId, questionId: id }, photoId);
    },
    jumpToQuestion(question) {
      judgeReadings();
      phone.services.runner.goToQuestion(checkId, jsa.questions.indexOf(question));
    },
    raiseStop() {
      judgeReadings();
      if (!isBlocked()) expectStop();
      phone.services.runner.raiseStop(checkId, null);
    },
    async resumeWork() {
      for (const stop of phone.listStops()) {
        if (!stop.questionId) phone.services.stopWork.setStopComment(stop.id, 'Loose rock');
        await phone.resumeWork(stop);
      }
      for (const stop of expectedStops) stop.hasAdviser = true;
    },
    async relaunchApp() {
      await phone.services.checkStore.saveChanges();
      await phone.relaunchApp();
      await phone.services.checkStore.loadDraft(checkId);
    },
    restartDraft() {
      judgeReadings();
      return switchToDraft(phone.services.drafts.restartDraft(checkId));
    },
    async deleteDraft() {
      judgeReadings();
      await phone.services.drafts.deleteDraft(checkId);
      await switchToDraft();
    },
    async submitDraft() {
      judgeReadings();
      if (!(await phone.services.submission.submitDraft(checkId))) return;
      assert.equal(isBlocked(), false, 'submitted past a stop that has no adviser');
      await switchToDraft();
    },
  };
}

const COMMAND_WEIGHTS = {
  answerQuestion: 8,
  answerRest: 5,
  commentOnQuestion: 2,
  commentAll: 2,
  addPhoto: 2,
  removePhoto: 2,
  jumpToQuestion: 3,
  raiseStop: 1,
  resumeWork: 5,
  relaunchApp: 1,
  restartDraft: 1,
  deleteDraft: 1,
  submitDraft: 6,
};

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  questionIndex: fc.nat(7),
  optionIndex: fc.nat(1000),
});

/** Runs `steps` on a new phone, asserts the invariants, and returns the results of the submitted checks. */
async function runSteps(steps) {
  const draft = await startOfflineDraft();
  const { phone, jsa } = draft;
  const expectedStops = [];
  const commands = createCommands(draft, expectedStops);
  for (const { commandName, questionIndex, optionIndex } of steps) {
    await commands[commandName](
      jsa.questions[questionIndex],
      (options) => options[optionIndex % options.length],
    );
  }
  await commands.relaunchApp();

  const stops = phone.listStops();
  assert.deepEqual(
    stops.map((stop) => stop.checkId).sort(),
    expectedStops.map((stop) => stop.checkId).sort(),
  );
  const queuedIds = phone.queryRows('SELECT ref_id FROM sync_items').map((row) => row.ref_id);
  for (const { id, photoIds } of stops) {
    assert.ok(
      [id, ...photoIds].every((refId) => queuedIds.includes(refId)),
      'a stop or its photo is not queued',
    );
  }
  const results = phone.queryRows('SELECT document, answers FROM checks').map((row) => {
    const check = JSON.parse(row.document);
    const hasStop = expectedStops.some((stop) => stop.checkId === check.id);
    assertCheckObeysRules({ jsa, check, answers: JSON.parse(row.answers), hasStop });
    return check.result;
  });
  phone.close();
  return results;
}

test('no sequence of actions loses a stop or submits a check that breaks the rules', async () => {
  const seenResults = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      (await runSteps(steps)).forEach((result) => seenResults.add(result));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  assert.deepEqual([...seenResults].sort(), ['fail', 'pass', 'stopped']);
});
