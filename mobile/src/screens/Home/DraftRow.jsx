import { describeRecordSubject, findBlockingStop, joinDetails } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge, IconButton, ListRow, ProgressBar } from '../../components/common/index.js';
import { JSA_UPDATED_MESSAGE } from '../../components/draft/DraftNotices.jsx';
import { COLORS, MIN_TARGET_SIZE } from '../../constants/theme.js';
import { useStops } from '../../hooks/useStops.js';
import { formatDateTime } from '../../utils/formatDate.js';

export function DraftRow({ draft, onDelete }) {
  const navigation = useNavigation();
  const isStopped = findBlockingStop(useStops(), draft) !== null;
  const { answeredCount, questionCount } = draft;
  const title = describeRecordSubject(draft);

  // The delete button is a sibling of the row: a screen reader cannot reach a button inside a button.
  return (
    <View>
      <ListRow
        icon={isStopped ? 'alert-octagon' : 'edit-3'}
        tone={isStopped ? 'danger' : 'success'}
        isEmphasized={isStopped}
        title={title}
        detail={joinDetails(`${answeredCount} of ${questionCount} answered`, formatDateTime(draft.startedAt))}
        trailing={<View style={styles.deleteSpace} />}
        onPress={() => navigation.navigate('CheckRunner', { checkId: draft.id })}
      >
        <ProgressBar
          label="Questions answered"
          value={answeredCount}
          max={questionCount}
          color={isStopped ? COLORS.danger : undefined}
        />
        {isStopped && <Badge label="Stopped" icon="pause" tone="danger" />}
        {draft.latestVersion > draft.jsaVersion && <Badge label={JSA_UPDATED_MESSAGE} tone="warning" />}
      </ListRow>
      <IconButton
        label={`Delete draft of ${title}`}
        icon="trash-2"
        color={COLORS.secondary}
        style={styles.deleteButton}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  deleteSpace: { width: MIN_TARGET_SIZE - 4 },
  deleteButton: { position: 'absolute', top: 12, right: 12 },
});
