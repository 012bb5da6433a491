import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme.js';
import { Icon } from './Icon.jsx';

export function IconTile({ icon, tone = 'success', size = 44 }) {
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field },
});
