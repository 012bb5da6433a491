import { formatCount, formatInteger } from '@midrail/rules';
import { CalendarClock, ClipboardCheck, OctagonAlert, Timer } from 'lucide-react';
import { Link } from 'react-router-dom';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { buildPath } from '../../lib/api.js';
import { formatDuration } from '../../lib/formatTime.js';

function StatCard({ to, icon, tone, label, value, detail }) {
  return (
    <Link to={to} className="relative rounded-2xl border bg-white p-5 transition-colors hover:border-accent">
      <IconTile icon={icon} tone={tone} className="absolute top-5 right-5" />
      <p className="pr-10 font-medium text-secondary">{label}</p>
      <p className="mt-1 text-[28px] font-bold">{value}</p>
      <p className="text-xs text-secondary">{detail}</p>
    </Link>
  );
}

export function StatCards({ overview, scope }) {
  const { openStops, overdueSchedules, suspendedScheduleCount, weeks, timeToSeen } = overview;
  const { siteId } = scope;
  const [passCount, failCount, stoppedCount] = ['pass', 'fail', 'stopped'].map((result) =>
    weeks.reduce((total, week) => total + week[result], 0),
  );
  const { seenCount, medianSeconds, longestSeconds } = timeToSeen;
  return (
    <div className="grid grid-cols-2 gap-5 xl:grid-cols-4">
      <StatCard
        label="Open stops"
        value={formatInteger(openStops.totalCount)}
        detail={`${formatInteger(openStops.unseenCount)} not seen by a supervisor`}
        icon={OctagonAlert}
        tone={openStops.totalCount > 0 ? 'danger' : 'success'}
        to={buildPath('/records/stops', { siteId, status: 'unresolved' })}
      />
      <StatCard
        label="Overdue verifications"
        value={formatInteger(overdueSchedules.length)}
        detail={`${formatCount(suspendedScheduleCount, 'schedule')} suspended`}
        icon={CalendarClock}
        tone={overdueSchedules.length > 0 ? 'danger' : 'success'}
        to={buildPath('/schedules', { siteId, status: 'overdue' })}
      />
      <StatCard
        label="Checks"
        value={formatInteger(passCount + failCount + stoppedCount)}
        detail={`${formatInteger(failCount)} failed, ${formatInteger(stoppedCount)} stopped`}
        icon={ClipboardCheck}
        to={buildPath('/records/checks', scope)}
      />
      <StatCard
        label="From stop to seen"
        value={seenCount > 0 ? formatDuration(medianSeconds) : '–'}
        detail={
          seenCount > 0
            ? `Median of ${formatInteger(seenCount)}, longest ${formatDuration(longestSeconds)}`
            : 'No stop seen in this period'
        }
        icon={Timer}
        to={buildPath('/records/stops', scope)}
      />
    </div>
  );
}
