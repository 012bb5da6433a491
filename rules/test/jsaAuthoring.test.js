import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildJsaDraft } from '../../dev/sample/jsaBuilder.js';
import { TEST_OUTLINE } from '../../dev/testing/testJsa.js';
import {
  createControlQuestion,
  createQuestion,
  setControlCritical,
  setControlDescription,
  setQuestionType,
} from '../src/jsaDefaults.js';
import { convertToDraft, convertToOutline } from '../src/jsaOutline.js';

const markCritical = (questions = []) =>
  setControlCritical({ description: 'Guard fitted.', critical: false, questions }, true, randomUUID);

test('marking a control critical drafts its stop-work question', () => {
  const [{ text, stopWorkOnNo }] = markCritical().questions;
  assert.deepEqual(
    { text, stopWorkOnNo },
    { text: 'Is this control in place: Guard fitted?', stopWorkOnNo: true },
  );
});

test('marking a control critical makes its existing question stop work', () => {
  const question = createQuestion(randomUUID(), { text: 'Is it bolted?' });
  assert.deepEqual(markCritical([question]).questions, [{ ...question, stopWorkOnNo: true }]);
});

test('a further question on a critical control starts as stop-work', () => {
  assert.equal(createControlQuestion(randomUUID(), markCritical()).stopWorkOnNo, true);
});

test('a reading on a critical control starts as stop-work', () => {
  const reading = setQuestionType(createQuestion(randomUUID()), 'number', { isControlCritical: true });
  assert.deepEqual([reading.stopWorkOnNo, reading.stopWorkOutOfRange], [false, true]);
});

test("a drafted question follows its control's description", () => {
  assert.equal(
    setControlDescription(markCritical(), 'Gate locked').questions[0].text,
    'Is this control in place: Gate locked?',
  );
});

test('a reworded question is left alone when its control changes', () => {
  const control = markCritical([createQuestion(randomUUID(), { text: 'Is it bolted?' })]);
  assert.equal(setControlDescription(control, 'Gate locked').questions[0].text, 'Is it bolted?');
});

test('a draft is unchanged by a round trip through an outline', () => {
  const draft = buildJsaDraft(TEST_OUTLINE);
  assert.deepEqual(convertToDraft(convertToOutline(draft)), draft);
});
