import { getInitials } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Column, IconButton, layoutStyles, Row } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useIsOffline } from '../../hooks/useIsOffline.js';
import { Bell } from './Bell.jsx';

export function Greeting() {
  const navigation = useNavigation();
  const { user, sites } = useAccount();
  const isOffline = useIsOffline();
  const [firstName] = user.displayName.split(' ');
  const initials = getInitials(user.displayName);
  return (
    <Row>
      <Column gap={0} isFlexible>
        <AppText role="heading" size={28} weight="bold" numberOfLines={1}>
          Hello {firstName}
        </AppText>
        <Row gap={6}>
          {isOffline && <Badge label="Offline" icon="wifi-off" tone="warning" />}
          <AppText color={COLORS.secondary} numberOfLines={1} style={layoutStyles.shrink}>
            {sites.map((site) => site.name).join(', ') || 'No sites yet'}
          </AppText>
        </Row>
      </Column>
      <Bell />
      <IconButton
        label={`Profile, ${initials}`}
        style={styles.avatar}
        onPress={() => navigation.navigate('Profile')}
      >
        <AppText weight="semiBold" color={COLORS.primary}>
          {initials}
        </AppText>
      </IconButton>
    </Row>
  );
}

const styles = StyleSheet.create({ avatar: { backgroundColor: COLORS.primaryTint } });
