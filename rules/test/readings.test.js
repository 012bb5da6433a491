import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeRange, isInRange, parseReading } from '../src/index.js';

const ACCEPTED_READINGS = {
  20.9: 20.9,
  '20,9': 20.9,
  '.5': 0.5,
  '0,125': 0.125,
  '-5': -5,
  '\u22125': -5,
  ' 0 ': 0,
  '1234,567': 1234.567,
};

for (const [text, number] of Object.entries(ACCEPTED_READINGS)) {
  test(`"${text}" is read as ${number}`, () => {
    assert.deepEqual(parseReading(text), { number });
  });
}

for (const text of [
  '',
  '  ',
  '1.2.3',
  '12abc',
  '1e3',
  '1,000',
  '-12,500',
  '1,000.5',
  '-',
  '.',
  '0x10',
  '1 000',
  '9'.repeat(400),
]) {
  test(`"${text.slice(0, 20)}" is refused`, () => {
    assert.deepEqual(Object.keys(parseReading(text)), ['error']);
  });
}

test('limits are inclusive', () => {
  const range = { min: 19.5, max: 23.5 };
  assert.deepEqual(
    [19.4, 19.5, 23.5, 23.6].map((number) => isInRange(range, number)),
    [false, true, true, false],
  );
});

test('a null limit is no limit', () => {
  assert.equal(isInRange({ min: null, max: 5 }, -1000), true);
});

test('a limit of zero is a limit', () => {
  assert.equal(isInRange({ min: null, max: 0 }, 1), false);
  assert.equal(describeRange({ min: 0, max: null, unit: 'kPa' }), 'at least 0 kPa');
});
