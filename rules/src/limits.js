const MEGABYTE = 1024 * 1024;

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  textLength: 2000,
  nameLength: 200,
  readingLength: 20,
  stepsPerJsa: 100,
  controlsPerJsa: 1000,
  questionsPerJsa: 300,
  photosPerAnswer: 5,
  photoEdgePixels: 1600,
  photoJpegQuality: 0.7,
  photoBytes: 5 * MEGABYTE,
  jsonBodyBytes: 5 * MEGABYTE,
  passwordMinLength: 10,
  passwordMaxBytes: 72,
  loginFailures: 10,
  loginFailureWindowMs: 15 * MINUTE_MS,
  phoneSessionMs: 30 * DAY_MS,
  consoleSessionMs: 12 * HOUR_MS,
  recentRecordMs: 30 * DAY_MS,
  stopEscalationMs: 15 * MINUTE_MS,
  staleDraftMs: 12 * HOUR_MS,
};
