import { isInRange } from '@midrail/rules';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';

// The percentage of the track shown as unsafe beyond each limit.
const UNSAFE_PERCENT = 22;
const MARKER_SIZE = 22;

function calculateLayout({ min, max }, reading) {
  const startPercent = min === null ? 0 : UNSAFE_PERCENT;
  const endPercent = max === null ? 100 : 100 - UNSAFE_PERCENT;
  // With one limit, its own magnitude sets the scale.
  const span = (min !== null && max !== null ? max - min : Math.abs(min ?? max)) || 1;
  const fraction = (reading - (min ?? max - span)) / span;
  const markerPercent = Math.min(97, Math.max(3, startPercent + fraction * (endPercent - startPercent)));
  return { startPercent, endPercent, markerPercent };
}

/** Shows where `reading` lies against the question's limits. `reading` is undefined until it parses. */
export function RangeGauge({ question, reading }) {
  const { startPercent, endPercent, markerPercent } = calculateLayout(question, reading);
  const borderColor = isInRange(question, reading) ? COLORS.primary : COLORS.danger;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View
          style={[styles.safeRange, { left: `${startPercent}%`, width: `${endPercent - startPercent}%` }]}
        />
      </View>
      {reading !== undefined && <View style={[styles.marker, { left: `${markerPercent}%`, borderColor }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 10, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: COLORS.dangerTrack },
  safeRange: { height: 10, backgroundColor: COLORS.accent },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 5,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.page,
  },
});
