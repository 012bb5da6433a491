import { isOverdue, joinDetails, RECURRENCE_LABELS } from '@midrail/rules';
import { AppText, Badge, Card, Column, Icon, IconLine, Row } from '../../components/common/index.js';
import { getDueStyle } from '../../components/schedule/dueStyle.js';
import { COLORS } from '../../constants/theme.js';
import { formatCalendarDate } from '../../utils/formatDate.js';
import { ControlPerformance } from './ControlPerformance.jsx';

const SHOWN_DATE_COUNT = 3;

function listDates(occurrences) {
  return occurrences.slice(0, SHOWN_DATE_COUNT).map((occurrence) => formatCalendarDate(occurrence.dueDate));
}

export function ScheduleCard({ schedule, nowMs, onPress }) {
  const { occurrences } = schedule;
  const overdueOccurrences = occurrences.filter((occurrence) => isOverdue(occurrence, nowMs));
  const comingOccurrences = occurrences.slice(overdueOccurrences.length);
  const unlistedCount = overdueOccurrences.length - SHOWN_DATE_COUNT;

  return (
    <Card
      tone={overdueOccurrences.length > 0 ? 'danger' : 'neutral'}
      accessibilityHint="Starts the check"
      onPress={onPress}
    >
      <Row>
        <Column gap={2} isFlexible>
          <AppText size={16} weight="semiBold">
            {schedule.controlDescription}
          </AppText>
          <AppText size={12} color={COLORS.secondary}>
            {joinDetails(RECURRENCE_LABELS[schedule.recurrence], schedule.jsaTitle, schedule.siteName)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color={COLORS.placeholder} />
      </Row>
      {occurrences.length > 0 && <Badge {...getDueStyle(occurrences[0], nowMs)} />}
      {overdueOccurrences.length > 0 && (
        <IconLine icon="alert-circle" color={COLORS.danger}>
          <AppText color={COLORS.danger}>
            Was due:{' '}
            {joinDetails(...listDates(overdueOccurrences), unlistedCount > 0 && `${unlistedCount} more`)}
          </AppText>
        </IconLine>
      )}
      <IconLine icon="calendar">
        <AppText color={COLORS.secondary}>
          Next: {joinDetails(...listDates(comingOccurrences)) || 'sync to see'}
        </AppText>
      </IconLine>
      <ControlPerformance schedule={schedule} />
    </Card>
  );
}
