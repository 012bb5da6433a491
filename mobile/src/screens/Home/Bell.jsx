import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/common/index.js';
import { COLORS, RADII } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';
import { isAlertUnread } from '../../services/alerts.js';

export function Bell() {
  const navigation = useNavigation();
  const unreadCount = useQuery(useServices().alerts.listAlerts).data?.filter(isAlertUnread).length;
  return (
    <IconButton
      label={unreadCount > 0 ? `Alerts, ${unreadCount} new` : 'Alerts'}
      icon="bell"
      onPress={() => navigation.navigate('Alerts')}
    >
      {unreadCount > 0 && (
        <View style={styles.count}>
          <AppText size={12} weight="semiBold" color={COLORS.inverse} isCentered>
            {unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 21,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
  },
});
