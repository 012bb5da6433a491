import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedCatalogue } from '../../../dev/sample/seedCatalogue.js';
import { createSignedInPhone } from '../../../dev/testing/testPhone.js';
import { startTestServer } from '../../../dev/testing/testServer.js';
import { findMatchedAssetName, searchCorpus } from '../../src/services/search.js';

const server = await startTestServer();
after(() => server.close());
const { users } = await seedCatalogue(server.context, 'UTC');
const phone = await createSignedInPhone(server, users.worker);
const corpus = await phone.services.search.loadCorpus();

const findTitles = (text) => searchCorpus(corpus, text).map(({ title }) => title);

const FIRST_RESULTS = {
  convayor: 'Conveyor isolation',
  CÓNVÉYOR: 'Conveyor isolation',
  conveyro: 'Conveyor isolation',
  tnak: 'Tank entry',
  'confined sp': 'Tank entry',
  thickener: 'Tank entry',
  cv12: 'Conveyor isolation',
  'CV-12': 'Conveyor isolation',
};

for (const [text, title] of Object.entries(FIRST_RESULTS)) {
  test(`"${text}" finds ${title} first`, () => {
    assert.equal(findTitles(text)[0], title);
  });
}

test('an exact match hides near matches', () => {
  assert.deepEqual(findTitles('fork'), ['Forklift pre-start']);
});

test('a match on an asset names that asset', () => {
  assert.equal(findMatchedAssetName(searchCorpus(corpus, 'fl 11')[0]), 'Forklift FL-11');
});
