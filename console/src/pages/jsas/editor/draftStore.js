import { convertToDraft, convertToOutline } from '@midrail/rules/src/jsaOutline.js';
import { findSizeProblems } from '@midrail/rules/src/jsaValidity.js';
import { produce } from 'immer';
import { callApi } from '../../../lib/api.js';
import { getAtPath, listPublishProblems, listSaveProblems } from './draftProblems.js';

const SAVE_DELAY_MS = 700;
const RETRY_DELAY_MS = 5000;

function buildLoadedState({ draft, draftRevision, hasDraft }) {
  const outline = convertToOutline(draft);
  return {
    outline,
    savedOutline: outline,
    draftRevision,
    loadedRevision: draftRevision,
    hasDraft,
    saveError: null,
    isPublishRequested: false,
  };
}

function addDerivedState(state) {
  const draft = convertToDraft(state.outline);
  const saveProblems = listSaveProblems(draft);
  return {
    ...state,
    draft,
    isSaved: state.outline === state.savedOutline,
    canSave: saveProblems.length === 0,
    // An unfinished draft is normal, so what blocks publishing is shown only after an attempt.
    problems: [...saveProblems, ...(state.isPublishRequested ? listPublishProblems(draft) : [])],
  };
}

/** Holds the outline that is being edited, and saves it after each pause, one request at a time. */
export function createDraftStore(jsa) {
  const listeners = new Set();
  let state = addDerivedState(buildLoadedState(jsa));
  let saveTimer;
  let activeSave = null;

  function setState(changes) {
    state = addDerivedState({ ...state, ...changes });
    for (const listener of listeners) listener();
  }

  async function sendChanges() {
    while (!state.isSaved) {
      if (!state.canSave) throw new Error('Fix the marked fields first. Until then, changes are not saved.');
      const { outline, draft, draftRevision } = state;
      const reply = await callApi('PUT', `/jsas/${jsa.id}/draft`, { draft, draftRevision }).catch(
        (saveError) => {
          setState({ saveError });
          if (saveError.isTransient || saveError.status === 401) scheduleSave(RETRY_DELAY_MS);
          throw saveError;
        },
      );
      setState({
        savedOutline: outline,
        draftRevision: reply.draftRevision,
        hasDraft: true,
        saveError: null,
      });
    }
  }

  /** Resolves once the server has every change. */
  function saveDraft() {
    activeSave ??= sendChanges().finally(() => {
      activeSave = null;
    });
    return activeSave;
  }

  function scheduleSave(delayMs) {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => {
      // With no listeners the editor has closed. A failure is already in the state.
      if (listeners.size > 0) saveDraft().catch(() => null);
    }, delayMs);
  }

  return {
    getState: () => state,
    saveDraft,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Lets `mutateNode` change the outline at `path`. Returns a message, and changes nothing, past a size limit. */
    editOutline(path, mutateNode) {
      const outline = produce(state.outline, (root) => {
        mutateNode(getAtPath(root, path));
      });
      const [sizeProblem] = findSizeProblems(convertToDraft(outline));
      if (sizeProblem) return sizeProblem.message;
      setState({ outline });
      scheduleSave(SAVE_DELAY_MS);
      return null;
    },

    /** Starts showing what blocks publishing, and returns whether nothing does. */
    requestPublish() {
      setState({ isPublishRequested: true });
      return state.problems.length === 0;
    },

    /** Takes on a newer draft from the server, unless that would lose unsaved changes. */
    receiveJsa(latestJsa) {
      if (state.isSaved && latestJsa.draftRevision > state.draftRevision)
        setState(buildLoadedState(latestJsa));
    },

    async resolveConflict({ keepsOwnChanges }) {
      const latestJsa = await callApi('GET', `/jsas/${jsa.id}`);
      setState(keepsOwnChanges ? { draftRevision: latestJsa.draftRevision } : buildLoadedState(latestJsa));
      await saveDraft();
    },
  };
}
