import { StyleSheet, View } from 'react-native';
import { createStyleCache } from '../../utils/createStyleCache.js';

const getGapStyle = createStyleCache((gap) => ({ gap }));

export function Column({ gap = 12, isFlexible, style, ...viewProps }) {
  return <View style={[getGapStyle(gap), isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({ gap = 8, isWrapping, isSpread, isTopAligned, style, ...viewProps }) {
  const modifiers = [
    isWrapping && styles.wrapping,
    isSpread && styles.spread,
    isTopAligned && styles.topAligned,
  ];
  return <View style={[styles.row, getGapStyle(gap), modifiers, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  topAligned: { alignItems: 'flex-start' },
});

export const layoutStyles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
