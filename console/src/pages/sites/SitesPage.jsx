import { formatCount } from '@midrail/rules';
import { MapPin, Pencil, Plus } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router-dom';
import { ListCard } from '../../components/table/ListCard.jsx';
import { defineActionsColumn, TitleCell } from '../../components/table/Table.jsx';
import { Button, IconButton } from '../../components/ui/Button.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useLists } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { formatTimeZone } from '../../lib/formatTime.js';
import { matchesSearch } from '../../lib/matchesSearch.js';
import { SiteDialog } from './SiteDialog.jsx';

function defineCountColumn({ header, path, nouns, listItems }) {
  const renderCell = ({ id }) => (
    <Link to={`${path}?siteId=${id}`} className="link whitespace-nowrap">
      {formatCount(listItems(id).length, ...nouns)}
    </Link>
  );
  return { header, renderCell };
}

function buildColumns({ users, assets, jsas }, onEdit) {
  return [
    {
      header: 'Site',
      renderCell: (site) => (
        <TitleCell
          tile={<IconTile icon={MapPin} />}
          title={site.name}
          detail={formatTimeZone(site.timeZone)}
        />
      ),
    },
    defineCountColumn({
      header: 'People',
      path: '/people',
      nouns: ['person', 'people'],
      listItems: (siteId) => users.filter((user) => user.siteIds.includes(siteId)),
    }),
    defineCountColumn({
      header: 'Assets',
      path: '/assets',
      nouns: ['asset'],
      listItems: (siteId) => assets.filter((asset) => asset.siteId === siteId && !asset.archived),
    }),
    defineCountColumn({
      header: 'JSAs',
      path: '/jsas',
      nouns: ['JSA'],
      listItems: (siteId) => jsas.filter((jsa) => jsa.siteId === siteId),
    }),
    defineActionsColumn((site) => (
      <IconButton label={`Edit ${site.name}`} icon={Pencil} onClick={() => onEdit(site)} />
    )),
  ];
}

export default function SitesPage() {
  const query = useLists('sites', 'users', 'assets', 'jsas');
  const [{ search }] = useFilters();
  const [editedSite, setEditedSite] = useState(null);
  return (
    <Page
      title="Sites"
      subtitle="The places where your crews work."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setEditedSite({})}>
          Add site
        </Button>
      }
    >
      <QueryState query={query}>
        {(lists) => (
          <ListCard
            label="Sites"
            searchLabel="Search sites"
            columns={buildColumns(lists, setEditedSite)}
            rows={lists.sites.filter((site) => matchesSearch(search, site.name))}
            emptyState={
              <EmptyState icon={MapPin} title="No sites yet">
                Add your first site. People, assets and JSAs all belong to one.
              </EmptyState>
            }
          />
        )}
      </QueryState>
      {editedSite && <SiteDialog site={editedSite} onClose={() => setEditedSite(null)} />}
    </Page>
  );
}
