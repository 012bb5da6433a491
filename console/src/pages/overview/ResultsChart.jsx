import { formatInteger, RESULT_LABELS } from '@midrail/rules';
import { BarElement, CategoryScale, Chart, Legend, LinearScale, Tooltip } from 'chart.js';
import { ChartColumn, Table2 } from 'lucide-react';
import { useState } from 'react';
import { Bar } from 'react-chartjs-2';
import { Link, useNavigate } from 'react-router-dom';
import { PagedTable } from '../../components/table/PagedTable.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { buildPath } from '../../lib/api.js';
import { formatCalendarDay } from '../../lib/formatTime.js';

const RESULTS = Object.keys(RESULT_LABELS);
const COLOR_VARIABLES = { pass: '--color-accent', fail: '--color-warning-fill', stopped: '--color-danger' };

// A canvas cannot use CSS variables, so the theme's values are read from the page.
const pageStyle = getComputedStyle(document.documentElement);
Chart.register(BarElement, CategoryScale, LinearScale, Legend, Tooltip);
Chart.defaults.font.family = pageStyle.fontFamily;
Chart.defaults.color = pageStyle.getPropertyValue('--color-secondary');

const CHART_OPTIONS = {
  animation: false,
  maintainAspectRatio: false,
  datasets: { bar: { borderRadius: 4, maxBarThickness: 28 } },
  plugins: { legend: { position: 'bottom', labels: { usePointStyle: true, boxHeight: 8 } } },
  scales: {
    x: { stacked: true, grid: { display: false }, ticks: { maxRotation: 0, autoSkipPadding: 16 } },
    y: { stacked: true, border: { display: false }, ticks: { precision: 0, maxTicksLimit: 5 } },
  },
};

const formatWeek = (week) => formatCalendarDay(week.from);

function WeekBars({ weeks, getRecordsPath }) {
  const navigate = useNavigate();
  const datasets = RESULTS.map((result) => ({
    label: RESULT_LABELS[result],
    data: weeks.map((week) => week[result]),
    backgroundColor: pageStyle.getPropertyValue(COLOR_VARIABLES[result]),
  }));
  function onClick(_event, [bar]) {
    if (bar) navigate(getRecordsPath(weeks[bar.index], RESULTS[bar.datasetIndex]));
  }
  return (
    <div className="relative mx-5 mb-4 h-60">
      <Bar
        aria-label="Chart of results by week"
        data={{ labels: weeks.map(formatWeek), datasets }}
        options={{ ...CHART_OPTIONS, onClick }}
      />
    </div>
  );
}

function WeekTable({ weeks, getRecordsPath }) {
  const countColumns = RESULTS.map((result) => ({
    header: RESULT_LABELS[result],
    className: 'text-right',
    renderCell: (week) => (
      <Link to={getRecordsPath(week, result)} className="link">
        {formatInteger(week[result])}
      </Link>
    ),
  }));
  return (
    <PagedTable
      label="Results by week"
      pageSize={5}
      rows={weeks.toReversed()}
      getRowKey={(week) => week.from}
      columns={[{ header: 'Week from', renderCell: formatWeek }, ...countColumns]}
    />
  );
}

export function ResultsChart({ weeks, siteId }) {
  const [isTable, setIsTable] = useState(false);
  const hasChecks = weeks.some((week) => RESULTS.some((result) => week[result] > 0));
  const View = isTable ? WeekTable : WeekBars;
  const getRecordsPath = ({ from, to }, result) => buildPath('/records/checks', { siteId, from, to, result });
  return (
    <Card
      title="Results by week"
      subtitle="Submitted checks, Monday to Sunday"
      action={
        hasChecks && (
          <Button variant="quiet" icon={isTable ? ChartColumn : Table2} onClick={() => setIsTable(!isTable)}>
            {isTable ? 'Show chart' : 'Show table'}
          </Button>
        )
      }
    >
      {hasChecks ? (
        <View weeks={weeks} getRecordsPath={getRecordsPath} />
      ) : (
        <EmptyState icon={ChartColumn} title="No checks in this period">
          Results appear here as crews submit checks.
        </EmptyState>
      )}
    </Card>
  );
}
