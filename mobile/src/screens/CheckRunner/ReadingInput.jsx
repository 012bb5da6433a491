import { describeRange, hasRange, isInRange, parseReading } from '@midrail/rules';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Badge,
  Column,
  IconButton,
  layoutStyles,
  Row,
  TextField,
} from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';
import { RangeGauge } from './RangeGauge.jsx';

function toggleSign(text) {
  return /^[-\u2212]/.test(text) ? text.slice(1) : `-${text}`;
}

function RangeBadge({ isSafe }) {
  return isSafe ? (
    <Badge label="In range" icon="check" tone="success" />
  ) : (
    <Badge label="Out of range" icon="x" tone="danger" />
  );
}

export function ReadingInput({ ref, question, value, error, onChange }) {
  const text = value ?? '';
  const { number: reading } = parseReading(text);

  // The iOS decimal pad has no minus key.
  const trailing = (
    <TextScaleLimit maxScale={1}>
      <AppText size={18} color={COLORS.secondary} numberOfLines={2} style={styles.unit}>
        {question.unit}
      </AppText>
      <IconButton
        label="Switch between plus and minus"
        style={styles.signButton}
        onPress={() => onChange(toggleSign(text.trim()))}
      >
        <AppText size={22} weight="medium">
          ±
        </AppText>
      </IconButton>
    </TextScaleLimit>
  );

  return (
    <Column gap={8}>
      <TextField
        ref={ref}
        label={question.unit ? `Reading in ${question.unit}` : 'Reading'}
        isLabelHidden
        size={36}
        weight="semiBold"
        minHeight={76}
        inputMode="decimal"
        autoCorrect={false}
        value={text}
        error={error}
        trailing={trailing}
        onChangeText={onChange}
      />
      {hasRange(question) && (
        <>
          <RangeGauge question={question} reading={reading} />
          <Row isWrapping isSpread style={styles.rangeRow}>
            <AppText color={COLORS.secondary} style={layoutStyles.shrink}>
              Safe range {describeRange(question)}
            </AppText>
            {reading !== undefined && <RangeBadge isSafe={isInRange(question, reading)} />}
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '30%' },
  signButton: { marginHorizontal: 10 },
  rangeRow: { minHeight: 26 },
});
