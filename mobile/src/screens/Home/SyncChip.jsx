import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../components/common/index.js';
import { COLORS, RADII } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';

function describeQueue({ unsentCount, failedCount }) {
  if (failedCount > 0) return { label: `${unsentCount} not sent`, icon: 'alert-triangle' };
  if (unsentCount > 0) return { label: `${unsentCount} to send`, icon: 'upload-cloud' };
  return { label: 'All sent', icon: 'cloud' };
}

export function SyncChip({ backgroundColor }) {
  const navigation = useNavigation();
  const { data: counts } = useQuery(useServices().queueStatus.countUnsentItems);
  const { label, icon } = counts ? describeQueue(counts) : { label: 'Sync', icon: 'cloud' };
  return (
    <Touchable aria-label={`Sync: ${label}`} onPress={() => navigation.navigate('Sync')}>
      <Row gap={6} style={[styles.chip, counts?.failedCount > 0 ? styles.failedChip : { backgroundColor }]}>
        <Icon name={icon} size={16} color={COLORS.inverse} />
        <AppText size={12} weight="semiBold" color={COLORS.inverse}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: RADII.pill },
  failedChip: { borderWidth: 1.5, borderColor: COLORS.inverse, backgroundColor: COLORS.danger },
});
