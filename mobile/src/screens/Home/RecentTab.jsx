import { CheckRow } from '../../components/record/CheckRow.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';
import { HomeTab } from './HomeTab.jsx';

const RECENT_CHECK_COUNT = 10;
const EMPTY_STATE = {
  icon: 'check-circle',
  title: 'No checks yet',
  message: 'Checks that you submit appear here.',
};

export function RecentTab() {
  const { records } = useServices();
  const query = useQuery(records.listChecks, { limit: RECENT_CHECK_COUNT });
  return (
    <HomeTab
      title="Recent"
      query={query}
      renderItem={(check) => <CheckRow check={check} />}
      emptyState={EMPTY_STATE}
    />
  );
}
