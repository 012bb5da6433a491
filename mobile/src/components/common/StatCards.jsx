import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { useIsNarrow } from '../../context/TextScaleContext.jsx';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Row } from './Layout.jsx';

const MIN_WIDTH_FOR_ONE_ROW = 300;

/** `stats` is a list of `{ label, value, color? }`. */
export function StatCards({ stats }) {
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_ONE_ROW);
  return (
    <Row isWrapping style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <Card key={label} accessible style={[styles.card, isNarrow && styles.halfWidth]}>
          <AppText size={24} weight="bold" color={value ? color : undefined}>
            {value}
          </AppText>
          <AppText size={12} color={COLORS.secondary} isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
  halfWidth: { flexBasis: '40%' },
});
