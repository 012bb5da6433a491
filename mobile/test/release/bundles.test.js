import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { ACCOUNTS } from '../../../dev/sample/accounts.js';
import { resolveProjectPath } from '../../../dev/server/paths.js';
import { runExpo } from '../../../dev/testing/exportPhoneApp.js';

const API_URL = 'https://midrail.example.com';

const scratchDirectory = await mkdtemp(join(tmpdir(), 'midrail-export-'));
const outputDirectory = join(scratchDirectory, 'output');
after(() => rm(scratchDirectory, { recursive: true }));

function exportBundles(apiUrl) {
  // Metro caches EXPO_PUBLIC_* values under TMPDIR, so a scratch TMPDIR gives a clean build.
  const environment = { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: scratchDirectory };
  return runExpo(
    'mobile',
    ['export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory],
    environment,
  );
}

async function readBundleFile(platform, extension) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith(extension));
  return readFile(join(directory, fileName), 'utf8');
}

await exportBundles(API_URL);

for (const platform of ['android', 'ios']) {
  const code = await readBundleFile(platform, '.js');
  const { sources } = JSON.parse(await readBundleFile(platform, '.map'));

  test(`the ${platform} bundle holds nothing from dev/ or the tests`, () => {
    const ownSources = sources.filter((source) => !source.includes('/node_modules/'));
    assert.deepEqual(
      ownSources.filter((source) => /^\/(dev|e2e|bench|server)\/|\/test\//.test(source)),
      [],
    );
    assert.ok(ownSources.includes('/mobile/index.js'));
  });

  test(`the ${platform} bundle holds no test login`, () => {
    const secrets = Object.values(ACCOUNTS).flatMap(({ email, password }) => [email, password]);
    assert.deepEqual(
      secrets.filter((secret) => code.includes(secret)),
      [],
    );
  });

  test(`the ${platform} bundle holds every device adapter`, async () => {
    const adapterNames = await readdir(resolveProjectPath('mobile/src/device'));
    assert.deepEqual(
      adapterNames.filter((name) => !sources.includes(`/mobile/src/device/${name}`)),
      [],
    );
  });

  test(`the ${platform} bundle holds the configured API address`, () => {
    assert.ok(code.includes(API_URL));
  });
}

for (const apiUrl of ['', 'http://midrail.example.com']) {
  test(`a release build with EXPO_PUBLIC_API_URL="${apiUrl}" fails with a clear message`, async () => {
    await assert.rejects(exportBundles(apiUrl), /EXPO_PUBLIC_API_URL must be an https address/);
  });
}
