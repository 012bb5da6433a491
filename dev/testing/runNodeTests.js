import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Node 20 takes directories and Node 22 takes globs, so the files are listed here for both.
const testFiles = [
  'rules/test',
  'server/test',
  'mobile/test/services',
  'mobile/test/release',
  'dev/test',
].flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => join(directory, fileName)),
);

const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-concurrency=3', '--test-reporter=spec', ...testFiles],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
