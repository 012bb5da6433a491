import { formatCount, joinDetails } from '@midrail/rules';
import { newJsaSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { FileText, Plus } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router-dom';
import { FormDialog } from '../../components/form/FormDialog.jsx';
import { TextField } from '../../components/form/FormFields.jsx';
import { getDefaultSiteId, SiteField } from '../../components/form/SiteField.jsx';
import { SelectFilter, SiteFilter } from '../../components/table/Filters.jsx';
import { ListCard } from '../../components/table/ListCard.jsx';
import { TitleCell } from '../../components/table/Table.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useLists } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { callApi } from '../../lib/api.js';
import { formatDate } from '../../lib/formatTime.js';
import { matchesSearch } from '../../lib/matchesSearch.js';
import { JSA_STATUS_LABELS, JsaStatusBadge } from './JsaStatusBadge.jsx';

function renderVersion({ version, publishedAt, hasDraft }) {
  if (version === 0) return <span className="text-secondary">Not published</span>;
  return (
    <>
      {joinDetails(`Version ${version}`, formatDate(publishedAt))}
      {hasDraft && <p className="text-xs leading-5 text-warning">Has unpublished changes</p>}
    </>
  );
}

const COLUMNS = [
  {
    header: 'JSA',
    renderCell: ({ id, title, activity, siteName }) => (
      <TitleCell
        to={id}
        tile={<IconTile icon={FileText} />}
        title={title || 'Untitled'}
        detail={joinDetails(activity, siteName)}
      />
    ),
  },
  {
    header: 'Assets',
    className: 'whitespace-nowrap max-lg:hidden',
    renderCell: (jsa) => formatCount(jsa.assetIds.length, 'asset'),
  },
  { header: 'Latest version', className: 'whitespace-nowrap', renderCell: renderVersion },
  { header: 'Status', renderCell: (jsa) => <JsaStatusBadge status={jsa.status} /> },
];

function NewJsaDialog({ sites, onClose }) {
  const navigate = useNavigate();
  return (
    <FormDialog
      title="New JSA"
      description="Crews see nothing until you publish it."
      submitLabel="Create"
      schema={newJsaSchema}
      defaultValues={{ title: '', activity: '', siteId: getDefaultSiteId(sites) }}
      onSave={(values) => callApi('POST', '/jsas', values)}
      onSaved={(jsa) => navigate(jsa.id)}
      onClose={onClose}
    >
      <TextField name="title" label="Title" hint="The job, such as Tank entry." />
      <TextField name="activity" label="Activity" hint="The kind of work, such as Confined space." />
      <SiteField sites={sites} />
    </FormDialog>
  );
}

function Jsas({ jsas, sites }) {
  const [{ search, siteId, status }] = useFilters();
  const [isCreating, setIsCreating] = useState(false);
  const rows = jsas.filter(
    (jsa) =>
      (!siteId || jsa.siteId === siteId) &&
      (!status || jsa.status === status) &&
      matchesSearch(search, jsa.title, jsa.activity),
  );
  return (
    <Page
      title="JSAs"
      subtitle="The steps, hazards and controls of each job."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setIsCreating(true)}>
          New JSA
        </Button>
      }
    >
      <ListCard
        label="JSAs"
        searchLabel="Search by title or activity"
        columns={COLUMNS}
        rows={rows}
        emptyState={
          <EmptyState icon={FileText} title="No JSAs yet">
            Start a new one, then paste its steps, hazards and controls from Word, Excel or a PDF.
          </EmptyState>
        }
      >
        <SiteFilter />
        <SelectFilter
          name="status"
          label="Status"
          placeholder="Any status"
          options={Object.entries(JSA_STATUS_LABELS)}
        />
      </ListCard>
      {isCreating && <NewJsaDialog sites={sites} onClose={() => setIsCreating(false)} />}
    </Page>
  );
}

export default function JsasPage() {
  return <QueryState query={useLists('jsas', 'sites')}>{(lists) => <Jsas {...lists} />}</QueryState>;
}
