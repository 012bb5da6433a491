import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildCriticalControl,
  buildHazard,
  buildJsaDraft,
  buildReading,
  buildStep,
  buildTextQuestion,
} from '../../dev/sample/jsaBuilder.js';
import { findJsaProblems } from '../src/jsaValidity.js';

function listProblemPaths(question) {
  const hazard = buildHazard(
    'Unexpected start',
    'critical',
    buildCriticalControl('Lockout applied', question),
  );
  const draft = buildJsaDraft({
    title: 'Lockout',
    activity: 'Repair',
    steps: [buildStep('Isolate', hazard)],
  });
  return findJsaProblems(draft).map(({ path }) => path.join('.'));
}

test('a text question cannot verify a critical control', () => {
  assert.deepEqual(listProblemPaths(buildTextQuestion('Is it locked?')), ['steps.0.hazards.0.controls.0']);
});

test('a reading verifies a critical control only if it has a limit', () => {
  assert.deepEqual(listProblemPaths(buildReading('Voltage?', {})), ['steps.0.hazards.0.controls.0']);
  assert.deepEqual(listProblemPaths(buildReading('Voltage?', { max: 0 })), []);
});
