import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useBackGuard } from '../../hooks/useBackGuard.js';
import { resetToHome } from '../../navigation/resetToHome.js';

/** Every way off a question. Each one has the runner judge the page first. */
export function useRunnerNavigation({ checkId, isEditingFromSummary }, pageRef) {
  const { runner, checkStore, photoEvidence } = useServices();
  const navigation = useNavigation();

  useBackGuard(() => !checkStore.getDraft(checkId) || runner.confirmDraft(checkId));

  return useMemo(() => {
    function closeRunner() {
      if (runner.confirmDraft(checkId)) resetToHome(navigation, { tab: 'Drafts' });
    }

    function openSummary() {
      if (!runner.confirmDraft(checkId)) return;
      navigation.setParams({ isEditingFromSummary: false });
      navigation.navigate('Summary', { checkId });
    }

    function goBack() {
      const { questionIndex } = checkStore.getDraft(checkId).check;
      if (questionIndex === 0) closeRunner();
      else runner.goToQuestion(checkId, questionIndex - 1);
    }

    async function goNext() {
      if (photoEvidence.hasPendingPhotos()) {
        const [{ status }] = await Promise.allSettled([photoEvidence.waitForPhotos()]);
        // The page stays, to show why a photo failed.
        if (status === 'rejected') return;
      }
      const { canLeave, problem } = runner.completeQuestion(checkId);
      if (problem) pageRef.current.showProblem(problem);
      if (!canLeave) return;
      const { questionIndex, questionCount } = checkStore.getDraft(checkId).check;
      if (isEditingFromSummary || questionIndex === questionCount - 1) openSummary();
      else runner.goToQuestion(checkId, questionIndex + 1);
    }

    return { closeRunner, openSummary, goBack, goNext };
  }, [navigation, runner, checkStore, photoEvidence, checkId, isEditingFromSummary, pageRef]);
}
