import { formatCount } from '@midrail/rules';
import {
  buildSection,
  Button,
  ErrorNotice,
  ListScreen,
  Notice,
  ScreenHeader,
  StatusBanner,
} from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useStore } from '../../hooks/useStore.js';
import { formatMoment } from '../../utils/formatDate.js';
import { SyncItemRow } from './SyncItemRow.jsx';

const EMPTY_STATE = {
  icon: 'upload-cloud',
  title: 'Nothing to send',
  message: 'Checks, photos and stops appear here on their way to the server.',
};

function describeQueue({ unsentItems, lastSyncedAt }) {
  const failedCount = unsentItems.filter((item) => item.state === 'failed').length;
  const reason = `Last successful sync at ${formatMoment(lastSyncedAt)}`;
  if (failedCount > 0)
    return {
      tone: 'danger',
      icon: 'alert-triangle',
      title: `${formatCount(failedCount, 'item')} failed`,
      reason,
    };
  if (unsentItems.length > 0) {
    return {
      tone: 'warning',
      icon: 'upload-cloud',
      title: `${formatCount(unsentItems.length, 'item')} queued`,
      reason,
    };
  }
  return { tone: 'success', icon: 'check-circle', title: 'Everything is sent', reason };
}

export function SyncScreen() {
  const { queueStatus, sync, connectivity } = useServices();
  const query = useQuery(queueStatus.getQueue);
  const isOnline = useStore(connectivity, (state) => state.isOnline);
  const pullError = useStore(sync.store, (state) => state.pullError);
  const retry = useAction(queueStatus.retryItems);
  const { unsentItems = [], completedItems = [] } = query.data ?? {};

  return (
    <ListScreen
      header={<ScreenHeader title="Sync" subtitle="What this phone sends" />}
      footer={
        <>
          <ErrorNotice message={retry.errorMessage} />
          <Button
            label={unsentItems.length > 0 ? 'Retry' : 'Sync now'}
            icon="refresh-cw"
            isBusy={retry.isRunning}
            onPress={retry.run}
          />
        </>
      }
      listHeader={
        <>
          {query.data && <StatusBanner {...describeQueue(query.data)} />}
          {isOnline ? (
            <ErrorNotice title="The last sync failed" message={pullError} />
          ) : (
            <Notice
              tone="neutral"
              icon="wifi-off"
              title="You are offline"
              message="Your work is saved on this phone, and goes by itself when you reconnect."
            />
          )}
        </>
      }
      query={query}
      items={[...buildSection('To send', unsentItems), ...buildSection('Sent', completedItems)]}
      renderItem={(item) => <SyncItemRow item={item} isOnline={isOnline} />}
      emptyState={EMPTY_STATE}
      onRefresh={sync.syncNow}
    />
  );
}
