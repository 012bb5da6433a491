import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TONES } from '../../constants/theme.js';
import { getSurfaceStyle } from '../../utils/createStyleCache.js';
import { Touchable } from './Touchable.jsx';

/** A hairline card. It is a button when it has `onPress`. */
export function Card({ tone = 'neutral', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, getSurfaceStyle(COLORS.page, TONES[tone].line), style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 14, borderWidth: 1, borderRadius: RADII.card },
});
