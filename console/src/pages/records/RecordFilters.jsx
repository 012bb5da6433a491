import { joinDetails, listControls } from '@midrail/rules';
import { X } from 'lucide-react';
import { Field } from '../../components/form/Field.jsx';
import { InputFilter, ListFilter, SelectFilter, SiteFilter } from '../../components/table/Filters.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { useApiQuery } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { listOptions } from '../../lib/options.js';

const DATE_INPUT_PROPS = {
  filter: InputFilter,
  type: 'date',
  min: '2000-01-01',
  max: '2999-12-31',
  className: 'field h-10',
};
const OUTCOME_NOTES = {
  verified: 'Showing the checks that verified it.',
  failed: 'Showing the checks in which it failed. Stops whose check was never submitted are under Stops.',
  skipped: 'Showing the checks that answered N/A.',
};

function LabelledFilter({ filter: Filter, label, ...props }) {
  return <Field label={label}>{({ id }) => <Filter id={id} className="w-full" {...props} />}</Field>;
}

function ControlNotice() {
  const [{ jsaId, controlId, controlOutcome }, changeFilters] = useFilters();
  const { data: jsa } = useApiQuery(`/jsas/${jsaId}`, { enabled: Boolean(jsaId) });
  const entry = jsa && listControls(jsa.draft).find(({ control }) => control.id === controlId);
  const clearControl = () => changeFilters({ controlId: '', controlOutcome: '' });
  return (
    <Notice
      title={entry ? `Control: ${entry.control.description}.` : 'One control only.'}
      action={
        <Button variant="quiet" onClick={clearControl}>
          Show all controls
        </Button>
      }
    >
      {OUTCOME_NOTES[controlOutcome]}
    </Notice>
  );
}

/** `outcomeFilter` holds the props of the one select that differs between checks and stops. */
export function RecordFilters({ outcomeFilter }) {
  const [filters] = useFilters();
  const createOptionBuilder = (labelKey, selectedId) => (items) =>
    items
      .filter((item) => !filters.siteId || item.siteId === filters.siteId || item.id === selectedId)
      .map((item) => [item.id, joinDetails(item[labelKey], item.siteId !== filters.siteId && item.siteName)]);
  return (
    <div role="search" className="grid grid-cols-4 items-end gap-3 px-5 py-4">
      <LabelledFilter name="from" label="From" {...DATE_INPUT_PROPS} />
      <LabelledFilter name="to" label="To" {...DATE_INPUT_PROPS} />
      <LabelledFilter filter={SiteFilter} label="Site" />
      <LabelledFilter filter={SelectFilter} {...outcomeFilter} />
      <LabelledFilter
        filter={ListFilter}
        listName="jsas"
        name="jsaId"
        label="JSA"
        placeholder="All JSAs"
        buildOptions={createOptionBuilder('title', filters.jsaId)}
      />
      <LabelledFilter
        filter={ListFilter}
        listName="assets"
        name="assetId"
        label="Asset"
        placeholder="All assets"
        buildOptions={createOptionBuilder('name', filters.assetId)}
      />
      <LabelledFilter
        filter={ListFilter}
        listName="users"
        name="userId"
        label="Person"
        placeholder="Everyone"
        buildOptions={(users) => listOptions(users, 'displayName')}
      />
      {Object.keys(filters).length > 0 && (
        <Button variant="quiet" icon={X} to={{ search: '' }} className="min-h-10">
          Reset
        </Button>
      )}
      {filters.controlId && (
        <div className="col-span-full">
          <ControlNotice />
        </div>
      )}
    </div>
  );
}
