import { StyleSheet } from 'react-native';
import { RADII, TONES } from '../../constants/theme.js';
import { AppText, Column, Icon, Row } from '../common/index.js';

export function ResultBanner({ tone, icon, title, reason }) {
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
