import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitPastedList } from '../src/pastedList.js';

const BULLETS = [
  '•\t',
  '•',
  '· ',
  '◦ ',
  '▪ ',
  '➢ ',
  '✓ ',
  '☐ ',
  '\uf0b7\t',
  '\uf0a7 ',
  '- ',
  '-',
  '– ',
  '* ',
  'o\t',
  'o ',
  '§\t',
];
const NUMBERS = ['1. ', '1.', '12)\t', '(3) ', '1\t', '1.1 ', '1.1\t', '1.1. ', '2.3.4 ', '2a. ', 'Step 4: '];
const LETTERS = ['a. ', 'b) ', '(c) ', 'A.\t', '(i) ', 'iv. ', 'IX) '];

for (const marker of [...BULLETS, ...NUMBERS, ...LETTERS]) {
  test(`the marker ${JSON.stringify(marker)} is removed`, () => {
    assert.deepEqual(splitPastedList(`${marker}Isolate the pump`), ['Isolate the pump']);
  });
}

const MEANINGFUL_STARTS = [
  '1.5 m clearance',
  '1.5 Metres from the edge',
  '3.3 kV supply isolated',
  '0.5 Hydrogen limit',
  '-5 °C or warmer',
  '–5 °C or warmer',
  '2 Spotters in place',
  '10 mm bolts',
  '> 19.5 % oxygen',
  '(2 people) lift together',
  'E. coli test',
  'e.g. gloves',
  'o-ring fitted',
  'A frame ladder',
  '"Stop" sign in place',
  'Step 2 m back',
];

for (const line of MEANINGFUL_STARTS) {
  test(`"${line}" is kept whole, with or without a bullet before it`, () => {
    assert.deepEqual(splitPastedList(`${line}\n• ${line}\n2. ${line}`), [line, line, line]);
  });
}

test('consecutive measurements are not mistaken for numbering', () => {
  assert.deepEqual(splitPastedList('1.5 m wide\n1.6\tm high'), ['1.5 m wide', '1.6 m high']);
});

test('consecutive numbering is removed before lower-case text', () => {
  assert.deepEqual(splitPastedList('2.1 isolate\n2.2 drain'), ['isolate', 'drain']);
});

test('capital letters are markers in a list that starts at A', () => {
  assert.deepEqual(splitPastedList('A. Isolate\nB. Drain'), ['Isolate', 'Drain']);
});

test('line endings, blank lines, indents and non-breaking spaces are normalised', () => {
  const text = '\ufeff1.\u00a0\u00a0Isolate\u00a0it\r\n\r\n\u00a0\r\n\t•\r\n\tDrain\vVent\rTest\t\t\r\n';
  assert.deepEqual(splitPastedList(text), ['Isolate it', 'Drain', 'Vent', 'Test']);
});

test('an Excel cell with line breaks gives its lines without the quoting', () => {
  assert.deepEqual(splitPastedList('"- Fit 2"" hose\n- Open drain"\r\nVent\r\n'), [
    'Fit 2" hose',
    'Open drain',
    'Vent',
  ]);
});
