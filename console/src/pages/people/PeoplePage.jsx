import { EMPLOYMENT_LABELS, getInitials, joinDetails, ROLE_LABELS } from '@midrail/rules';
import { KeyRound, Pencil, Plus, UserCheck, UserX } from 'lucide-react';
import { useState } from 'react';
import { SelectFilter, SiteFilter } from '../../components/table/Filters.jsx';
import { ListCard } from '../../components/table/ListCard.jsx';
import { defineActionsColumn, TitleCell } from '../../components/table/Table.jsx';
import { Badge } from '../../components/ui/Badge.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.jsx';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { ActionsMenu } from '../../components/ui/Menu.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useChange, useLists } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { saveItem } from '../../lib/api.js';
import { matchesSearch } from '../../lib/matchesSearch.js';
import { PasswordLinkDialog } from './PasswordLinkDialog.jsx';
import { PersonDialog } from './PersonDialog.jsx';

function StatusBadge({ person }) {
  if (!person.active) return <Badge icon={UserX}>Deactivated</Badge>;
  return person.hasPassword ? (
    <Badge tone="success">Active</Badge>
  ) : (
    <Badge tone="warning" icon={KeyRound}>
      No password
    </Badge>
  );
}

function ActivationDialog({ person, onClose }) {
  const change = useChange(() => saveItem('/users', person, { active: !person.active }));
  const wording = person.active
    ? {
        confirmLabel: 'Deactivate',
        description:
          'They are signed out at once and their schedules are suspended. Their records are kept, but anything still on their phone cannot be sent.',
      }
    : {
        confirmLabel: 'Reactivate',
        description: 'They can sign in again, with the same sites as before.',
        variant: 'primary',
      };
  return (
    <ConfirmDialog
      title={`${wording.confirmLabel} ${person.displayName}?`}
      {...wording}
      onConfirm={change.mutateAsync}
      onClose={onClose}
    />
  );
}

function buildColumns(sites, openDialog) {
  const listActions = (person) => [
    { label: 'Edit', icon: Pencil, onSelect: () => openDialog({ name: 'edit', person }) },
    person.active && {
      label: 'Password link',
      icon: KeyRound,
      onSelect: () => openDialog({ name: 'link', person }),
    },
    {
      ...(person.active
        ? { label: 'Deactivate', icon: UserX, isDangerous: true }
        : { label: 'Reactivate', icon: UserCheck }),
      onSelect: () => openDialog({ name: 'activation', person }),
    },
  ];
  const formatSites = ({ siteIds }) =>
    sites
      .filter((site) => siteIds.includes(site.id))
      .map((site) => site.name)
      .join(', ');
  return [
    {
      header: 'Person',
      renderCell: ({ displayName, email, active }) => (
        <TitleCell
          tile={
            <IconTile tone={active ? 'success' : 'neutral'} className="rounded-full">
              {getInitials(displayName)}
            </IconTile>
          }
          title={displayName}
          detail={email}
        />
      ),
    },
    {
      header: 'Role',
      renderCell: ({ role, employment, isAdmin }) => (
        <>
          {ROLE_LABELS[role]}
          <p className="text-xs leading-5 text-secondary">
            {joinDetails(EMPLOYMENT_LABELS[employment], isAdmin && 'Administrator')}
          </p>
        </>
      ),
    },
    {
      header: 'Sites',
      className: 'max-lg:hidden',
      renderCell: (person) => formatSites(person) || 'No sites',
    },
    { header: 'Status', renderCell: (person) => <StatusBadge person={person} /> },
    defineActionsColumn((person) => <ActionsMenu name={person.displayName} items={listActions(person)} />),
  ];
}

function People({ users, sites }) {
  const [{ search, siteId, role }] = useFilters();
  const [dialog, setDialog] = useState(null);
  const dialogProps = { person: dialog?.person, onClose: () => setDialog(null) };
  const offerLinkIfNew = (person) => setDialog(dialog.person.id ? null : { name: 'link', person });
  const rows = users.filter(
    (user) =>
      (!siteId || user.siteIds.includes(siteId)) &&
      (!role || user.role === role) &&
      matchesSearch(search, user.displayName, user.email),
  );
  return (
    <Page
      title="People"
      subtitle="Who can sign in, and at which sites."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setDialog({ name: 'edit', person: {} })}>
          Add person
        </Button>
      }
    >
      <ListCard
        label="People"
        searchLabel="Search by name or email"
        columns={buildColumns(sites, setDialog)}
        rows={rows}
      >
        <SiteFilter />
        <SelectFilter
          name="role"
          label="Role"
          placeholder="All roles"
          options={Object.entries(ROLE_LABELS)}
        />
      </ListCard>
      {dialog?.name === 'edit' && <PersonDialog sites={sites} onSaved={offerLinkIfNew} {...dialogProps} />}
      {dialog?.name === 'link' && <PasswordLinkDialog {...dialogProps} />}
      {dialog?.name === 'activation' && <ActivationDialog {...dialogProps} />}
    </Page>
  );
}

export default function PeoplePage() {
  return <QueryState query={useLists('users', 'sites')}>{(lists) => <People {...lists} />}</QueryState>;
}
