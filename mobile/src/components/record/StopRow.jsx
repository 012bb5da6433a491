import { describeRecordSubject, describeStopCause, joinDetails, STOP_STATUS_TONES } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { COLORS } from '../../constants/theme.js';
import { formatDateTime } from '../../utils/formatDate.js';
import { AppText, Badge, ListRow, Row } from '../common/index.js';
import { SyncBadge } from './CheckRow.jsx';
import { StopStatusBadge } from './StopCard.jsx';

export function StopRow({ stop, isTeamList }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="alert-octagon"
      tone={STOP_STATUS_TONES[stop.status]}
      isEmphasized={stop.status === 'open'}
      title={`Stop: ${describeStopCause(stop).title}`}
      detail={joinDetails(formatDateTime(stop.raisedAt), isTeamList && stop.userName)}
      secondDetail={describeRecordSubject(stop)}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
    >
      <Row gap={6} isWrapping>
        <StopStatusBadge status={stop.status} />
        {!stop.receivedAt && <SyncBadge isSynced={false} />}
        {isTeamList && !stop.seenAt && !stop.resolvedAt && <Badge label="Not seen yet" icon="eye-off" />}
      </Row>
      {stop.resolvedAt && (
        <AppText size={12} color={COLORS.secondary} numberOfLines={4}>
          {stop.resolvedByName}: {stop.supervisorNote}
        </AppText>
      )}
    </ListRow>
  );
}
