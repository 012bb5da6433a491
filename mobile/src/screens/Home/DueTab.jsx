import { joinDetails, RECURRENCE_LABELS } from '@midrail/rules';
import { ErrorNotice, ListRow } from '../../components/common/index.js';
import { getDueStyle } from '../../components/schedule/dueStyle.js';
import { useStartScheduledCheck } from '../../components/schedule/useStartScheduledCheck.jsx';
import { HomeTab } from './HomeTab.jsx';
import { useDueSchedules } from './useDueSchedules.js';

const EMPTY_STATE = {
  icon: 'calendar',
  title: 'You are up to date',
  message: 'No checks due. Scan an asset or search for a JSA to start.',
};

export function DueTab() {
  const { query, nowMs, dueSchedules } = useDueSchedules();
  const start = useStartScheduledCheck();

  function renderSchedule(schedule) {
    const { label, icon, tone } = getDueStyle(schedule.occurrences[0], nowMs);
    return (
      <ListRow
        icon={icon}
        tone={tone}
        isEmphasized={tone === 'danger'}
        title={schedule.controlDescription}
        detail={joinDetails(label, RECURRENCE_LABELS[schedule.recurrence])}
        secondDetail={joinDetails(schedule.jsaTitle, schedule.siteName)}
        onPress={() => start.run(schedule)}
      />
    );
  }

  return (
    <>
      <HomeTab
        title="Due"
        notice={<ErrorNotice message={start.errorMessage} />}
        query={query}
        items={dueSchedules}
        renderItem={renderSchedule}
        emptyState={EMPTY_STATE}
      />
      {start.dialog}
    </>
  );
}
