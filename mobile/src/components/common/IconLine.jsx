import { COLORS } from '../../constants/theme.js';
import { useTextScale } from '../../context/TextScaleContext.jsx';
import { Icon } from './Icon.jsx';
import { Column, Row } from './Layout.jsx';

const ICON_SIZE = 18;
const BODY_LINE_HEIGHT = 20;

/** Content led by an icon that lines up with its first line of text. */
export function IconLine({ icon, color = COLORS.secondary, gap = 2, children }) {
  const marginTop = (BODY_LINE_HEIGHT * useTextScale() - ICON_SIZE) / 2;
  return (
    <Row isTopAligned>
      <Icon name={icon} size={ICON_SIZE} color={color} style={{ marginTop }} />
      <Column gap={gap} isFlexible>
        {children}
      </Column>
    </Row>
  );
}
