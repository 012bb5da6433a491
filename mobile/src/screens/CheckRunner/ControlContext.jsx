import { SEVERITY_TONES } from '@midrail/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Badge,
  Card,
  IconLine,
  layoutStyles,
  Row,
  TextButton,
} from '../../components/common/index.js';
import { CriticalControlBadge, SeverityBadge } from '../../components/jsa/JsaSteps.jsx';
import { COLORS, TONES } from '../../constants/theme.js';

function ContextLine({ icon, color, text, badge }) {
  return (
    <IconLine icon={icon} color={color}>
      <Row isWrapping isSpread gap={4}>
        <AppText style={layoutStyles.shrink}>{text}</AppText>
        {badge}
      </Row>
    </IconLine>
  );
}

/** The step, hazard and control that a question verifies. */
export const ControlContext = memo(function ControlContext({
  step,
  hazard,
  control,
  isScheduled,
  onOpenOverlay,
}) {
  return (
    <Card style={styles.card}>
      <Row isWrapping isSpread gap={4}>
        <AppText size={12} weight="semiBold" color={COLORS.secondary} style={styles.step}>
          {step ? `Step ${step.order} · ${step.instruction}` : 'About the whole job'}
        </AppText>
        <TextButton
          label="View steps"
          size={12}
          style={styles.stepsButton}
          onPress={() => onOpenOverlay('steps')}
        />
      </Row>
      {control && (
        <>
          <ContextLine
            icon="alert-triangle"
            color={TONES[SEVERITY_TONES[hazard.severity]].color}
            text={hazard.description}
            badge={<SeverityBadge severity={hazard.severity} />}
          />
          <ContextLine
            icon="shield"
            color={COLORS.primary}
            text={control.description}
            badge={control.critical && <CriticalControlBadge />}
          />
        </>
      )}
      {isScheduled && <Badge label="Your scheduled control" icon="calendar" tone="success" />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.field },
  step: { flexGrow: 1, flexBasis: 160 },
  // The target overlaps the card's padding, so it stays glove-sized without making the card taller.
  stepsButton: { marginVertical: -14 },
});
