import { getAccount } from '../../storage/accounts.js';
import { findJsaListing, findJsaVersion, listAssetsByIds } from '../../storage/catalogue.js';
import { insertDraft, listDrafts, listUnconfirmedDraftIds } from '../../storage/drafts.js';
import { deleteUnqueuedPhotos } from '../../storage/photos.js';
import { getTimestamp } from '../clock.js';
import { UserError } from '../userError.js';

export const JSA_UNAVAILABLE_MESSAGE = 'This JSA is no longer available.';

/** Starting, restarting and deleting drafts. */
export function createDrafts({ userId, database, device, clock }, { checkStore, runner }) {
  async function insertNewDraft(
    sql,
    { jsaId, assetId = null, assetName = null, scheduleId = null, ...schedule },
  ) {
    const listing = await findJsaListing(sql, userId, jsaId);
    if (!listing) throw new UserError(JSA_UNAVAILABLE_MESSAGE);
    const jsa = await findJsaVersion(sql, userId, jsaId, listing.version);
    const { user, sites } = await getAccount(sql, userId);
    const [asset] = assetId ? await listAssetsByIds(sql, userId, [assetId]) : [];
    // Names are copied, so that the record stays readable after the catalogue drops what it refers to.
    const check = {
      id: device.createId(),
      userId,
      userName: user.displayName,
      siteId: jsa.siteId,
      siteName: sites.find((site) => site.id === jsa.siteId).name,
      jsaId,
      jsaVersion: jsa.version,
      jsaTitle: jsa.title,
      assetId,
      assetName: asset?.name ?? assetName,
      scheduleId,
      scheduleDueAt: schedule.scheduleDueAt ?? null,
      scheduledControlId: schedule.scheduledControlId ?? null,
      startedAt: getTimestamp(clock),
      firstAnsweredAt: null,
      questionIndex: 0,
      questionCount: jsa.questions.length,
    };
    await insertDraft(sql, userId, check);
    return { check, jsa, answers: [] };
  }

  /** Judges readings that a relaunch left on a page, so that another check of the JSA cannot bypass them. */
  async function confirmInterruptedDrafts(jsaId) {
    for (const checkId of await database.read((sql) => listUnconfirmedDraftIds(sql, userId, jsaId))) {
      await checkStore.loadDraft(checkId);
      runner.confirmDraft(checkId);
    }
  }

  /** `subject` is `{ jsaId, assetId?, scheduleId?, scheduleDueAt?, scheduledControlId? }`. Returns the check id. */
  async function startDraft(subject) {
    await confirmInterruptedDrafts(subject.jsaId);
    const draft = await database.write((sql) => insertNewDraft(sql, subject), { isSilent: true });
    checkStore.cacheDraft(draft);
    return draft.check.id;
  }

  /** Deletes the draft in one transaction with `operation(sql, check)`. Its stops and their photos are kept. */
  async function discardDraft(checkId, operation) {
    const draft = await checkStore.loadDraft(checkId);
    if (!draft || draft.isLocked) throw new UserError('This draft has already been closed.');
    // A reading typed before a relaunch is still unjudged, and deleting must not hide it.
    runner.confirmDraft(checkId);
    const { fileNames, result } = await checkStore.runWithDraftLocked(checkId, () =>
      checkStore.closeDraft(checkId, async (sql) => ({
        fileNames: await deleteUnqueuedPhotos(sql, checkId),
        result: await operation?.(sql, draft.check),
      })),
    );
    await Promise.allSettled(fileNames.map((fileName) => device.photoFiles.deleteFile(fileName)));
    return result;
  }

  /** Replaces the draft with an empty one on the JSA's latest version. Returns the new check id. */
  async function restartDraft(checkId) {
    const draft = await discardDraft(checkId, insertNewDraft);
    checkStore.cacheDraft(draft);
    return draft.check.id;
  }

  const readDrafts = () => database.read((sql) => listDrafts(sql, userId));

  /** A scheduled start resumes only a draft of the same occurrence, since no other would answer it. */
  async function findResumableDraft({ jsaId, assetId = null, scheduleId, scheduleDueAt }) {
    const isSameOccurrence = (draft) =>
      draft.scheduleId === scheduleId && draft.scheduleDueAt === scheduleDueAt;
    const drafts = await readDrafts();
    const match = drafts.find(
      (draft) =>
        draft.jsaId === jsaId && draft.assetId === assetId && (!scheduleId || isSameOccurrence(draft)),
    );
    return match ?? null;
  }

  return {
    listDrafts: readDrafts,
    findResumableDraft,
    confirmInterruptedDrafts,
    startDraft,
    restartDraft,
    deleteDraft: (checkId) => discardDraft(checkId),
  };
}
