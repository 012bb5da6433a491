import {
  buildChoice,
  buildControl,
  buildCriticalControl,
  buildHazard,
  buildReading,
  buildStep,
} from '../jsaBuilder.js';

export const WORK_AT_HEIGHT = {
  title: 'Work at height',
  activity: 'Roof and platform access',
  steps: [
    buildStep(
      'Check the conditions',
      buildHazard(
        'Loss of balance in wind',
        'high',
        buildControl(
          'Wind measured at the work level',
          buildReading('What is the wind speed?', { max: 35, unit: 'km/h' }),
        ),
      ),
    ),
    buildStep(
      'Set up fall protection',
      buildHazard(
        'Fall from an edge',
        'critical',
        buildCriticalControl(
          'Anchor point inspection',
          buildChoice('Is each anchor undamaged and within its test date?', { stopsWork: true }),
        ),
        buildCriticalControl(
          'Harness worn and clipped on',
          buildChoice('Has each harness passed its pre-use check?', { stopsWork: true }),
        ),
        buildControl(
          'Guardrail with midrail and toeboard',
          buildChoice('Is the guardrail complete on every open side?'),
        ),
      ),
    ),
    buildStep(
      'Protect people below',
      buildHazard(
        'Dropped tools',
        'medium',
        buildControl('Drop zone barricaded', buildChoice('Is the area below barricaded and signed?')),
        buildControl('Tools on lanyards'),
      ),
    ),
  ],
};
