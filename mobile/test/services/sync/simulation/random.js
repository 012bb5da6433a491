import { hash } from 'node:crypto';

/** A random source whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return hash('sha256', `${seed}:${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** Returns undefined when `items` is empty. */
    pickItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
