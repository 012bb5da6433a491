import { ASSET_TYPE_LABELS, formatPin, joinDetails } from '@midrail/rules';
import {
  Archive,
  ArchiveRestore,
  Cog,
  MapPin,
  Monitor,
  Pencil,
  Plus,
  Printer,
  QrCode,
  Wrench,
} from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router-dom';
import { SelectFilter, SiteFilter } from '../../components/table/Filters.jsx';
import { ListCard } from '../../components/table/ListCard.jsx';
import { defineActionsColumn, TitleCell } from '../../components/table/Table.jsx';
import { Badge } from '../../components/ui/Badge.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { ActionsMenu } from '../../components/ui/Menu.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useChange, useLists } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { buildPath, saveItem } from '../../lib/api.js';
import { AssetDialog } from './AssetDialog.jsx';
import { filterAssets } from './filterAssets.js';

const TYPE_ICONS = { equipment: Wrench, machinery: Cog, location: MapPin, software: Monitor };

function ArchiveDialog({ asset, onClose }) {
  const change = useChange(() => saveItem('/assets', asset, { archived: !asset.archived }));
  const wording = asset.archived
    ? { confirmLabel: 'Restore', description: 'Its QR code and PIN will work again.', variant: 'primary' }
    : {
        confirmLabel: 'Archive',
        description: 'Its QR code and PIN will stop working. Its records are kept.',
      };
  return (
    <ConfirmDialog
      title={`${wording.confirmLabel} ${asset.name}?`}
      {...wording}
      onConfirm={change.mutateAsync}
      onClose={onClose}
    />
  );
}

function buildColumns(jsas, listActions) {
  function renderJsas({ jsaIds }) {
    const titles = jsas
      .filter((jsa) => jsa.status === 'published' && jsaIds.includes(jsa.id))
      .map((jsa) => jsa.title);
    return titles.length > 0 ? (
      <p className="line-clamp-2 wrap-anywhere">{titles.join(', ')}</p>
    ) : (
      <Badge tone="warning">No published JSA</Badge>
    );
  }
  return [
    {
      header: 'Asset',
      renderCell: ({ name, type, siteName }) => (
        <TitleCell
          tile={<IconTile icon={TYPE_ICONS[type]} />}
          title={name}
          detail={joinDetails(ASSET_TYPE_LABELS[type], siteName)}
        />
      ),
    },
    {
      header: 'PIN',
      className: 'font-medium whitespace-nowrap',
      renderCell: (asset) => formatPin(asset.pin),
    },
    { header: 'JSAs', renderCell: renderJsas },
    defineActionsColumn((asset) => <ActionsMenu name={asset.name} items={listActions(asset)} />),
  ];
}

function Assets({ assets, sites, jsas }) {
  const navigate = useNavigate();
  const [filters] = useFilters();
  const [editedAsset, setEditedAsset] = useState(null);
  const [assetToArchive, setAssetToArchive] = useState(null);
  const rows = filterAssets(assets, filters);

  const listActions = (asset) => [
    { label: 'Edit', icon: Pencil, onSelect: () => setEditedAsset(asset) },
    !asset.archived && {
      label: 'Print label',
      icon: Printer,
      onSelect: () => navigate(`/assets/labels?assetId=${asset.id}`),
    },
    {
      ...(asset.archived
        ? { label: 'Restore', icon: ArchiveRestore }
        : { label: 'Archive', icon: Archive, isDangerous: true }),
      onSelect: () => setAssetToArchive(asset),
    },
  ];
  const actions = (
    <>
      {rows.length > 0 && !filters.archived && (
        <Button icon={Printer} to={buildPath('/assets/labels', filters)}>
          Print labels
        </Button>
      )}
      <Button variant="primary" icon={Plus} onClick={() => setEditedAsset({})}>
        Add asset
      </Button>
    </>
  );
  return (
    <Page title="Assets" subtitle="What crews scan to find the right JSA." actions={actions}>
      <ListCard
        label="Assets"
        searchLabel="Search by name or PIN"
        columns={buildColumns(jsas, listActions)}
        rows={rows}
        emptyState={
          <EmptyState icon={QrCode} title="No assets yet">
            Add equipment, machinery, a location or software. Each gets a QR code and a PIN.
          </EmptyState>
        }
      >
        <SiteFilter />
        <SelectFilter name="archived" label="Status" placeholder="In use" options={[['yes', 'Archived']]} />
      </ListCard>
      {editedAsset && (
        <AssetDialog asset={editedAsset} sites={sites} jsas={jsas} onClose={() => setEditedAsset(null)} />
      )}
      {assetToArchive && <ArchiveDialog asset={assetToArchive} onClose={() => setAssetToArchive(null)} />}
    </Page>
  );
}

export default function AssetsPage() {
  return (
    <QueryState query={useLists('assets', 'sites', 'jsas')}>{(lists) => <Assets {...lists} />}</QueryState>
  );
}
