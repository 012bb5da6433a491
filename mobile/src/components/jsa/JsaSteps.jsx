import { SEVERITY_LABELS, SEVERITY_TONES } from '@midrail/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHROME_MAX_TEXT_SCALE, COLORS, RADII } from '../../constants/theme.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';
import { AppText, Badge, Card, Column, IconLine, layoutStyles, Row } from '../common/index.js';

export function SeverityBadge({ severity }) {
  return <Badge label={SEVERITY_LABELS[severity]} tone={SEVERITY_TONES[severity]} />;
}

export function CriticalControlBadge() {
  return <Badge label="Critical control" tone="strong" />;
}

export function ControlLine({ control }) {
  return (
    <IconLine icon="shield" color={COLORS.primary} gap={4}>
      <AppText>{control.description}</AppText>
      {control.critical && <CriticalControlBadge />}
    </IconLine>
  );
}

function HazardCard({ hazard }) {
  return (
    <Card>
      <Row isWrapping isSpread gap={6}>
        <AppText weight="semiBold" style={layoutStyles.shrink}>
          {hazard.description}
        </AppText>
        <SeverityBadge severity={hazard.severity} />
      </Row>
      {hazard.controls.map((control) => (
        <ControlLine key={control.id} control={control} />
      ))}
    </Card>
  );
}

export const JsaStep = memo(function JsaStep({ step }) {
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={styles.number}>
          <TextScaleLimit maxScale={CHROME_MAX_TEXT_SCALE}>
            <AppText weight="bold" color={COLORS.primary}>
              {step.order}
            </AppText>
          </TextScaleLimit>
        </View>
        <View style={styles.line} />
      </View>
      <Column gap={8} isFlexible>
        <AppText role="heading" aria-level={2} size={16} weight="semiBold" style={styles.instruction}>
          {step.instruction}
        </AppText>
        {step.hazards.map((hazard) => (
          <HazardCard key={hazard.id} hazard={hazard} />
        ))}
      </Column>
    </View>
  );
});

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center', gap: 6 },
  number: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primaryTint,
  },
  line: { flex: 1, width: 2, backgroundColor: COLORS.line },
  instruction: { marginTop: 4 },
});
