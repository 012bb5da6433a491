import { useRef, useState } from 'react';
import { StopNotices } from '../../components/alerts/StopNotices.jsx';
import { LoadingIndicator, Screen, ScreenHeader } from '../../components/common/index.js';
import { DraftNotices } from '../../components/draft/DraftNotices.jsx';
import { useDraft } from '../../hooks/useDraft.js';
import { QuestionPage } from './QuestionPage.jsx';
import { RunnerFooter } from './RunnerFooter.jsx';
import { RunnerHeader } from './RunnerHeader.jsx';
import { RunnerOverlay } from './RunnerOverlay.jsx';
import { useRunnerNavigation } from './useRunnerNavigation.js';

/** Every question shares this one mounted screen, so Next costs a render and not a navigation. */
export function CheckRunnerScreen({ route }) {
  const { checkId, isEditingFromSummary } = route.params;
  const draft = useDraft(checkId);
  const pageRef = useRef(null);
  const [overlayName, setOverlayName] = useState(null);
  const { closeRunner, openSummary, goBack, goNext } = useRunnerNavigation(route.params, pageRef);

  if (!draft) {
    return (
      <Screen header={<ScreenHeader title="Check" />}>
        <LoadingIndicator />
      </Screen>
    );
  }

  const { check, entries, answers } = draft;
  const entry = entries[check.questionIndex];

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
    <RunnerFooter nextLabel={isEditingFromSummary ? 'Summary' : 'Next'} onBack={goBack} onNext={goNext} />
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
        <StopNotices jsaIds={[check.jsaId]} assetId={check.assetId} isOpenOnly />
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
