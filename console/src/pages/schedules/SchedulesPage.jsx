import { formatInteger, joinDetails, RECURRENCE_LABELS } from '@midrail/rules';
import { CalendarClock, CalendarX, CirclePause, Plus, UserPen } from 'lucide-react';
import { useState } from 'react';
import { SelectFilter, SiteFilter } from '../../components/table/Filters.jsx';
import { ListCard } from '../../components/table/ListCard.jsx';
import { defineActionsColumn, TitleCell } from '../../components/table/Table.jsx';
import { Badge } from '../../components/ui/Badge.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { ActionsMenu } from '../../components/ui/Menu.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useLists } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { formatCalendarDate } from '../../lib/formatTime.js';
import { matchesSearch } from '../../lib/matchesSearch.js';
import { EndScheduleDialog, NewScheduleDialog, ReassignDialog } from './ScheduleDialogs.jsx';

const STATUS_LABELS = { overdue: 'Overdue', suspended: 'Suspended', onTrack: 'On track' };
const STATUS_BADGES = {
  overdue: { tone: 'danger' },
  suspended: { tone: 'warning', icon: CirclePause },
  onTrack: { tone: 'success' },
};
const SUSPENSION_REASONS = {
  jsaRetired: 'The JSA is retired',
  controlRemoved: 'The control was removed',
  ownerLeftSite: 'The owner left the site',
};

const COLUMNS = [
  {
    header: 'Control',
    renderCell: ({ controlDescription, jsaTitle, siteName }) => (
      <TitleCell title={controlDescription} detail={joinDetails(jsaTitle, siteName)} />
    ),
  },
  { header: 'Owner', renderCell: (schedule) => schedule.ownerName },
  {
    header: 'Due',
    className: 'whitespace-nowrap',
    renderCell: ({ nextDueDate, recurrence }) => (
      <>
        {formatCalendarDate(nextDueDate)}
        <p className="text-xs leading-5 text-secondary">{RECURRENCE_LABELS[recurrence]}</p>
      </>
    ),
  },
  {
    header: 'Status',
    renderCell: ({ status, suspensionReason, missedCount }) => (
      <>
        <Badge {...STATUS_BADGES[status]}>{STATUS_LABELS[status]}</Badge>
        <p className="text-xs leading-5 text-secondary">
          {joinDetails(
            SUSPENSION_REASONS[suspensionReason],
            missedCount > 0 && `${formatInteger(missedCount)} missed`,
          )}
        </p>
      </>
    ),
  },
];

function filterSchedules(schedules, { search, siteId, status }) {
  const hasStatus = (schedule) =>
    status === 'missed' ? schedule.missedCount > 0 : schedule.status === status;
  return schedules
    .map((schedule) => ({
      ...schedule,
      controlDescription: schedule.controlDescription ?? 'Removed control',
    }))
    .filter((schedule) => (!siteId || schedule.siteId === siteId) && (!status || hasStatus(schedule)))
    .filter((schedule) =>
      matchesSearch(search, schedule.controlDescription, schedule.jsaTitle, schedule.ownerName),
    );
}

function Schedules({ schedules, jsas, users }) {
  const [filters] = useFilters();
  const [dialog, setDialog] = useState(null);
  const actionsColumn = defineActionsColumn((schedule) => (
    <ActionsMenu
      name={schedule.controlDescription}
      items={[
        {
          label: 'Change owner',
          icon: UserPen,
          onSelect: () => setDialog({ Component: ReassignDialog, schedule }),
        },
        {
          label: 'End schedule',
          icon: CalendarX,
          isDangerous: true,
          onSelect: () => setDialog({ Component: EndScheduleDialog, schedule }),
        },
      ]}
    />
  ));
  return (
    <Page
      title="Schedules"
      subtitle="Regular verification of the controls that matter most."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setDialog({ Component: NewScheduleDialog })}>
          Add schedule
        </Button>
      }
    >
      <ListCard
        label="Schedules"
        searchLabel="Search schedules"
        columns={[...COLUMNS, actionsColumn]}
        rows={filterSchedules(schedules, filters)}
        emptyState={
          <EmptyState icon={CalendarClock} title="No schedules yet">
            Once a JSA is published, ask an owner to verify one of its controls daily, weekly or monthly.
          </EmptyState>
        }
      >
        <SiteFilter />
        <SelectFilter
          name="status"
          label="Status"
          placeholder="Any status"
          options={Object.entries({ ...STATUS_LABELS, missed: 'Has missed' })}
        />
      </ListCard>
      {dialog && (
        <dialog.Component
          schedule={dialog.schedule}
          jsas={jsas}
          users={users}
          onClose={() => setDialog(null)}
        />
      )}
    </Page>
  );
}

export default function SchedulesPage() {
  return (
    <QueryState query={useLists('schedules', 'jsas', 'users')}>
      {(lists) => <Schedules {...lists} />}
    </QueryState>
  );
}
