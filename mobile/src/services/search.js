import { isBlank } from '@midrail/rules';
import MiniSearch from 'minisearch';
import { getAccount } from '../storage/accounts.js';
import { listJsaListings } from '../storage/catalogue.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const MIN_FUZZY_TERM_LENGTH = 4;
// Two swapped letters are two edits.
const MAX_EDIT_DISTANCE = 2;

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

function buildIndex(listings) {
  const index = new MiniSearch({
    fields: ['title', 'activity', 'assetNames'],
    tokenize: splitTerms,
    processTerm: normalizeTerm,
    searchOptions: {
      prefix: true,
      combineWith: 'AND',
      boost: { title: 3, activity: 2 },
    },
  });
  index.addAll(listings);
  return index;
}

// Near matches are offered only when nothing matches exactly, so that they never crowd out a right answer.
function findHits(index, text) {
  const exactHits = index.search(text);
  return exactHits.length > 0 ? exactHits : index.search(text, { fuzzy: getFuzziness });
}

function findMatchedAssetName(listing, match) {
  const assetTerms = Object.keys(match).filter((term) =>
    match[term].every((field) => field === 'assetNames'),
  );
  const countMatches = (name) => assetTerms.filter((term) => normalizeTerm(name).includes(term)).length;
  if (assetTerms.length === 0) return null;
  return listing.assetNames.reduce((best, name) => (countMatches(name) > countMatches(best) ? name : best));
}

/** Full-text search over the cached JSAs. The index is rebuilt when the catalogue stamp changes. */
export function createSearch({ userId, database }) {
  let corpus = null;

  async function loadCorpus(sql) {
    const { pullStamp } = await getAccount(sql, userId);
    if (corpus?.pullStamp !== pullStamp) {
      const { compare } = new Intl.Collator();
      const listings = (await listJsaListings(sql, userId)).sort((left, right) =>
        compare(left.title, right.title),
      );
      const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
      corpus = { pullStamp, listings, listingsById, index: buildIndex(listings) };
    }
    return corpus;
  }

  return { loadCorpus: () => database.read(loadCorpus) };
}

/** Lists `{ id, listing, getMatchedAssetName }`, best match first. A blank `text` lists everything by title. */
export function searchCorpus({ listings, listingsById, index }, { text, siteId }) {
  const hits = isBlank(text) ? listings.map(({ id }) => ({ id, match: {} })) : findHits(index, text);
  return hits
    .map(({ id, match }) => {
      const listing = listingsById.get(id);
      // A function, so that only the rows on screen pay for it.
      return { id, listing, getMatchedAssetName: () => findMatchedAssetName(listing, match) };
    })
    .filter(({ listing }) => !siteId || listing.siteId === siteId);
}
