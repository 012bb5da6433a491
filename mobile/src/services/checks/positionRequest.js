import { MINUTE_MS } from '@midrail/rules';

const SUBMIT_TIMEOUT_MS = 5000;
const MAX_REQUEST_AGE_MS = 2 * MINUTE_MS;

/** Requests a GPS fix ahead of Submit, so that Submit rarely waits for one. */
export function createPositionRequest({ device, clock }) {
  let prefetch = null;

  const requestPosition = () => device.location.getPosition().catch(() => null);

  function prefetchPosition() {
    const position = device.location.requestPermission().then(requestPosition, () => null);
    prefetch = { position, requestedAt: clock.now() };
  }

  async function getRecentPosition() {
    const isRecent = prefetch && Math.abs(clock.now() - prefetch.requestedAt) < MAX_REQUEST_AGE_MS;
    return (isRecent ? await prefetch.position : null) ?? requestPosition();
  }

  /** Resolves to `{ lat, lng }`, or to null when there is no fix within SUBMIT_TIMEOUT_MS. */
  async function waitForPosition() {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = clock.setTimeout(() => resolve(null), SUBMIT_TIMEOUT_MS);
    });
    const position = await Promise.race([getRecentPosition(), timeout]);
    clock.clearTimeout(timer);
    return position;
  }

  return { prefetchPosition, waitForPosition };
}
