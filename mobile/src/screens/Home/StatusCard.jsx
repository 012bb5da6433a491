import { describeRecordSubject, isStopBlocking } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Column, Icon, Row } from '../../components/common/index.js';
import { COLORS, RADII } from '../../constants/theme.js';
import { useStops } from '../../hooks/useStops.js';

const PALETTES = {
  normal: {
    backgroundColor: COLORS.primary,
    icon: 'shield',
    lightButton: 'primaryInverse',
    darkButton: 'primaryDark',
  },
  stopped: {
    backgroundColor: COLORS.danger,
    icon: 'alert-octagon',
    lightButton: 'dangerDark',
    darkButton: 'dangerDark',
  },
};

export function StatusCard() {
  const navigation = useNavigation();
  const stop = useStops().find(isStopBlocking);
  const { backgroundColor, icon, darkButton } = stop ? PALETTES.stopped : PALETTES.normal;
  const { title, detail } = stop
    ? { title: 'Work stopped', detail: describeRecordSubject(stop) }
    : { title: 'Ready to start', detail: 'No checks due' };

  return (
    <Column gap={16} style={[styles.card, { backgroundColor }]}>
      <Row gap={12} isWrapping>
        <View style={styles.emblem}>
          <Icon name={icon} size={26} color={COLORS.inverse} />
        </View>
        <View style={styles.status}>
          <AppText size={18} weight="semiBold" color={COLORS.inverse}>
            {title}
          </AppText>
          <AppText color={COLORS.inverse}>{detail}</AppText>
        </View>
      </Row>
      {stop && (
        <Button
          label="Open the stop"
          variant="dangerInverse"
          onPress={() => navigation.navigate('StopWork', { stopId: stop.id })}
        />
      )}
      <Row gap={12} isWrapping>
        <Button
          label="Find"
          icon="search"
          variant={darkButton}
          style={styles.action}
          onPress={() => navigation.navigate('Find')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, borderRadius: RADII.sheet },
  emblem: { padding: 13, borderRadius: RADII.pill, backgroundColor: COLORS.inverseTint },
  status: { flexGrow: 1, flexBasis: 120 },
  action: { flexGrow: 1, minWidth: '45%' },
});
