import {
  buildChoice,
  buildControl,
  buildCriticalControl,
  buildHazard,
  buildReading,
  buildStep,
} from '../jsaBuilder.js';

export const FORKLIFT_PRE_START = {
  title: 'Forklift pre-start',
  activity: 'Mobile plant',
  steps: [
    buildStep(
      'Walk around the forklift',
      buildHazard(
        'Dropped load',
        'high',
        buildControl(
          'Forks, chains and hoses sound',
          buildChoice('Are the forks, chains and hoses free of damage?'),
        ),
      ),
      buildHazard(
        'Tip-over',
        'high',
        buildControl(
          'Tyres at working pressure',
          buildReading('What is the lowest tyre pressure?', { min: 800, max: 1000, unit: 'kPa' }),
        ),
        buildCriticalControl(
          'Seat belt worn',
          buildChoice('Does the seat belt latch and retract?', { stopsWork: true }),
        ),
      ),
    ),
    buildStep(
      'Test before driving off',
      buildHazard(
        'Hitting a pedestrian',
        'critical',
        buildCriticalControl(
          'Brakes tested',
          buildChoice('Do the foot brake and park brake hold?', { stopsWork: true }),
        ),
        buildControl('Horn and reversing alarm', buildChoice('Do the horn and reversing alarm sound?')),
      ),
    ),
  ],
};
