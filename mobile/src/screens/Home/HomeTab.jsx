import { useNavigationState } from '@react-navigation/native';
import { useNotificationPrompt } from '../../components/alerts/useNotificationPrompt.jsx';
import { ListScreen, SectionTitle } from '../../components/common/index.js';
import { SaveFailureNotice } from '../../components/draft/SaveFailureNotice.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { ActionTiles } from './ActionTiles.jsx';
import { Greeting } from './Greeting.jsx';
import { StatusCard } from './StatusCard.jsx';
import { useDueSchedules } from './useDueSchedules.js';

function HomeOverview() {
  const { user } = useAccount();
  const { query, dueSchedules, nowMs } = useDueSchedules();
  const notificationPrompt = useNotificationPrompt();
  const hasSchedules = query.data?.length > 0;
  return (
    <>
      <SaveFailureNotice />
      <StatusCard dueSchedules={dueSchedules} nowMs={nowMs} />
      {(hasSchedules || user.role === 'supervisor') && notificationPrompt}
      <ActionTiles hasSchedules={hasSchedules} />
    </>
  );
}

/** What the three tabs share: the greeting, the status card and the tiles, above a titled list. */
export function HomeTab({ title, notice, ...listProps }) {
  const isSelected = useNavigationState((state) => state.routes[state.index].name === title);
  // A hidden tab's copy of the buttons must not take keyboard focus.
  if (!isSelected) return null;

  const listHeader = (
    <>
      <HomeOverview />
      <SectionTitle>{title}</SectionTitle>
      {notice}
    </>
  );
  return <ListScreen isAboveTabBar header={<Greeting />} listHeader={listHeader} {...listProps} />;
}
