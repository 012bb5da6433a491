import {
  formatAnswerValue,
  formatQuestionTitle,
  getAnswerTone,
  isBlank,
  joinDetails,
  listAnswerRemarks,
} from '@midrail/rules';
import { OUTCOME_ICONS } from '../../constants/statusIcons.js';
import { COLORS } from '../../constants/theme.js';
import { formatMoment, formatTime } from '../../utils/formatDate.js';
import { AppText, Badge, Card, Icon, IconLine, ListRow, Row, TextButton } from '../common/index.js';
import { PhotoStrip } from '../photos/PhotoStrip.jsx';

export function getEntryStyle(entry) {
  return { icon: OUTCOME_ICONS[entry.outcome], tone: getAnswerTone(entry) };
}

/** An answer with its remarks, comment and photos. */
export function AnswerCard({ entry, record, onEdit }) {
  const { question, answer, needsAttention, outcome } = entry;
  const valueText = formatAnswerValue(question, answer.value);
  const attentionTone = outcome === 'fail' ? 'danger' : 'warning';
  return (
    <Card tone={needsAttention ? attentionTone : 'neutral'}>
      <AppText size={15} weight="semiBold">
        {formatQuestionTitle(entry)}
      </AppText>
      {question.type === 'text' && <AppText>{valueText}</AppText>}
      <Row isWrapping isSpread>
        <Row isWrapping>
          {question.type !== 'text' && <Badge label={valueText} {...getEntryStyle(entry)} />}
          <AppText size={12} color={COLORS.secondary}>
            {answer.answeredAt && formatTime(answer.answeredAt)}
          </AppText>
        </Row>
        {onEdit && (
          <TextButton
            label="Edit"
            icon="edit-2"
            aria-label={`Edit question ${entry.index + 1}`}
            style={{ marginVertical: -12 }}
            onPress={onEdit}
          />
        )}
      </Row>
      {listAnswerRemarks(entry, formatMoment).map((remark, index) => (
        <IconLine key={index} icon="info" color={COLORS.warning}>
          <AppText color={COLORS.warning}>{remark}</AppText>
        </IconLine>
      ))}
      {!isBlank(answer.comment) && <AppText color={COLORS.secondary}>{answer.comment}</AppText>}
      <PhotoStrip photoIds={answer.photoIds} record={record} />
    </Card>
  );
}

/** A one-line answer. Evidence that "Needs attention" does not already show gets a full card. */
export function AnswerRow({ entry, record, onEdit }) {
  const { question, answer, needsAttention } = entry;
  const hasEvidence = answer && (!isBlank(answer.comment) || answer.photoIds.length > 0);
  if (hasEvidence && !needsAttention) return <AnswerCard entry={entry} record={record} onEdit={onEdit} />;
  return (
    <ListRow
      {...getEntryStyle(entry)}
      title={formatQuestionTitle(entry)}
      detail={joinDetails(
        formatAnswerValue(question, answer?.value),
        answer?.answeredAt && formatTime(answer.answeredAt),
      )}
      trailing={<Icon name="edit-2" size={18} color={COLORS.primary} />}
      onPress={onEdit}
    />
  );
}
