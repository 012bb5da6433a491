import { useState } from 'react';
import {
  Button,
  buildSection,
  ChipRow,
  ErrorNotice,
  ListScreen,
  QueryStatus,
  ScreenHeader,
  SegmentedControl,
  SelectChip,
  StatCards,
} from '../../components/common/index.js';
import { CheckRow } from '../../components/record/CheckRow.jsx';
import { StopRow } from '../../components/record/StopRow.jsx';
import { COLORS } from '../../constants/theme.js';
import { useAccount } from '../../hooks/useAccount.js';
import { buildSiteOptions, RESULT_OPTIONS } from '../../utils/filterOptions.js';
import { useTeamReview } from './useTeamReview.js';

const VIEW_OPTIONS = [
  { value: 'checks', label: 'Overview' },
  { value: 'resolvedStops', label: 'Resolved stops' },
];

const EMPTY_STATE = {
  icon: 'users',
  title: 'Nothing to review',
  message: 'No record from the last 30 days matches.',
};

const renderRecord = (record) =>
  record.raisedAt ? <StopRow stop={record} isTeamList /> : <CheckRow check={record} isTeamList />;

function listStats({ checks, failed, stopped, unresolvedStops }) {
  return [
    { label: 'To resolve', value: unresolvedStops, color: COLORS.danger },
    { label: 'Checks', value: checks, color: COLORS.primary },
    { label: 'Failed', value: failed, color: COLORS.warning },
    { label: 'Stopped', value: stopped, color: COLORS.danger },
  ];
}

export function TeamReviewScreen() {
  const { sites } = useAccount();
  const [view, setView] = useState('checks');
  const [filters, setFilters] = useState({ siteId: null, result: null, userId: null });
  const { query, reloadReview, unresolvedStops, records, nextPage } = useTeamReview(filters, view);
  const review = query.data;

  const renderFilter = (name, label, options) => (
    <SelectChip
      label={label}
      options={options}
      value={filters[name]}
      onChange={(value) => setFilters({ ...filters, [name]: value })}
    />
  );
  const listHeader = review && (
    <>
      {query.error && <QueryStatus query={query} />}
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'checks' && <StatCards stats={listStats(review.counts)} />}
      <ChipRow>
        {renderFilter('siteId', 'Site', buildSiteOptions(sites))}
        {view === 'checks' && renderFilter('result', 'Result', RESULT_OPTIONS)}
        {renderFilter('userId', 'Person', [
          { value: null, label: 'Anyone' },
          ...review.people.map((person) => ({ value: person.id, label: person.displayName })),
        ])}
      </ChipRow>
    </>
  );
  const listFooter =
    nextPage &&
    (nextPage.errorMessage ? (
      <ErrorNotice message={nextPage.errorMessage} onRetry={nextPage.run} />
    ) : (
      <Button label="Show more" variant="secondary" isBusy={nextPage.isRunning} onPress={nextPage.run} />
    ));

  return (
    <ListScreen
      header={<ScreenHeader title="Team Review" subtitle="Your sites, last 30 days" />}
      listHeader={listHeader}
      listFooter={listFooter}
      query={query}
      items={
        view === 'checks'
          ? [...buildSection('Unresolved stops', unresolvedStops), ...buildSection('Checks', records)]
          : records
      }
      renderItem={renderRecord}
      emptyState={EMPTY_STATE}
      onRefresh={reloadReview}
    />
  );
}
