import {
  FOLLOWED_STOP_LABEL,
  isBlank,
  listStopTimeline,
  STOP_STATUS_LABELS,
  STOP_STATUS_TONES,
} from '@midrail/rules';
import { StyleSheet } from 'react-native';
import { STOP_STATUS_ICONS } from '../../constants/statusIcons.js';
import { COLORS } from '../../constants/theme.js';
import { formatDateTime } from '../../utils/formatDate.js';
import { AppText, Badge, Card, Column, IconLine, Row } from '../common/index.js';
import { PhotoStrip } from '../photos/PhotoStrip.jsx';
import { StopCause } from './StopCause.jsx';

const EVENT_STYLES = {
  raised: { icon: 'alert-octagon', color: COLORS.danger },
  seen: { icon: 'eye', color: COLORS.secondary },
  resumed: { icon: 'play-circle', color: COLORS.warning },
  resolved: { icon: 'check-circle', color: COLORS.primary },
};

export function StopStatusBadge({ status }) {
  return (
    <Badge
      label={STOP_STATUS_LABELS[status]}
      icon={STOP_STATUS_ICONS[status]}
      tone={STOP_STATUS_TONES[status]}
    />
  );
}

/** A stop with its evidence and timeline. `isFollowed` marks one raised in an earlier, unsubmitted check. */
export function StopCard({ stop, record = stop, isFollowed }) {
  return (
    <Card tone={STOP_STATUS_TONES[stop.status]}>
      <Row gap={6} isWrapping>
        <StopStatusBadge status={stop.status} />
        {isFollowed && <Badge label={FOLLOWED_STOP_LABEL} />}
      </Row>
      <StopCause stop={stop} />
      {!isBlank(stop.comment) && <AppText>{stop.comment}</AppText>}
      <PhotoStrip photoIds={stop.photoIds} record={record} />
      <Column gap={10} style={styles.timeline}>
        {listStopTimeline(stop).map(({ type, occurredAt, text, note }) => (
          <IconLine key={type} {...EVENT_STYLES[type]} gap={0}>
            <AppText weight="medium">{text}</AppText>
            {note && <AppText>{note}</AppText>}
            <AppText size={12} color={COLORS.secondary}>
              {formatDateTime(occurredAt)}
            </AppText>
          </IconLine>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { marginTop: 4, paddingTop: 12, borderTopWidth: 1, borderTopColor: COLORS.line },
});
