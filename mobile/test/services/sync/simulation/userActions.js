import assert from 'node:assert/strict';
import { findBlockingStop, isBlank } from '@midrail/rules';
import { QUESTION_INDEXES } from '../../../../../dev/testing/testJsa.js';
import { addStopPhoto, getSignedInUserId, setStopComment } from '../phoneActions.js';

// Each action writes to `expected` what the phone has told the user is saved.

function signInRandomUser({ org, random }, phone) {
  const { worker, coworker, supervisor } = org.users;
  return phone.signIn(random.pickItem([worker, worker, coworker, supervisor]));
}

function requireSignIn(action) {
  return async (simulation, phone) => {
    if (!getSignedInUserId(phone)) await signInRandomUser(simulation, phone);
    await action(simulation, phone);
  };
}

/** Resumes a draft or starts one. Resolves to null when the phone has neither a draft nor a JSA. */
async function openDraft({ random }, phone) {
  const { drafts, checkStore, userId } = phone.services;
  const draft = random.pickItem(await drafts.listDrafts());
  if (draft && random.drawBoolean(0.7)) return checkStore.loadDraft(draft.id);
  const jsa = random.pickItem(phone.queryRows('SELECT id FROM jsas WHERE user_id = ?', [userId]));
  return jsa ? checkStore.loadDraft(await drafts.startDraft({ jsaId: jsa.id })) : null;
}

async function saveStop({ expected }, phone, stopId, note) {
  const { checkStore, userId } = phone.services;
  const { photoIds, adviser } = checkStore.getStop(stopId);
  expected.userIdsByStopId.set(stopId, userId);
  if (await checkStore.saveChanges()) expected.stopFacts.push({ stopId, photoIds, adviser, note });
}

async function appendStopNote(simulation, phone, stop) {
  const note = `[note ${simulation.actionIndex}]`;
  setStopComment(phone, stop, `${stop.comment}${note}`);
  await saveStop(simulation, phone, stop.id, note);
}

async function resumeBlockingStops(simulation, phone, check) {
  const stop = findBlockingStop(phone.listStops(), check);
  if (!stop) return;
  if (!stop.questionId && isBlank(stop.comment)) await appendStopNote(simulation, phone, stop);
  phone.resumeWork(stop);
  await saveStop(simulation, phone, stop.id);
  await resumeBlockingStops(simulation, phone, check);
}

export const submitCheck = requireSignIn(async (simulation, phone) => {
  const { random, expected } = simulation;
  const { checkStore, runner, photoEvidence, submission, userId } = phone.services;
  const draft = await openDraft(simulation, phone);
  if (!draft) return;
  const checkId = draft.check.id;
  for (let photoCount = random.drawInteger(0, 2); photoCount > 0; photoCount -= 1) {
    await photoEvidence.addPhotos({ checkId, questionId: random.pickItem(draft.jsa.questions).id }, 'camera');
  }
  await resumeBlockingStops(simulation, phone, draft.check);
  phone.answerRemaining(checkId);
  const listAnswers = () => draft.jsa.questions.map(({ id }) => checkStore.getDraft(checkId).answers[id]);
  for (const { questionId, stopId } of listAnswers().filter((answer) => answer.value === 'no')) {
    runner.setAnswerComment(checkId, questionId, `${checkStore.getStop(stopId).comment}[fixed]`);
  }

  const check = { userId, phone, answers: listAnswers(), isSubmitted: false };
  expected.checksById.set(checkId, check);
  check.isSubmitted = await submission.submitDraft(checkId);
  assert.ok(check.isSubmitted, `Complete draft ${checkId} was refused`);
});

export const raiseStop = requireSignIn(async (simulation, phone) => {
  const draft = await openDraft(simulation, phone);
  if (!draft) return;
  await resumeBlockingStops(simulation, phone, draft.check);
  const questionName = simulation.random.pickItem(['briefing', 'stopControl', null]);
  const { runner } = phone.services;
  if (questionName)
    runner.setAnswerValue(draft.check.id, draft.jsa.questions[QUESTION_INDEXES[questionName]].id, 'no');
  else runner.raiseStop(draft.check.id, null);
  const stop = findBlockingStop(phone.listStops(), draft.check);
  if (stop) await saveStop(simulation, phone, stop.id);
});

export const addStopEvidence = requireSignIn(async (simulation, phone) => {
  const stopId = simulation.random.pickItem(phone.listStops())?.id;
  if (!stopId) return;
  await phone.services.stopWork.openStop(stopId);
  const stop = phone.services.checkStore.getStop(stopId);
  if (simulation.random.drawBoolean()) {
    await appendStopNote(simulation, phone, stop);
  } else {
    await addStopPhoto(phone, stop);
    await saveStop(simulation, phone, stopId);
  }
});

export const deleteDraft = requireSignIn(async ({ random, expected }, phone) => {
  const draft = random.pickItem(await phone.services.drafts.listDrafts());
  if (!draft) return;
  assert.ok(!expected.checksById.get(draft.id)?.isSubmitted, `Submitted check ${draft.id} is still a draft`);
  expected.checksById.delete(draft.id);
  await phone.services.drafts.deleteDraft(draft.id);
});

export async function switchUser(simulation, phone) {
  if (getSignedInUserId(phone)) await phone.app.signOut();
  await signInRandomUser(simulation, phone);
}
