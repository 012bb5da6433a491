import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';

export function ProgressBar({ label, value, max, color = COLORS.accent }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(value / max) * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.line },
  fill: { height: 8, borderRadius: RADII.pill },
});
