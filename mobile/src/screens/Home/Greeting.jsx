import { getInitials } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconButton, Row } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useAccount } from '../../hooks/useAccount.js';

export function Greeting() {
  const navigation = useNavigation();
  const { user, sites } = useAccount();
  const [firstName] = user.displayName.split(' ');
  const initials = getInitials(user.displayName);
  return (
    <Row>
      <Column gap={0} isFlexible>
        <AppText role="heading" size={28} weight="bold" numberOfLines={1}>
          Hello {firstName}
        </AppText>
        <AppText color={COLORS.secondary} numberOfLines={1}>
          {sites.map((site) => site.name).join(', ') || 'No sites yet'}
        </AppText>
      </Column>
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
