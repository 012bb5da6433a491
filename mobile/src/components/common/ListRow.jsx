import { StyleSheet } from 'react-native';
import { COLORS, TONES } from '../../constants/theme.js';
import { useIsNarrow } from '../../context/TextScaleContext.jsx';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { IconTile } from './IconTile.jsx';
import { Column } from './Layout.jsx';

const MIN_WIDTH_FOR_ROW = 240;

/** Icon tile, title, detail line and chevron. `isEmphasized` extends the tone to the text and the border. */
export function ListRow({
  icon,
  tone = 'success',
  title,
  detail,
  secondDetail,
  isEmphasized,
  trailing = <Icon name="chevron-right" color={COLORS.placeholder} />,
  children,
  ...cardProps
}) {
  const emphasisColor = isEmphasized ? TONES[tone].color : undefined;
  const isStacked = useIsNarrow(MIN_WIDTH_FOR_ROW);
  return (
    <Card tone={isEmphasized ? tone : 'neutral'} style={!isStacked && styles.row} {...cardProps}>
      <IconTile icon={icon} tone={tone} />
      <Column gap={2} isFlexible={!isStacked}>
        <AppText size={15} weight="semiBold" color={emphasisColor}>
          {title}
        </AppText>
        {detail ? (
          <AppText
            size={12}
            weight={isEmphasized ? 'medium' : 'regular'}
            color={emphasisColor ?? COLORS.secondary}
          >
            {detail}
          </AppText>
        ) : null}
        {secondDetail ? (
          <AppText size={12} color={COLORS.secondary}>
            {secondDetail}
          </AppText>
        ) : null}
        {children ? (
          <Column gap={6} style={styles.extra}>
            {children}
          </Column>
        ) : null}
      </Column>
      {cardProps.onPress && !isStacked && trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  extra: { marginTop: 4 },
});
