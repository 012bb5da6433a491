import { formatCount, MINUTE_MS } from '@midrail/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { SelectFilter, SiteFilter } from '../../components/table/Filters.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useApiQuery } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { buildPath } from '../../lib/api.js';
import { AttentionCard } from './AttentionCard.jsx';
import { ControlsCard } from './ControlsCard.jsx';
import { ResultsChart } from './ResultsChart.jsx';
import { SetupGuide } from './SetupGuide.jsx';
import { StatCards } from './StatCards.jsx';

const PERIOD_OPTIONS = ['30', '90', '365'].map((days) => [days, `Last ${days} days`]);
const DEFAULT_DAYS = '90';

function MailNotice({ isConfigured, failingCount, latestError }) {
  if (!isConfigured) {
    return (
      <Notice tone="warning" title="E-mail is not set up.">
        Supervisors hear of a stop only when their phone syncs. Set SMTP_URL and MAIL_FROM on the server.
      </Notice>
    );
  }
  if (failingCount === 0) return null;
  return (
    <Notice tone="danger" title="E-mail is failing.">
      {formatCount(failingCount, 'alert has', 'alerts have')} not been sent, and Midrail keeps trying. The
      last error was: {latestError}
    </Notice>
  );
}

export default function OverviewPage() {
  const [{ siteId, days = DEFAULT_DAYS }] = useFilters();
  const query = useApiQuery(buildPath('/overview', { siteId, days }), {
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
  });
  const filters = (
    <>
      <SiteFilter />
      <SelectFilter name="days" label="Period" options={PERIOD_OPTIONS} fallbackValue={DEFAULT_DAYS} />
    </>
  );

  function renderOverview(overview) {
    const scope = { siteId, from: overview.from };
    return (
      <>
        <MailNotice {...overview.mail} />
        <SetupGuide />
        <StatCards overview={overview} scope={scope} />
        <div className="grid grid-cols-1 gap-5 xl:grid-cols-2">
          <AttentionCard overview={overview} siteId={siteId} />
          <ResultsChart weeks={overview.weeks} siteId={siteId} />
        </div>
        <ControlsCard controls={overview.controls} scope={scope} />
      </>
    );
  }
  return (
    <Page title="Overview" subtitle="How your controls are holding up." actions={filters}>
      <QueryState query={query}>{renderOverview}</QueryState>
    </Page>
  );
}
