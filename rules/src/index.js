// The zod schemas are imported by path, which keeps zod out of the phone bundle.
export * from './answers.js';
export * from './assetCodes.js';
export * from './brandMark.js';
export * from './checkSummary.js';
export * from './controlOutcomes.js';
export * from './jsaIndex.js';
export * from './labels.js';
export * from './limits.js';
export * from './passwords.js';
export * from './photos.js';
export * from './printing/recordHtml.js';
export * from './readings.js';
export * from './recordWording.js';
export * from './schedules.js';
export * from './stops.js';
export * from './text.js';
