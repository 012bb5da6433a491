import {
  buildChoice,
  buildControl,
  buildCriticalControl,
  buildHazard,
  buildReading,
  buildStep,
  buildTextQuestion,
} from '../jsaBuilder.js';

export const TANK_ENTRY = {
  title: 'Tank entry',
  activity: 'Confined space',
  steps: [
    buildStep(
      'Isolate the tank',
      buildHazard(
        'Inflow of slurry',
        'critical',
        buildCriticalControl(
          'Feed valves locked and tagged',
          buildChoice('Are the feed valves locked and tagged?', { stopsWork: true }),
        ),
        buildControl('Drain left open', buildChoice('Is the drain open?')),
      ),
    ),
    buildStep(
      'Test the atmosphere',
      buildHazard(
        'Low oxygen or toxic gas',
        'critical',
        buildCriticalControl(
          'Gas test before entry',
          buildReading('What is the oxygen reading?', { min: 19.5, max: 23.5, unit: '%', stopsWork: true }),
          buildReading('What is the flammable gas reading?', { max: 5, unit: '% LEL', stopsWork: true }),
          buildReading('What is the H2S reading?', { max: 9, unit: 'ppm', stopsWork: true }),
          buildReading('What is the CO reading?', { max: 25, unit: 'ppm', stopsWork: true }),
        ),
      ),
      buildHazard(
        'Heat stress',
        'medium',
        buildControl(
          'Forced ventilation running',
          buildChoice('Is the fan running, with its duct reaching the work area?'),
        ),
      ),
    ),
    buildStep(
      'Post the standby person',
      buildHazard(
        'Delayed rescue',
        'high',
        buildCriticalControl(
          'Rescue kit at the hatch',
          buildChoice('Are the tripod and winch rigged at the hatch?'),
        ),
        buildControl('Standby person stays outside', buildTextQuestion('Who is the standby person?')),
      ),
    ),
    buildStep(
      'Enter and work',
      buildHazard(
        'Slip on a wet floor',
        'low',
        buildControl('Floor hosed down and lit', buildChoice('Is the floor clear and well lit?')),
      ),
    ),
  ],
};
