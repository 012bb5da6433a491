import { joinDetails } from '@midrail/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Icon,
  IconButton,
  layoutStyles,
  ProgressBar,
  Row,
  TextButton,
  Touchable,
} from '../../components/common/index.js';
import { COLORS, RADII } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsNarrow } from '../../context/TextScaleContext.jsx';
import { useStore } from '../../hooks/useStore.js';

const MIN_WIDTH_FOR_FULL_LABELS = 375;

const SAVE_STATUS_STYLES = {
  saved: { label: 'Saved', icon: 'check', iconColor: COLORS.primary, color: COLORS.secondary },
  saving: { label: 'Saving', icon: 'more-horizontal', iconColor: COLORS.secondary, color: COLORS.secondary },
  failed: { label: 'Not saved', icon: 'alert-circle', iconColor: COLORS.danger, color: COLORS.danger },
};

const SaveStatus = memo(function SaveStatus({ subject }) {
  const saveStatus = useStore(useServices().checkStore, (state) => state.saveStatus);
  const { label, icon, iconColor, color } = SAVE_STATUS_STYLES[saveStatus];
  return (
    <Row gap={4}>
      <Icon name={icon} size={14} color={iconColor} />
      <AppText size={12} color={color} numberOfLines={1} style={layoutStyles.shrink}>
        {joinDetails(label, subject)}
      </AppText>
    </Row>
  );
});

const StopButton = memo(function StopButton({ isNarrow, onOpenOverlay }) {
  return (
    <TextButton
      aria-label="Stop work"
      label={isNarrow ? 'Stop' : 'Stop work'}
      icon="alert-octagon"
      color={COLORS.danger}
      style={styles.stopButton}
      onPress={() => onOpenOverlay('stopConfirmation')}
    />
  );
});

export const RunnerHeader = memo(function RunnerHeader({
  questionNumber,
  questionCount,
  subject,
  onClose,
  onOpenOverlay,
}) {
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_FULL_LABELS);
  const position = `${questionNumber} of ${questionCount}`;
  return (
    <>
      <Row gap={10}>
        <IconButton label="Close check" icon="x" onPress={onClose} />
        <Touchable
          accessibilityHint="Shows all questions"
          style={layoutStyles.fill}
          onPress={() => onOpenOverlay('questions')}
        >
          <Row gap={2}>
            <AppText size={16} weight="semiBold" style={layoutStyles.shrink}>
              {isNarrow ? position : `Question ${position}`}
            </AppText>
            <Icon name="chevron-down" size={16} color={COLORS.secondary} />
          </Row>
          <SaveStatus subject={subject} />
        </Touchable>
        <StopButton isNarrow={isNarrow} onOpenOverlay={onOpenOverlay} />
      </Row>
      <ProgressBar label="Check progress" value={questionNumber} max={questionCount} />
    </>
  );
});

const styles = StyleSheet.create({
  stopButton: { paddingHorizontal: 14, borderRadius: RADII.pill, backgroundColor: COLORS.dangerTint },
});
