import { describeRecordSubject } from '@midrail/rules';
import {
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  QueryStatus,
  Screen,
  ScreenHeader,
} from '../../components/common/index.js';
import { RecordDetails } from '../../components/record/RecordDetails.jsx';
import { RecordList } from '../../components/record/RecordList.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useQuery } from '../../hooks/useQuery.js';

function DeliveryStatus({ isSynced }) {
  if (isSynced) {
    return (
      <Notice
        role="status"
        tone="neutral"
        icon="cloud"
        title="Submitted and sent"
        message="The server has this check."
      />
    );
  }
  return (
    <Notice
      role="status"
      icon="upload-cloud"
      title="Submitted, waiting to send"
      message="It is saved on this phone and goes as soon as there is a connection."
    />
  );
}

/** The read-only Summary of a submitted check. */
export function RecordScreen({ route, navigation }) {
  const { checkId, isJustSubmitted } = route.params;
  const { records, recordSharing } = useServices();
  const query = useQuery(records.getRecord, checkId);
  const record = query.data;
  const share = useAction(() => recordSharing.shareRecord(record));

  const header = (
    <ScreenHeader title="Summary" subtitle={record && describeRecordSubject(record)}>
      {record && (
        <IconButton label="Share as PDF" icon={share.isRunning ? 'loader' : 'share-2'} onPress={share.run} />
      )}
    </ScreenHeader>
  );
  if (!record) {
    return (
      <Screen header={header}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const isSynced = record.state === 'synced';
  return (
    <RecordList
      header={
        <>
          {header}
          <ErrorNotice message={share.errorMessage} />
        </>
      }
      footer={isJustSubmitted && <Button label="Done" onPress={navigation.goBack} />}
      record={record}
      notices={(isJustSubmitted || !isSynced) && <DeliveryStatus isSynced={isSynced} />}
      details={<RecordDetails record={record} />}
    />
  );
}
