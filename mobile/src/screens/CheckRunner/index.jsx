import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, layoutStyles, LoadingIndicator, Row, Screen } from '../../components/common/index.js';
import { DraftNotices } from '../../components/draft/DraftNotices.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useDraft } from '../../hooks/useDraft.js';
import { resetToHome } from '../../navigation/resetToHome.js';
import { QuestionPage } from './QuestionPage.jsx';
import { RunnerHeader } from './RunnerHeader.jsx';
import { RunnerOverlay } from './RunnerOverlay.jsx';

/** Every question shares this one mounted screen, so Next costs a render and not a navigation. */
export function CheckRunnerScreen({ route, navigation }) {
  const { checkId, isEditingFromSummary } = route.params;
  const { runner } = useServices();
  const draft = useDraft(checkId);
  const pageRef = useRef(null);
  const [overlayName, setOverlayName] = useState(null);

  // The hardware Back button is also a way off the page, so it judges the reading first.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK' && !runner.confirmDraft(checkId)) event.preventDefault();
      }),
    [navigation, runner, checkId],
  );

  const closeRunner = useCallback(() => {
    if (runner.confirmDraft(checkId)) resetToHome(navigation, { tab: 'Drafts' });
  }, [navigation, runner, checkId]);

  if (!draft) {
    return (
      <Screen>
        <LoadingIndicator />
      </Screen>
    );
  }

  const { check, entries, answers } = draft;
  const entry = entries[check.questionIndex];
  const isNextSummary = isEditingFromSummary || entry.index === entries.length - 1;

  function openSummary() {
    if (!runner.confirmDraft(checkId)) return;
    navigation.setParams({ isEditingFromSummary: false });
    navigation.navigate('Summary', { checkId });
  }

  function goBack() {
    if (entry.index === 0) closeRunner();
    else runner.goToQuestion(checkId, entry.index - 1);
  }

  function goNext() {
    const { canLeave, problem } = runner.completeQuestion(checkId);
    if (problem) pageRef.current.showProblem(problem);
    if (!canLeave) return;
    if (isNextSummary) openSummary();
    else runner.goToQuestion(checkId, entry.index + 1);
  }

  const header = (
    <RunnerHeader
      questionNumber={entry.index + 1}
      questionCount={entries.length}
      subject={check.assetName ?? check.jsaTitle}
      onClose={closeRunner}
      onOpenOverlay={setOverlayName}
    />
  );
  const footer = (
    <Row gap={12}>
      <Button label="Back" variant="secondary" style={styles.back} onPress={goBack} />
      <Button
        label={isEditingFromSummary ? 'Summary' : 'Next'}
        trailingIcon="arrow-right"
        style={layoutStyles.fill}
        onPress={goNext}
      />
    </Row>
  );

  return (
    <>
      <Screen header={header} footer={footer} pageKey={entry.index}>
        <DraftNotices
          checkId={checkId}
          jsaId={check.jsaId}
          jsaVersion={check.jsaVersion}
          firstAnsweredAt={check.firstAnsweredAt}
        />
        <QuestionPage
          ref={pageRef}
          checkId={checkId}
          entry={entry}
          answer={answers[entry.question.id]}
          isScheduled={entry.control?.id === check.scheduledControlId}
          onOpenOverlay={setOverlayName}
        />
      </Screen>
      {overlayName && (
        <RunnerOverlay
          name={overlayName}
          draft={draft}
          onOpenSummary={openSummary}
          onClose={() => setOverlayName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ back: { minWidth: '31%' } });
