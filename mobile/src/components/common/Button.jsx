import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';
import { getSurfaceStyle } from '../../utils/createStyleCache.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { layoutStyles } from './Layout.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  primary: { color: COLORS.inverse, backgroundColor: COLORS.primary },
  primaryDark: { color: COLORS.inverse, backgroundColor: COLORS.primaryDark },
  primaryInverse: { color: COLORS.primary, backgroundColor: COLORS.page },
  secondary: { color: COLORS.text, backgroundColor: COLORS.page, borderColor: COLORS.strongLine },
  danger: { color: COLORS.inverse, backgroundColor: COLORS.danger },
  dangerDark: { color: COLORS.inverse, backgroundColor: COLORS.dangerDark },
  dangerInverse: { color: COLORS.danger, backgroundColor: COLORS.page },
  dangerOutline: { color: COLORS.inverse, backgroundColor: COLORS.danger, borderColor: COLORS.inverse },
};

export function Button({
  label,
  detail,
  icon,
  trailingIcon,
  variant = 'primary',
  isBusy,
  onPress,
  style,
  ...touchableProps
}) {
  const { color, backgroundColor, borderColor = backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, getSurfaceStyle(backgroundColor, borderColor), style]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText size={16} weight="semiBold" color={color} isCentered style={layoutStyles.shrink}>
        {label}
        {detail && <AppText color={COLORS.secondary}>{`  ${detail}`}</AppText>}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

export function TextButton({
  label,
  icon,
  size = 14,
  color = COLORS.primary,
  onPress,
  style,
  ...touchableProps
}) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.textButton, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText size={size} weight="semiBold" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

export const IconButton = memo(function IconButton({
  label,
  icon,
  color,
  onPress,
  style,
  children,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      {children}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  textButton: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  iconButton: { alignItems: 'center', borderRadius: RADII.pill, backgroundColor: COLORS.fill },
});
