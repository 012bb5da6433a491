import {
  describeRecordSubject,
  formatCount,
  hasDueDayStarted,
  isOverdue,
  isStopBlocking,
} from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Column, Icon, Row } from '../../components/common/index.js';
import { COLORS, RADII } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsNarrow } from '../../context/TextScaleContext.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useStops } from '../../hooks/useStops.js';
import { SyncChip } from './SyncChip.jsx';

const PALETTES = {
  normal: {
    fill: COLORS.primary,
    chipFill: COLORS.primaryDark,
    icon: 'shield',
    scanButton: 'primaryInverse',
    findButton: 'primaryDark',
  },
  stopped: {
    fill: COLORS.danger,
    chipFill: COLORS.dangerDark,
    icon: 'alert-octagon',
    scanButton: 'dangerDark',
    findButton: 'dangerDark',
  },
};

function describeDueChecks(dueSchedules, nowMs) {
  const occurrences = dueSchedules
    .map((schedule) => schedule.occurrences[0])
    .filter((next) => hasDueDayStarted(next, nowMs));
  if (occurrences.length === 0) return { title: 'Ready to start', detail: 'Nothing is due' };
  const overdueCount = occurrences.filter((occurrence) => isOverdue(occurrence, nowMs)).length;
  return {
    title: `${formatCount(occurrences.length, 'check')} due`,
    detail: overdueCount > 0 ? `${formatCount(overdueCount, 'is', 'are')} overdue` : 'By end of today',
  };
}

/** Returns the stop that needs this user, as `{ stop, screenName }`: their own first, then one they supervise. */
function useOpenStop() {
  const { user } = useAccount();
  const ownStop = useStops().find(isStopBlocking);
  const siteStop = useQuery(useServices().catalogue.listStopNotices).data?.find(
    ({ status }) => status === 'open',
  );
  if (ownStop) return { stop: ownStop, screenName: 'StopWork' };
  return siteStop && user.role === 'supervisor' ? { stop: siteStop, screenName: 'StopDetail' } : {};
}

export function StatusCard({ dueSchedules, nowMs }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { stop, screenName } = useOpenStop();
  const palette = stop ? PALETTES.stopped : PALETTES.normal;
  const { title, detail } = stop
    ? { title: 'Work stopped', detail: describeRecordSubject(stop) }
    : describeDueChecks(dueSchedules, nowMs);

  return (
    <Column style={[styles.card, { backgroundColor: palette.fill }]}>
      <Row gap={10} isWrapping={isNarrow} style={styles.summary}>
        {!isNarrow && (
          <View style={styles.emblem}>
            <Icon name={palette.icon} size={26} color={COLORS.inverse} />
          </View>
        )}
        <View style={styles.status}>
          <AppText size={18} weight="semiBold" color={COLORS.inverse}>
            {title}
          </AppText>
          <AppText color={COLORS.inverse}>{detail}</AppText>
        </View>
        <SyncChip backgroundColor={palette.chipFill} />
      </Row>
      {stop && (
        <Button
          label="Open the stop"
          trailingIcon="arrow-right"
          variant="dangerInverse"
          onPress={() => navigation.navigate(screenName, { stopId: stop.id })}
        />
      )}
      <Row gap={12} isWrapping>
        <Button
          label="Scan/PIN"
          icon="maximize"
          variant={palette.scanButton}
          style={styles.action}
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          label="Find"
          icon="search"
          variant={palette.findButton}
          style={styles.action}
          onPress={() => navigation.navigate('Find')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADII.sheet },
  summary: { marginVertical: 2 },
  emblem: { padding: 13, borderRadius: RADII.pill, backgroundColor: COLORS.inverseTint },
  status: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1, minWidth: '40%' },
});
