import { AppText, Column } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useAccount } from '../../hooks/useAccount.js';

export function Greeting() {
  const { user, sites } = useAccount();
  const [firstName] = user.displayName.split(' ');
  return (
    <Column gap={0}>
      <AppText role="heading" size={28} weight="bold" numberOfLines={1}>
        Hello {firstName}
      </AppText>
      <AppText color={COLORS.secondary} numberOfLines={1}>
        {sites.map((site) => site.name).join(', ') || 'No sites yet'}
      </AppText>
    </Column>
  );
}
