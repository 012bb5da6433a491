import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { COLORS } from '../../constants/theme.js';

/** Decorative: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = COLORS.text, style }) {
  return <Feather aria-hidden name={name} size={size} color={color} style={style} />;
});
