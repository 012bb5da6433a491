import { describeRecordSubject, findBlockingStop, listQuestionEntries } from '@midrail/rules';
import { findJsaVersion } from '../../storage/catalogue.js';
import {
  deleteDraft,
  findDraft,
  listDraftAnswers,
  updateDraft,
  upsertDraftAnswer,
} from '../../storage/drafts.js';
import { deletePhoto, insertPhoto } from '../../storage/photos.js';
import { listStopCopies, upsertStop } from '../../storage/stops.js';
import { enqueueItem, enqueueItemOnce } from '../../storage/syncItems.js';
import { createStore } from '../store.js';
import { SAVE_FAILED_MESSAGE, UserError } from '../userError.js';
import { mergeStopCopies } from './stopModel.js';
import { createWriteBuffer } from './writeBuffer.js';

/**
 * A write-through cache of one user's open drafts and stops. A change shows at once and is then committed;
 * `saveStatus` ('saved', 'saving' or 'failed') says whether SQLite has caught up.
 * A draft is `{ check, jsa, entries, answers, isLocked }`, with `answers` keyed by question id.
 */
export function createCheckStore({ userId, database }, { onStopQueued }) {
  const store = createStore({ drafts: {}, stops: [], unstoredStopIds: [], saveStatus: 'saved' });
  const { addWrite, isWritePending, hasPendingWrites, flushWrites } = createWriteBuffer(database);
  let hasQueuedStop = false;

  const getDraft = (checkId) => store.getState().drafts[checkId];
  const getStop = (stopId) => store.getState().stops.find((stop) => stop.id === stopId);

  function setDraft(checkId, draft) {
    store.setState({ drafts: { ...store.getState().drafts, [checkId]: draft } });
  }

  /** Returns the draft, or null when it is closed, being submitted or blocked by a stop. */
  function getEditableDraft(checkId) {
    const draft = getDraft(checkId);
    return draft && !draft.isLocked && !findBlockingStop(store.getState().stops, draft.check) ? draft : null;
  }

  /** Commits buffered changes. Resolves to false, and keeps them buffered, when the write fails. */
  async function saveChanges() {
    try {
      await flushWrites();
    } catch {
      store.setState({ saveStatus: 'failed' });
      return false;
    }
    if (hasQueuedStop) onStopQueued();
    if (!hasPendingWrites()) {
      hasQueuedStop = false;
      store.setState({ saveStatus: 'saved', unstoredStopIds: [] });
    }
    return true;
  }

  async function enqueueStop(sql, stop) {
    const item = { checkId: stop.checkId, label: describeRecordSubject(stop) };
    await enqueueItem(sql, userId, { ...item, kind: 'stopEvent', refId: stop.id });
    for (const refId of stop.photoIds) await enqueueItemOnce(sql, userId, { ...item, kind: 'photo', refId });
  }

  function stageStop(stop) {
    const previousStop = getStop(stop.id);
    if (!previousStop) store.setState({ unstoredStopIds: [...store.getState().unstoredStopIds, stop.id] });
    if (stop.revision !== previousStop?.revision) {
      addWrite(`stopUpload:${stop.id}`, (sql) => enqueueStop(sql, stop), { isSilent: false });
      hasQueuedStop = true;
    }
    addWrite(`stop:${stop.id}`, (sql) => upsertStop(sql, userId, stop));
    store.setState({
      stops: sortStops([...store.getState().stops.filter(({ id }) => id !== stop.id), stop]),
    });
  }

  function stageAnswer(answer) {
    const draft = getDraft(answer.checkId);
    addWrite(`answer:${answer.id}`, (sql) => upsertDraftAnswer(sql, answer));
    setDraft(answer.checkId, { ...draft, answers: { ...draft.answers, [answer.questionId]: answer } });
  }

  function stageCheck(check) {
    addWrite(`draft:${check.id}`, (sql) => updateDraft(sql, check));
    setDraft(check.id, { ...getDraft(check.id), check });
  }

  /** Applies the given rows in memory and commits them in one transaction. Resolves as `saveChanges` does. */
  function applyChanges({ check, answer, stop, addedPhoto, removedPhotoId }) {
    // The photo row goes first, because queueing a stop queues only the photos that have one.
    if (addedPhoto) addWrite(`photo:${addedPhoto.id}`, (sql) => insertPhoto(sql, userId, addedPhoto));
    if (check) stageCheck(check);
    if (answer) stageAnswer(answer);
    if (stop) stageStop(stop);
    if (removedPhotoId) addWrite(`photo:${removedPhotoId}`, (sql) => deletePhoto(sql, removedPhotoId));
    // A failure stays visible until a write succeeds.
    if (store.getState().saveStatus === 'saved') store.setState({ saveStatus: 'saving' });
    return saveChanges();
  }

  async function reloadStops() {
    const storedCopies = await database.read((sql) => listStopCopies(sql, userId));
    const stopsById = new Map(store.getState().stops.map((stop) => [stop.id, stop]));
    for (const copies of storedCopies) {
      // Memory is never older than the stored local copy.
      const localStop = stopsById.get(copies.id) ?? copies.localStop;
      const isUnsent = copies.isUnsent || isWritePending(`stopUpload:${copies.id}`);
      stopsById.set(copies.id, mergeStopCopies({ ...copies, localStop, isUnsent }));
    }
    store.setState({ stops: sortStops([...stopsById.values()]) });
  }

  function cacheDraft({ check, jsa, answers }) {
    if (getDraft(check.id)) return;
    const answersByQuestionId = Object.fromEntries(answers.map((answer) => [answer.questionId, answer]));
    setDraft(check.id, {
      check,
      jsa,
      entries: listQuestionEntries(jsa),
      answers: answersByQuestionId,
      isLocked: false,
    });
  }

  /** Returns the draft from memory or SQLite, or null when it no longer exists. */
  async function loadDraft(checkId) {
    if (getDraft(checkId)) return getDraft(checkId);
    await database.read(async (sql) => {
      const check = await findDraft(sql, userId, checkId);
      if (!check) return;
      const jsa = await findJsaVersion(sql, userId, check.jsaId, check.jsaVersion);
      cacheDraft({ check, jsa, answers: await listDraftAnswers(sql, checkId) });
    });
    return getDraft(checkId) ?? null;
  }

  /** Runs `operation` while edits to the draft are ignored. */
  async function runWithDraftLocked(checkId, operation) {
    setDraft(checkId, { ...getDraft(checkId), isLocked: true });
    try {
      return await operation();
    } finally {
      if (getDraft(checkId)) setDraft(checkId, { ...getDraft(checkId), isLocked: false });
    }
  }

  /** Deletes a locked draft in one transaction with `operation(sql)`, after its buffered changes commit. */
  async function closeDraft(checkId, operation) {
    if (!(await saveChanges())) throw new UserError(SAVE_FAILED_MESSAGE);
    const result = await database.write(async (sql) => {
      await deleteDraft(sql, checkId);
      return operation(sql);
    });
    setDraft(checkId, undefined);
    return result;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getDraft,
    getEditableDraft,
    getStop,
    cacheDraft,
    loadDraft,
    reloadStops,
    applyChanges,
    saveChanges,
    runWithDraftLocked,
    closeDraft,
  };
}

function sortStops(stops) {
  return stops.sort((left, right) => Date.parse(left.raisedAt) - Date.parse(right.raisedAt));
}
