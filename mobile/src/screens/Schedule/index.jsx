import { useNotificationPrompt } from '../../components/alerts/useNotificationPrompt.jsx';
import { ErrorNotice, ListScreen, ScreenHeader } from '../../components/common/index.js';
import { useStartScheduledCheck } from '../../components/schedule/useStartScheduledCheck.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useNow } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { ScheduleCard } from './ScheduleCard.jsx';

const EMPTY_STATE = {
  icon: 'calendar',
  title: 'No schedules',
  message: 'Ask your administrator to schedule checks on the controls you own.',
};

export function ScheduleScreen() {
  const notificationPrompt = useNotificationPrompt();
  const query = useQuery(useServices().schedules.listSchedules);
  const nowMs = useNow();
  const start = useStartScheduledCheck();
  return (
    <>
      <ListScreen
        header={<ScreenHeader title="My Schedule" subtitle="The controls you verify" />}
        footer={start.errorMessage && <ErrorNotice message={start.errorMessage} />}
        listHeader={notificationPrompt}
        query={query}
        renderItem={(schedule) => (
          <ScheduleCard schedule={schedule} nowMs={nowMs} onPress={() => start.run(schedule)} />
        )}
        emptyState={EMPTY_STATE}
      />
      {start.dialog}
    </>
  );
}
