import MiniSearch from 'minisearch';
import { getAccount } from '../storage/accounts.js';
import { getAssetNamesById, listJsaListings } from '../storage/catalogue.js';
import { memoizeAsync } from './memoizeAsync.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const MIN_FUZZY_TERM_LENGTH = 4;
// Two swapped letters are two edits.
const MAX_EDIT_DISTANCE = 2;
const INDEX_CHUNK_SIZE = 50;

export function normalizeTerm(term) {
  return term.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

// Splitting digits from letters makes "T204" and "T-204" the same query.
function splitTerms(text) {
  return MiniSearch.getDefault('tokenize')(text.replace(/\d+/g, ' $& ')).filter(Boolean);
}

// Numbers must match exactly: tank 1204 is not tank 1205.
function getFuzziness(term) {
  return term.length >= MIN_FUZZY_TERM_LENGTH && !/\d/.test(term) ? MAX_EDIT_DISTANCE : false;
}

async function buildIndex(documents) {
  const index = new MiniSearch({
    fields: ['title', 'activity', 'assetNames'],
    tokenize: splitTerms,
    processTerm: normalizeTerm,
    searchOptions: {
      prefix: true,
      // Low, so that several longer words with the typed prefix cannot outrank the word itself.
      weights: { prefix: 0.05, fuzzy: 0.45 },
      combineWith: 'AND',
      boost: { title: 3, activity: 2 },
    },
  });
  // In chunks, so that typing and scrolling go on meanwhile.
  await index.addAllAsync(documents, { chunkSize: INDEX_CHUNK_SIZE });
  return index;
}

// Near matches are offered only when nothing matches exactly, so that they never crowd out a right answer.
function findHits(index, text) {
  const exactHits = index.search(text);
  return exactHits.length > 0 ? exactHits : index.search(text, { fuzzy: getFuzziness });
}

/** Returns the asset name that explains a hit whose title and activity do not, or null. */
export function findMatchedAssetName({ assetNames, match = {}, queryTerms }) {
  if (!Object.values(match).some((fields) => fields.every((field) => field === 'assetNames'))) return null;
  const scoreName = (name) => {
    const nameTerms = splitTerms(normalizeTerm(name));
    const countTerms = (terms) => nameTerms.filter((term) => terms.includes(term)).length;
    // A term typed in full counts twice, so "T-2" names tank 2 and not tank 204.
    return countTerms(Object.keys(match)) + countTerms(queryTerms);
  };
  return assetNames.reduce((best, name) => (scoreName(name) > scoreName(best) ? name : best));
}

/** Caches the promise of `load()` until the catalogue stamp changes. */
function cacheUntilPull({ userId, database }, load) {
  let cached = null;
  return async () => {
    const { pullStamp } = await database.read((sql) => getAccount(sql, userId));
    if (cached?.pullStamp !== pullStamp) cached = { pullStamp, getValue: memoizeAsync(load) };
    return cached.getValue();
  };
}

/** Lists and indexes the cached JSAs. The list is ready long before the index, so they load separately. */
export function createSearch(scope) {
  const { userId, database } = scope;

  const listJsas = cacheUntilPull(scope, async () => {
    const { compare } = new Intl.Collator();
    const listings = await database.read((sql) => listJsaListings(sql, userId));
    return listings.sort((left, right) => compare(left.title, right.title));
  });

  const loadCorpus = cacheUntilPull(scope, async () => {
    const listings = await listJsas();
    const namesById = await database.read((sql) => getAssetNamesById(sql, userId));
    const documents = listings.map((listing) => ({
      ...listing,
      assetNames: listing.assetIds.map((assetId) => namesById.get(assetId)).filter(Boolean),
    }));
    return {
      documentsById: new Map(documents.map((document) => [document.id, document])),
      index: await buildIndex(documents),
    };
  });

  return { listJsas, loadCorpus };
}

/** Lists the JSAs that match `text`, best first. Each has the `match` that `findMatchedAssetName` reads. */
export function searchCorpus({ documentsById, index }, text) {
  return findHits(index, text).map(({ id, match, queryTerms }) => ({
    ...documentsById.get(id),
    match,
    queryTerms,
  }));
}
