import { memo } from 'react';
import { Text } from 'react-native';
import { COLORS, FONT_FAMILIES } from '../../constants/theme.js';
import { useTextScale } from '../../context/TextScaleContext.jsx';
import { createStyleCache } from '../../utils/createStyleCache.js';

const BODY_SIZE = 16;

/** Like the system's own scaling, headings grow by the same number of points as body text, not in proportion. */
export function buildTextStyle({ size, weight, color, scale }) {
  const fontSize = Math.round(size + Math.min(size, BODY_SIZE) * (scale - 1));
  const lineHeight = Math.round(fontSize * (size > 18 ? 1.3 : 1.45));
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, color };
}

const getTextStyle = createStyleCache((size, weight, color, scale, isCentered) => ({
  ...buildTextStyle({ size, weight, color, scale }),
  ...(isCentered && { textAlign: 'center' }),
}));

export const AppText = memo(function AppText({
  size = 14,
  weight = 'regular',
  color = COLORS.text,
  isCentered,
  style,
  ...textProps
}) {
  const textStyle = getTextStyle(size, weight, color, useTextScale(), isCentered);
  // The scale already includes the system's setting.
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
});
