import {
  formatCount,
  formatQuestionTitle,
  groupEntriesByStep,
  RESULT_LABELS,
  summarizeRecord,
} from '@midrail/rules';
import { COLORS } from '../../constants/theme.js';
import { buildSection, ListRow, ListScreen, StatCards, StatusBanner } from '../common/index.js';
import { AnswerCard, AnswerRow } from './AnswerCard.jsx';
import { getResultStyle } from './resultStyle.js';
import { StopCard } from './StopCard.jsx';

function ProblemRow({ entry, onEdit }) {
  return (
    <ListRow
      icon="alert-circle"
      tone="warning"
      isEmphasized
      title={formatQuestionTitle(entry)}
      detail={entry.problem.message}
      onPress={onEdit}
    />
  );
}

function buildItems(record, entries) {
  const buildEntryItems = (prefix, Component, sectionEntries) =>
    sectionEntries.map((entry) => ({ id: `${prefix}:${entry.question.id}`, Component, entry }));
  return [
    ...buildSection(
      'To finish before you submit',
      buildEntryItems(
        'problem',
        ProblemRow,
        entries.filter((entry) => entry.problem),
      ),
    ),
    ...buildSection('Needs attention', [
      ...record.stopEvents.map((stop) => ({ id: stop.id, stop })),
      ...buildEntryItems(
        'attention',
        AnswerCard,
        entries.filter((entry) => entry.needsAttention),
      ),
    ]),
    ...groupEntriesByStep(entries).flatMap((group) =>
      buildSection(group.title, buildEntryItems('answer', AnswerRow, group.entries)),
    ),
  ];
}

// An unfinished check must never read as a pass.
function describeSummary(summary) {
  const problemCount = summary.entries.filter((entry) => entry.problem).length;
  if (summary.result === 'pass' && problemCount > 0) {
    const reason = `${formatCount(problemCount, 'question')} still to finish`;
    return { tone: 'neutral', icon: 'edit-3', title: 'Not finished', reason };
  }
  return { ...getResultStyle(summary), title: `Result: ${RESULT_LABELS[summary.result]}` };
}

/** A check's result, what needs attention, then every answer by step. `onEditEntry` makes answers editable. */
export function RecordList({ record, notices, details, onEditEntry, ...screenProps }) {
  const summary = summarizeRecord(record);
  const { passed, failed, notApplicable, photos } = summary.counts;
  const stats = [
    { label: 'Passed', value: passed, color: COLORS.primary },
    { label: 'Failed', value: failed, color: COLORS.danger },
    { label: 'N/A', value: notApplicable },
    { label: 'Photos', value: photos },
  ];

  function renderItem({ stop, Component, entry }) {
    if (stop) return <StopCard stop={stop} record={record} isFollowed={stop.checkId !== record.id} />;
    return <Component entry={entry} record={record} onEdit={onEditEntry && (() => onEditEntry(entry))} />;
  }

  return (
    <ListScreen
      items={buildItems(record, summary.entries)}
      renderItem={renderItem}
      listHeader={
        <>
          {notices}
          <StatusBanner {...describeSummary(summary)} />
          <StatCards stats={stats} />
          {details}
        </>
      }
      {...screenProps}
    />
  );
}
