import { describeRecordSubject } from '@midrail/rules';
import { useEffect, useRef } from 'react';
import { LoadingIndicator, Screen, ScreenHeader } from '../../components/common/index.js';
import { DraftNotices } from '../../components/draft/DraftNotices.jsx';
import { RecordList } from '../../components/record/RecordList.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useBackGuard } from '../../hooks/useBackGuard.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useStops } from '../../hooks/useStops.js';
import { resetToHome } from '../../navigation/resetToHome.js';
import { buildDraftRecord } from '../../services/checks/submission.js';
import { UserError } from '../../services/userError.js';
import { SubmitFooter } from './SubmitFooter.jsx';

export function SummaryScreen({ route, navigation }) {
  const { checkId } = route.params;
  const { runner, submission } = useServices();
  const draft = useDraft(checkId);
  const stops = useStops();
  const listRef = useRef(null);

  useEffect(() => submission.prefetchPosition(), [submission]);

  const submit = useAction(async () => {
    if (!(await submission.submitDraft(checkId))) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
      throw new UserError('Not submitted. Finish the questions listed above.');
    }
    resetToHome(navigation, {
      tab: 'Recent',
      route: { name: 'Record', params: { checkId, isJustSubmitted: true } },
    });
  });

  // The draft ignores edits while it is being submitted, so the runner must stay out of reach.
  useBackGuard(() => !submit.isRunning);
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !submit.isRunning }),
    [navigation, submit.isRunning],
  );

  function editEntry({ index }) {
    if (runner.goToQuestion(checkId, index))
      navigation.popTo('CheckRunner', { checkId, isEditingFromSummary: true });
  }

  const header = <ScreenHeader title="Summary" subtitle={draft && describeRecordSubject(draft.check)} />;
  if (!draft) {
    return (
      <Screen header={header}>
        <LoadingIndicator />
      </Screen>
    );
  }

  return (
    <RecordList
      listRef={listRef}
      header={header}
      footer={<SubmitFooter submit={submit} />}
      record={buildDraftRecord(draft, stops)}
      notices={<DraftNotices {...draft.check} checkId={checkId} />}
      onEditEntry={editEntry}
    />
  );
}
