import { BRAND_MARK } from '@midrail/rules';
import { Path, Rect, Svg } from 'react-native-svg';
import { COLORS } from '../../constants/theme.js';

export function BrandMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      <Rect width="100%" height="100%" rx={16} fill={COLORS.primary} />
      <Path
        d={BRAND_MARK.path}
        fill="none"
        stroke={COLORS.inverse}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
