import { useState } from 'react';
import { ChipRow, ListScreen, ScreenHeader, SelectChip } from '../../components/common/index.js';
import { CheckRow } from '../../components/record/CheckRow.jsx';
import { StopRow } from '../../components/record/StopRow.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useStops } from '../../hooks/useStops.js';
import { buildSiteOptions, RESULT_OPTIONS } from '../../utils/filterOptions.js';
import { mergeHistory } from './mergeHistory.js';
import { buildPeriodOptions } from './periodOptions.js';

const PAGE_SIZE = 30;

const NO_HISTORY = {
  icon: 'clock',
  title: 'No history yet',
  message: 'Checks that you submit and stops that you raise appear here.',
};
const NO_MATCH = {
  icon: 'filter',
  title: 'Nothing matches',
  message: 'Try a wider date range, or clear a filter.',
};

const renderItem = ({ check, stop }) => (check ? <CheckRow check={check} /> : <StopRow stop={stop} />);

export function HistoryScreen() {
  const { records } = useServices();
  const { sites } = useAccount();
  const stops = useStops();
  const [periodOptions] = useState(() => buildPeriodOptions(new Date()));
  const [period, setPeriod] = useState(periodOptions[0].value);
  const [siteId, setSiteId] = useState(null);
  const [result, setResult] = useState(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filters = { ...period, siteId, result };
  const query = useQuery(records.listChecks, { ...filters, limit });
  const items = query.data ? mergeHistory({ checks: query.data, stops, filters }).slice(0, limit) : [];

  return (
    <ListScreen
      header={<ScreenHeader title="History" subtitle="Your checks and stops" />}
      listHeader={
        <ChipRow>
          <SelectChip label="Date" options={periodOptions} value={period} onChange={setPeriod} />
          <SelectChip label="Site" options={buildSiteOptions(sites)} value={siteId} onChange={setSiteId} />
          <SelectChip label="Result" options={RESULT_OPTIONS} value={result} onChange={setResult} />
        </ChipRow>
      }
      query={query}
      items={items}
      renderItem={renderItem}
      emptyState={Object.values(filters).some(Boolean) ? NO_MATCH : NO_HISTORY}
      onEndReached={() => items.length === limit && setLimit(limit + PAGE_SIZE)}
    />
  );
}
