import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@midrail/rules';

const CHECK_DURATION_MS = MINUTE_MS;

export function getPassingValue({ type, text, min, max }) {
  if (type === 'yesNoNa') return 'yes';
  if (type === 'text') return text.startsWith('Who') ? 'Jo Bennett' : 'CR-2291';
  if (min !== null && max !== null) return String((min + max) / 2);
  return String(min ?? Math.floor((max ?? 0) / 4));
}

function buildRecordOrigin(jsa) {
  return { id: randomUUID(), siteId: jsa.siteId, jsaId: jsa.id, jsaVersion: jsa.version };
}

/** Builds a POST /checks body in which everything passes, but for `answerOverrides` by question index. */
export function buildCheck(
  jsa,
  { submittedAt = new Date().toISOString(), answerOverrides = {}, ...overrides } = {},
) {
  return {
    ...buildRecordOrigin(jsa),
    startedAt: new Date(Date.parse(submittedAt) - CHECK_DURATION_MS).toISOString(),
    submittedAt,
    lat: -32.9283,
    lng: 151.7817,
    answers: jsa.questions.map((question, index) => ({
      id: randomUUID(),
      questionId: question.id,
      value: getPassingValue(question),
      comment: '',
      photoIds: [],
      answeredAt: submittedAt,
      ...answerOverrides[index],
    })),
    ...overrides,
  };
}

/** Builds a POST /stop-events body for "no" on the question at `questionIndex`. */
export function buildStop(jsa, { questionIndex = 0, ...overrides } = {}) {
  return {
    ...buildRecordOrigin(jsa),
    checkId: randomUUID(),
    questionId: jsa.questions[questionIndex].id,
    value: 'no',
    raisedAt: new Date().toISOString(),
    ...overrides,
  };
}
