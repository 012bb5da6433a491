import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../dev/testing/testServer.js';

const server = await startTestServer();
after(() => server.close());

const COLUMNS_BY_TABLE = {
  checks: 'answers_result',
  answers: 'value',
  photos: 'content',
  stop_events: 'value',
  stop_revisions: 'comment',
  stop_resumptions: 'adviser',
  stop_acknowledgements: 'seen_at',
  stop_resolutions: 'supervisor_note',
  jsa_versions: 'questions',
};

for (const [table, column] of Object.entries(COLUMNS_BY_TABLE)) {
  for (const statement of [
    `DELETE FROM ${table}`,
    `UPDATE ${table} SET ${column} = NULL`,
    `TRUNCATE ${table} CASCADE`,
  ]) {
    test(`PostgreSQL refuses ${statement}`, async () => {
      await assert.rejects(server.queryRows(statement), new RegExp(`append-only table ${table}$`));
    });
  }
}
