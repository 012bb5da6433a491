import {
  buildChoice,
  buildControl,
  buildCriticalControl,
  buildHazard,
  buildReading,
  buildStep,
  buildTextQuestion,
} from '../jsaBuilder.js';

export const SOFTWARE_CHANGE = {
  title: 'Control system software change',
  activity: 'Management of change',
  steps: [
    buildStep(
      'Get ready to change',
      buildHazard(
        'No way back to a safe program',
        'medium',
        buildControl(
          'Running program backed up',
          buildChoice('Has the backup been made and compared with the controller?'),
        ),
        buildControl('Change approved', buildTextQuestion('What is the change request number?')),
      ),
    ),
    buildStep(
      'Download the change',
      buildHazard(
        'Plant moves during the download',
        'critical',
        buildCriticalControl(
          'Plant stopped and people clear',
          buildChoice('Is the plant stopped, with everyone clear of it?', { stopsWork: true }),
        ),
      ),
    ),
    buildStep(
      'Prove it and hand back',
      buildHazard(
        'A safety trip left disabled',
        'high',
        buildCriticalControl(
          'Trips retested and forces removed',
          buildChoice('Did every affected trip operate when tested?', { stopsWork: true }),
          buildReading('How many forced signals remain?', { max: 0 }),
        ),
      ),
    ),
  ],
};
