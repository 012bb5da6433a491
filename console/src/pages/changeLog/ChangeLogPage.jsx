import { joinDetails } from '@midrail/rules';
import { CalendarClock, FileText, MapPin, QrCode, User } from 'lucide-react';
import { FilterBar, ListFilter, SelectFilter } from '../../components/table/Filters.jsx';
import { CursorTable } from '../../components/table/PagedTable.jsx';
import { TitleCell } from '../../components/table/Table.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { Page } from '../../layouts/Page.jsx';
import { formatDateTime } from '../../lib/formatTime.js';
import { listOptions } from '../../lib/options.js';

const SUBJECT_LABELS = { jsa: 'JSA', schedule: 'Schedule', asset: 'Asset', user: 'Person', site: 'Site' };
const SUBJECT_ICONS = { jsa: FileText, schedule: CalendarClock, asset: QrCode, user: User, site: MapPin };
const ACTION_LABELS = {
  created: 'Added',
  updated: 'Changed',
  draftEdited: 'Draft edited',
  draftDiscarded: 'Draft discarded',
  published: 'Published',
  retired: 'Retired',
  restored: 'Restored',
  ended: 'Ended',
  passwordLinkIssued: 'Password link created',
  passwordSet: 'Password set',
};

function renderSubject({ subjectType, subjectName, action }) {
  const tile = <IconTile tone="neutral" icon={SUBJECT_ICONS[subjectType]} />;
  return (
    <TitleCell
      tile={tile}
      title={subjectName}
      detail={joinDetails(SUBJECT_LABELS[subjectType], ACTION_LABELS[action])}
    />
  );
}

function renderChanges({ changes }) {
  return (
    <ul className="flex flex-wrap gap-x-4 text-xs leading-5 wrap-anywhere">
      {changes.map(({ label, from, to }) => (
        <li key={label}>
          <span className="text-secondary">{label}: </span>
          {from && (
            <>
              <del className="text-secondary">{from}</del> to{' '}
            </>
          )}
          <span className="font-medium">{to || 'none'}</span>
        </li>
      ))}
    </ul>
  );
}

const COLUMNS = [
  { header: 'What', className: 'w-[36%]', renderCell: renderSubject },
  { header: 'Details', renderCell: renderChanges },
  {
    header: 'Who and when',
    className: 'w-44',
    renderCell: (entry) => <TitleCell title={entry.actorName} detail={formatDateTime(entry.createdAt)} />,
  },
];

export default function ChangeLogPage() {
  return (
    <Page title="Change log" subtitle="Who changed what. No one can edit or remove an entry.">
      <Card>
        <FilterBar>
          <SelectFilter
            name="subjectType"
            label="Kind of change"
            placeholder="Everything"
            options={Object.entries(SUBJECT_LABELS)}
          />
          <ListFilter
            listName="users"
            name="actorId"
            label="Changed by"
            placeholder="By anyone"
            buildOptions={(users) => listOptions(users, 'displayName')}
          />
        </FilterBar>
        <CursorTable label="Change log" path="/change-log" columns={COLUMNS} />
      </Card>
    </Page>
  );
}
