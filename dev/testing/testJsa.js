import { randomUUID } from 'node:crypto';
import {
  buildChoice,
  buildControl,
  buildCriticalControl,
  buildHazard,
  buildJsaDraft,
  buildReading,
  buildStep,
  buildTextQuestion,
} from '../sample/jsaBuilder.js';

/** The index of each kind of question in the test JSA. */
export const QUESTION_INDEXES = {
  briefing: 0,
  stopControl: 1,
  stopReading: 2,
  ordinaryControl: 3,
  criticalControl: 4,
  ordinaryReading: 5,
  noControl: 6,
  text: 7,
};

/** A small JSA with one question of every kind that the rules tell apart. */
export const TEST_OUTLINE = {
  title: 'Vessel entry',
  activity: 'Confined space',
  openingQuestions: [buildChoice('Is the crew briefed?', { stopsWork: true })],
  steps: [
    buildStep(
      'Isolate',
      buildHazard(
        'Engulfment',
        'critical',
        buildCriticalControl('Valves locked', buildChoice('Are the valves locked?', { stopsWork: true })),
        buildCriticalControl(
          'Gas test',
          buildReading('Oxygen?', { min: 19.5, max: 23.5, unit: '%', stopsWork: true }),
        ),
      ),
    ),
    buildStep(
      'Enter',
      buildHazard(
        'Heat',
        'medium',
        buildControl('Fan running', buildChoice('Is the fan running?')),
        buildCriticalControl('Rescue kit', buildChoice('Is the rescue kit ready?')),
        buildControl('Temperature taken', buildReading('Temperature?', { min: -10, max: 35, unit: '°C' })),
      ),
    ),
  ],
  closingQuestions: [buildChoice('Is the area tidy?'), buildTextQuestion('Who is on standby?')],
};

/** The test JSA as a published version, for tests that need no server. */
export function buildTestJsa() {
  const draft = buildJsaDraft(TEST_OUTLINE);
  const steps = draft.steps.map((step, index) => ({ ...step, order: index + 1 }));
  return {
    ...draft,
    steps,
    id: randomUUID(),
    siteId: randomUUID(),
    version: 1,
    status: 'published',
    assetIds: [],
  };
}
