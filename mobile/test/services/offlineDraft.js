import { createMemoryBackend } from '../../../dev/testing/memoryBackend.js';
import { buildTestJsa, QUESTION_INDEXES } from '../../../dev/testing/testJsa.js';
import { createTestPhone } from '../../../dev/testing/testPhone.js';

/** Returns an offline phone with a new draft of the test JSA, and shorthands that name questions by kind. */
export async function startOfflineDraft() {
  const jsa = buildTestJsa();
  const backend = createMemoryBackend(jsa);
  const phone = await createTestPhone({ backend });
  await phone.signIn(backend.user);
  await phone.setOnline(false);
  const checkId = await phone.services.drafts.startDraft({ jsaId: jsa.id });
  const getTarget = (questionName) => ({
    checkId,
    questionId: jsa.questions[QUESTION_INDEXES[questionName]].id,
  });

  return {
    phone,
    jsa,
    checkId,
    getTarget,
    setValue: (name, value) =>
      phone.services.runner.setAnswerValue(checkId, getTarget(name).questionId, value),
    setComment: (name, text) =>
      phone.services.runner.setAnswerComment(checkId, getTarget(name).questionId, text),
    addPhoto: (name) => phone.services.photoEvidence.addPhotos(getTarget(name), 'camera'),
    leavePage: () => phone.services.runner.confirmDraft(checkId),
    saveChanges: () => phone.services.checkStore.saveChanges(),
    async loadAnswer(name) {
      const draft = await phone.services.checkStore.loadDraft(checkId);
      return draft.answers[getTarget(name).questionId];
    },
  };
}
