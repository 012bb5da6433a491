import { COLORS } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { IconLine } from './IconLine.jsx';

/** A card of `{ icon, title?, text, isWarning? }` lines. Falsy entries are skipped. */
export function FactList({ facts }) {
  return (
    <Card>
      {facts.filter(Boolean).map(({ icon, title, text, isWarning }) => {
        const color = isWarning ? COLORS.warning : undefined;
        return (
          <IconLine key={icon} icon={icon} color={color} gap={0}>
            {title && <AppText weight="semiBold">{title}</AppText>}
            <AppText color={title ? COLORS.secondary : color}>{text}</AppText>
          </IconLine>
        );
      })}
    </Card>
  );
}
