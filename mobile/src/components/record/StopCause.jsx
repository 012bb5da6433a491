import { describeStopCause } from '@midrail/rules';
import { COLORS } from '../../constants/theme.js';
import { AppText, Column } from '../common/index.js';

export function StopCause({ stop }) {
  const { heading, title, detail } = describeStopCause(stop);
  return (
    <Column gap={4}>
      <AppText size={12} weight="semiBold" color={COLORS.danger}>
        {heading}
      </AppText>
      <AppText size={18} weight="semiBold">
        {title}
      </AppText>
      {detail && <AppText color={COLORS.secondary}>{detail}</AppText>}
    </Column>
  );
}
