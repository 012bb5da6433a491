import { findJsaVersion } from '../storage/catalogue.js';
import { insertJsaVersions } from '../storage/catalogueWrites.js';
import { findCheck, listChecks, saveDownloadedAnswers } from '../storage/checks.js';
import { upsertServerStops } from '../storage/stops.js';

/** Reads submitted checks. */
export function createRecords({ userId, database, backend, callWithToken }, checkStore) {
  async function readLocalRecord(sql, checkId) {
    const check = await findCheck(sql, userId, checkId);
    if (!check?.answers) return null;
    const isRelated = (stop) => stop.checkId === checkId || check.followsStopIds.includes(stop.id);
    const jsa = await findJsaVersion(sql, userId, check.jsaId, check.jsaVersion);
    return { ...check, jsa, stopEvents: checkStore.getState().stops.filter(isRelated) };
  }

  /** Only the user's own records are kept on the phone. */
  async function downloadRecord(checkId) {
    const record = await callWithToken((token) => backend.getCheck(token, checkId));
    if (record.userId === userId) {
      const saveRecord = async (sql) => {
        await insertJsaVersions(sql, userId, [record.jsa]);
        await upsertServerStops(sql, userId, record.stopEvents);
        await saveDownloadedAnswers(sql, checkId, record.answers);
      };
      await database.write(saveRecord, { isSilent: true });
      await checkStore.reloadStops();
    }
    return record;
  }

  return {
    listChecks: (filters) => database.read((sql) => listChecks(sql, userId, filters)),
    /** Resolves to the check with `jsa`, `answers` and `stopEvents`, from the server if the phone lacks it. */
    getRecord: async (checkId) =>
      (await database.read((sql) => readLocalRecord(sql, checkId))) ?? downloadRecord(checkId),
  };
}
