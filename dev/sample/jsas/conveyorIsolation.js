import { buildChoice, buildControl, buildCriticalControl, buildHazard, buildStep } from '../jsaBuilder.js';

export const CONVEYOR_ISOLATION = {
  title: 'Conveyor isolation',
  activity: 'Lockout and tagout',
  steps: [
    buildStep(
      'Stop the belt',
      buildHazard(
        'Caught in a nip point',
        'critical',
        buildCriticalControl(
          'Conveyor guard interlock',
          buildChoice('Does opening the guard trip the drive?', { stopsWork: true }),
        ),
        buildControl('Pull cord along the full length', buildChoice('Does the pull cord stop the belt?')),
      ),
    ),
    buildStep(
      'Isolate and prove dead',
      buildHazard(
        'Unexpected start',
        'critical',
        buildCriticalControl(
          'Personal locks on the isolator',
          buildChoice('Has each person fitted their own lock?', { stopsWork: true }),
          buildChoice('Did the belt stay still during the test start?', { stopsWork: true }),
        ),
      ),
    ),
    buildStep(
      'Release stored energy',
      buildHazard(
        'Belt runs back under load',
        'high',
        buildControl(
          'Belt clamped and counterweight lowered',
          buildChoice('Is the counterweight resting on its stands?'),
        ),
      ),
      buildHazard(
        'Falling spillage',
        'medium',
        buildControl(
          'Build-up cleared from above',
          buildChoice('Is the structure overhead clear of loose rock?'),
        ),
      ),
    ),
  ],
};
