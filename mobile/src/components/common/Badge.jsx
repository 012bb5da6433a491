import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme.js';
import { getSurfaceStyle } from '../../utils/createStyleCache.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { layoutStyles } from './Layout.jsx';

export const Badge = memo(function Badge({ label, icon, tone = 'neutral' }) {
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, getSurfaceStyle(tint)]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText size={12} weight="semiBold" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
});
