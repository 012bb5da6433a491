import { test } from 'node:test';
import { setUpServerFixture } from '../../../../dev/testing/serverFixture.js';
import { runSimulation } from './simulation/runSimulation.js';

function parseSeedRange(text) {
  const [, first, last = first] = text.match(/^(\d+)(?:-(\d+))?$/) ?? [];
  if (!first || Number(last) < Number(first)) {
    throw new Error(`SIMULATION_SEEDS must be a seed or a range such as 1-1000, not "${text}"`);
  }
  return [Number(first), Number(last)];
}

const [firstSeed, lastSeed] = parseSeedRange(process.env.SIMULATION_SEEDS ?? '1-24');
const { server, org } = await setUpServerFixture();

for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
  test(`seed ${seed}: nothing is lost, doubled or stored under the wrong user`, (testContext) => {
    // The app logs each background failure that the simulation injects.
    testContext.mock.method(console, 'warn', () => {});
    return runSimulation({ server, org, seed });
  });
}
