import { LRUCache } from 'lru-cache';

const CACHED_JSA_VERSION_COUNT = 200;

const systemClock = { now: () => new Date() };

/** Builds the object that every service takes as its first argument. `mailer` is null without SMTP. */
export function createContext({ pool, logger, settings, clock = systemClock, mailer = null }) {
  const jsaVersionCache = new LRUCache({ max: CACHED_JSA_VERSION_COUNT });
  return { pool, logger, settings, clock, mailer, jsaVersionCache };
}
