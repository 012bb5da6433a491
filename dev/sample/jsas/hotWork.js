import {
  buildChoice,
  buildControl,
  buildCriticalControl,
  buildHazard,
  buildReading,
  buildStep,
  buildTextQuestion,
} from '../jsaBuilder.js';

export const HOT_WORK = {
  title: 'Hot work',
  activity: 'Welding and cutting',
  steps: [
    buildStep(
      'Prepare the area',
      buildHazard(
        'Fire or explosion',
        'critical',
        buildCriticalControl(
          'Area tested for flammable gas',
          buildReading('What is the flammable gas reading?', { max: 5, unit: '% LEL', stopsWork: true }),
        ),
        buildControl(
          'Combustibles moved or covered',
          buildChoice('Is everything that can burn moved away or covered?'),
        ),
      ),
    ),
    buildStep(
      'Weld or cut',
      buildHazard(
        'Welding fume',
        'high',
        buildControl(
          'Extraction at the arc',
          buildChoice('Is the extractor drawing fume away from the welder?'),
        ),
      ),
      buildHazard(
        'Arc flash to passers-by',
        'low',
        buildControl('Screens around the work', buildChoice('Are the screens up on all open sides?')),
      ),
    ),
    buildStep(
      'Keep watch afterwards',
      buildHazard(
        'Smouldering fire',
        'high',
        buildCriticalControl(
          'Fire watch with an extinguisher',
          buildChoice('Is a charged extinguisher within reach?', { stopsWork: true }),
          buildTextQuestion('Who is the fire watch?'),
        ),
      ),
    ),
  ],
};
