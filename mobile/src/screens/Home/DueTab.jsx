import { HomeTab } from './HomeTab.jsx';

const EMPTY_STATE = {
  icon: 'calendar',
  title: 'Nothing due',
  message: 'No checks due. Scan an asset or search for a JSA to start.',
};

export function DueTab() {
  return <HomeTab title="Due" items={[]} emptyState={EMPTY_STATE} />;
}
