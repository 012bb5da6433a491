import { describeRecordSubject } from '@midrail/rules';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ErrorNotice,
  Icon,
  layoutStyles,
  LoadingIndicator,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/common/index.js';
import { DraftNotices } from '../../components/draft/DraftNotices.jsx';
import { RecordList } from '../../components/record/RecordList.jsx';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useStops } from '../../hooks/useStops.js';
import { resetToHome } from '../../navigation/resetToHome.js';
import { buildDraftRecord } from '../../services/checks/submission.js';
import { UserError } from '../../services/userError.js';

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

  const footer = (
    <>
      <ErrorNotice message={submit.errorMessage} />
      <Button label="Submit" isBusy={submit.isRunning} onPress={submit.run} />
      <Row gap={6} style={styles.hint}>
        <Icon name="map-pin" size={14} color={COLORS.secondary} />
        <AppText size={12} color={COLORS.secondary} style={layoutStyles.shrink}>
          Records the time and your location
        </AppText>
      </Row>
    </>
  );

  return (
    <RecordList
      listRef={listRef}
      header={header}
      footer={footer}
      record={buildDraftRecord(draft, stops)}
      notices={<DraftNotices {...draft.check} checkId={checkId} />}
      onEditEntry={editEntry}
    />
  );
}

const styles = StyleSheet.create({ hint: { justifyContent: 'center' } });
