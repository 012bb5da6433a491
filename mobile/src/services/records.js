import { findJsaVersion } from '../storage/catalogue.js';
import { findCheck, listChecks } from '../storage/checks.js';

/** Reads submitted checks. */
export function createRecords({ userId, database }, checkStore) {
  async function readLocalRecord(sql, checkId) {
    const check = await findCheck(sql, userId, checkId);
    if (!check?.answers) return null;
    const isRelated = (stop) => stop.checkId === checkId || check.followsStopIds.includes(stop.id);
    const jsa = await findJsaVersion(sql, userId, check.jsaId, check.jsaVersion);
    return { ...check, jsa, stopEvents: checkStore.getState().stops.filter(isRelated) };
  }

  return {
    listChecks: (filters) => database.read((sql) => listChecks(sql, userId, filters)),
    getRecord: (checkId) => database.read((sql) => readLocalRecord(sql, checkId)),
  };
}
