import { StyleSheet } from 'react-native';
import { RADII, TONES } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Column, Row } from './Layout.jsx';

export function StatusBanner({ tone, icon, title, reason }) {
  const { color, tint } = TONES[tone];
  return (
    <Row accessible gap={12} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={28} color={color} />
      <Column gap={0} isFlexible>
        <AppText size={18} weight="semiBold" color={color}>
          {title}
        </AppText>
        <AppText color={color}>{reason}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: 16, borderRadius: RADII.card } });
