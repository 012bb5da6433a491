import { joinDetails } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { formatDateTime } from '../../utils/formatDate.js';
import { Badge, ListRow, Row } from '../common/index.js';
import { getResultStyle } from './resultStyle.js';

export function SyncBadge({ isSynced }) {
  return isSynced ? (
    <Badge label="Synced" icon="cloud" />
  ) : (
    <Badge label="Waiting to send" icon="upload-cloud" tone="warning" />
  );
}

/** A submitted check in a list. A team list names the person in place of the sync state. */
export function CheckRow({ check, isTeamList }) {
  const navigation = useNavigation();
  const { label, tone, icon } = getResultStyle(check);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={check.jsaTitle}
      detail={joinDetails(formatDateTime(check.submittedAt), isTeamList && check.userName)}
      secondDetail={joinDetails(check.assetName, check.siteName)}
      onPress={() => navigation.navigate('Record', { checkId: check.id })}
    >
      <Row gap={6} isWrapping>
        <Badge label={label} tone={tone} />
        {!isTeamList && <SyncBadge isSynced={check.state === 'synced'} />}
      </Row>
    </ListRow>
  );
}
