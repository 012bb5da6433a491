import { EMPLOYMENT_LABELS, joinDetails, ROLE_LABELS } from '@midrail/rules';
import { useState } from 'react';
import packageJson from '../../../package.json';
import {
  AppText,
  Button,
  ChipGroup,
  ErrorNotice,
  FactList,
  ListRow,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useAction } from '../../hooks/useAction.js';
import { useStore } from '../../hooks/useStore.js';
import { PasswordSheet } from './PasswordSheet.jsx';
import { SignOutDialog } from './SignOutDialog.jsx';

const TEXT_SCALE_OPTIONS = [
  { value: 1, label: 'Standard' },
  { value: 1.25, label: 'Large' },
  { value: 1.5, label: 'Larger' },
  { value: 2, label: 'Largest' },
];

const COLLECTED_DATA = [
  { icon: 'user', title: 'Your name and email', text: 'To sign you in, and to show who made each check.' },
  {
    icon: 'check-square',
    title: 'Answers, comments and stops',
    text: 'Your organisation keeps them as its safety record.',
  },
  {
    icon: 'camera',
    title: 'Photos you attach',
    text: 'As evidence. No other picture on this phone is read.',
  },
  {
    icon: 'map-pin',
    title: 'Your location when you submit',
    text: 'To show where the check was made. You are not tracked.',
  },
];

export function ProfileScreen() {
  const { preferences } = useServices();
  const { user, sites } = useAccount();
  const textScale = useStore(preferences.store, (state) => state.textScale);
  const scaleChange = useAction(preferences.setTextScale);
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);

  const accountFacts = [
    {
      icon: 'user',
      title: user.displayName,
      text: joinDetails(ROLE_LABELS[user.role], EMPLOYMENT_LABELS[user.employment]),
    },
    { icon: 'mail', text: user.email },
    {
      icon: 'map',
      text: sites.map((site) => site.name).join(', ') || 'No sites yet. Ask your administrator.',
    },
  ];

  return (
    <>
      <Screen header={<ScreenHeader title="Profile" subtitle="Your account and this phone" />}>
        <FactList facts={accountFacts} />
        <ListRow
          icon="lock"
          title="Change password"
          detail="Needs a connection"
          onPress={() => setOverlayName('password')}
        />
        <Button
          label="Sign out"
          icon="log-out"
          variant="secondary"
          onPress={() => setOverlayName('signOut')}
        />
        <SectionTitle>Text size</SectionTitle>
        <ChipGroup
          label="Text size"
          options={TEXT_SCALE_OPTIONS}
          value={textScale}
          onChange={scaleChange.run}
        />
        <ErrorNotice message={scaleChange.errorMessage} />
        <SectionTitle>What Midrail collects</SectionTitle>
        <FactList facts={COLLECTED_DATA} />
        <AppText size={12} color={COLORS.secondary} isCentered>
          Midrail {packageJson.version}
        </AppText>
      </Screen>
      {overlayName === 'password' && <PasswordSheet onClose={closeOverlay} />}
      {overlayName === 'signOut' && <SignOutDialog onClose={closeOverlay} />}
    </>
  );
}
