import { randomUUID } from 'node:crypto';
import { checkSchema, stopEventSchema } from '@midrail/rules/src/schemas/records.js';
import { submitCheck } from '@midrail/server/src/services/checkSubmission.js';
import { storePhoto } from '@midrail/server/src/services/photos.js';
import { reviewStop } from '@midrail/server/src/services/stopReview.js';
import { submitStop } from '@midrail/server/src/services/stopSubmission.js';
import { drawPhoto } from './drawPhoto.js';
import { FINDINGS } from './findings.js';
import { buildCheck, buildStop } from './recordBuilder.js';

const HISTORY_DAYS = 30;

const ROUTINE_JOBS = [
  ['worker', 'tankEntry'],
  ['driver', 'forklift'],
  ['contractor', 'height'],
  ['fitter', 'conveyor'],
  ['worker', 'hotWork'],
  ['contractor', 'conveyor'],
  ['supervisor', 'tankEntry'],
  ['worker', 'conveyor'],
  ['fitter', 'software'],
  ['supervisor2', 'hotWork'],
  ['worker', 'forklift'],
];

/** Returns `context` with its clock fixed at the luxon `dateTime`. */
export function fixClock(context, dateTime) {
  return { ...context, clock: { now: () => dateTime.toJSDate() } };
}

export function seedCheck(context, { user, jsa, dateTime, ...overrides }) {
  const assetId = jsa.assetIds[dateTime.day % jsa.assetIds.length];
  const check = buildCheck(jsa, { submittedAt: dateTime.toUTC().toISO(), assetId, ...overrides });
  return submitCheck(fixClock(context, dateTime), user, checkSchema.parse(check));
}

async function seedFinding(context, { users, jsas }, finding, dateTime) {
  const user = users[finding.user];
  const jsa = jsas[finding.jsa];
  const [assetId] = jsa.assetIds;
  const checkId = randomUUID();
  const questionIndex = jsa.questions.findIndex(({ text }) => text.startsWith(finding.question));
  const evidence = {
    value: finding.value,
    comment: finding.comment,
    photoIds: finding.hasPhoto ? [randomUUID()] : [],
  };
  const raisedAt = dateTime.toISO();
  const resumedAt = dateTime.plus({ minutes: 45 });

  for (const id of evidence.photoIds) {
    await storePhoto(fixClock(context, dateTime), user, {
      id,
      checkId,
      takenAt: raisedAt,
      content: drawPhoto(),
    });
  }
  if (finding.stop) {
    const { adviser, note } = finding.stop;
    const resumption = adviser && { adviser, resumedAt: resumedAt.toISO() };
    const stop = buildStop(jsa, { questionIndex, checkId, assetId, raisedAt, ...evidence });
    await submitStop(fixClock(context, dateTime), user, stopEventSchema.parse(stop));
    if (!resumption) return;
    const supervisor = Object.values(users).find(({ displayName }) => displayName === adviser);
    const seenAt = dateTime.plus({ minutes: 2 + (finding.daysAgo % 7) });
    await reviewStop(fixClock(context, seenAt), supervisor, stop.id, { seen: true });
    if (note) {
      const resolution = { status: 'resolved', supervisorNote: note };
      await reviewStop(fixClock(context, resumedAt.plus({ minutes: 20 })), supervisor, stop.id, resolution);
    }
    await submitStop(fixClock(context, resumedAt), user, stopEventSchema.parse({ ...stop, ...resumption }));
  }
  await seedCheck(context, {
    user,
    jsa,
    assetId,
    id: checkId,
    dateTime: resumedAt.plus({ minutes: 5 }),
    answerOverrides: { [questionIndex]: { ...evidence, answeredAt: raisedAt } },
  });
}

/** Submits a month of checks and stops through the real services, each at its own past time. */
export async function seedHistory(context, catalogue, today) {
  let jobCount = 0;
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo -= 1) {
    const day = today.minus({ days: daysAgo });
    for (const hour of day.weekday > 5 ? [8] : [7, 9, 13]) {
      const [user, jsa] = ROUTINE_JOBS[jobCount % ROUTINE_JOBS.length];
      const dateTime = day.set({ hour, minute: (jobCount * 17) % 60 });
      await seedCheck(context, { user: catalogue.users[user], jsa: catalogue.jsas[jsa], dateTime });
      jobCount += 1;
    }
    const finding = FINDINGS.find((candidate) => candidate.daysAgo === daysAgo);
    if (finding) await seedFinding(context, catalogue, finding, day.set({ hour: 14, minute: daysAgo + 10 }));
  }
}
