import { findLengthError, isBlank } from '@midrail/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, layoutStyles, TextField, Touchable } from '../../components/common/index.js';
import { PhotoField } from '../../components/photos/PhotoField.jsx';
import { StopCause } from '../../components/record/StopCause.jsx';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';

export function StopCommentField({ stop, error }) {
  const { stopWork } = useServices();
  return (
    <TextField
      label={stop.questionId ? 'Comment' : 'Describe the hazard'}
      multiline
      minHeight={76}
      placeholder="What did you find?"
      value={stop.comment}
      error={error ?? findLengthError(stop.comment)}
      onChangeText={(text) => stopWork.setStopComment(stop.id, text)}
      onBlur={stopWork.finishStopEdits}
    />
  );
}

export function EvidenceCard({ stop, isEditable }) {
  const hasEvidence = !isBlank(stop.comment) || stop.photoIds.length > 0;
  const [isExpanded, setIsExpanded] = useState(!stop.questionId || hasEvidence);
  return (
    <Card style={styles.card}>
      <StopCause stop={stop} />
      {isExpanded && isEditable ? (
        <>
          <StopCommentField stop={stop} />
          <PhotoField target={{ checkId: stop.checkId, stopId: stop.id }} photoIds={stop.photoIds} />
        </>
      ) : (
        <Touchable style={styles.expander} onPress={() => setIsExpanded(true)}>
          <Icon name="camera" />
          <AppText weight="semiBold" style={layoutStyles.fill}>
            Add a comment or photo
          </AppText>
          <Icon name="chevron-right" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16, borderWidth: 0 },
  expander: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: -14,
    borderTopWidth: 1,
    borderTopColor: COLORS.line,
  },
});
