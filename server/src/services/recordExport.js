import { summarizeCheck } from '@midrail/rules';
import { stringify } from 'csv-stringify/sync';
import { listAnswersOfChecks, searchChecks, searchStops } from '../queries/recordSearch.js';
import { ANSWER_COLUMNS, CHECK_COLUMNS, CHECK_IDENTITY_COLUMNS, STOP_COLUMNS } from './exportColumns.js';
import { loadJsaVersion } from './jsaVersions.js';
import { resolveFilters } from './recordSearch.js';

const CSV_OPTIONS = { record_delimiter: 'windows', quoted_string: true, escape_formulas: true };

function readCells(columns, ...sources) {
  return Object.values(columns).map((readCell) => readCell(...sources));
}

async function buildAnswerRows(checks, context) {
  const answersByCheckId = new Map(checks.map((check) => [check.id, []]));
  for (const answer of await listAnswersOfChecks(context.pool, [...answersByCheckId.keys()])) {
    answersByCheckId.get(answer.checkId).push(answer);
  }
  const rows = [];
  for (const check of checks) {
    const jsa = await loadJsaVersion(context, check.jsaId, check.jsaVersion);
    const { entries } = summarizeCheck({ jsa, answers: answersByCheckId.get(check.id) });
    const checkCells = readCells(CHECK_IDENTITY_COLUMNS, check);
    rows.push(...entries.map((entry) => [...checkCells, ...readCells(ANSWER_COLUMNS, entry, check)]));
  }
  return rows;
}

function defineRecordExport(searchRecords, columns) {
  const buildRows = (records) => records.map((record) => readCells(columns, record));
  return { searchRecords, batchSize: 250, headers: Object.keys(columns), buildRows };
}

const EXPORTS = {
  checks: defineRecordExport(searchChecks, CHECK_COLUMNS),
  stops: defineRecordExport(searchStops, STOP_COLUMNS),
  answers: {
    searchRecords: searchChecks,
    batchSize: 50,
    headers: [...Object.keys(CHECK_IDENTITY_COLUMNS), ...Object.keys(ANSWER_COLUMNS)],
    buildRows: buildAnswerRows,
  },
};

/**
 * Yields the CSV text of the 'checks', 'answers' or 'stops' that match `requestFilters`. A batch is read only
 * when the consumer asks for it, so a slow download holds neither memory nor a database connection.
 */
export async function* generateCsv(context, actor, exportName, requestFilters) {
  const { searchRecords, batchSize, headers, buildRows } = EXPORTS[exportName];
  const filters = await resolveFilters(context.pool, actor, requestFilters);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  yield stringify([headers], { ...CSV_OPTIONS, bom: true });

  let records = await searchRecords(context.pool, filters, batchSize);
  while (records.length > 0) {
    yield stringify(await buildRows(records, context), CSV_OPTIONS);
    const { occurredAt: time, id } = records.at(-1);
    records = await searchRecords(context.pool, { ...filters, cursor: { time, id } }, batchSize);
  }
}
