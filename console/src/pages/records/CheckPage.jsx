import {
  describeLocation,
  describeResult,
  formatAnswerValue,
  formatQuestionTitle,
  getAnswerTone,
  groupEntriesByStep,
  listAnswerRemarks,
  renderCheckHtml,
  RESULT_LABELS,
  summarizeRecord,
} from '@midrail/rules';
import { describeAnswerContext } from '@midrail/rules/src/printing/answerContext.js';
import { useParams } from 'react-router-dom';
import { Badge } from '../../components/ui/Badge.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useApiQuery } from '../../hooks/useApi.js';
import { formatDateTime } from '../../lib/formatTime.js';
import { Evidence } from './Evidence.jsx';
import { RecordDetail } from './RecordDetail.jsx';
import { StopSummary } from './StopSummary.jsx';

function AnswerRow({ entry, formatTime, hasEvidence }) {
  const { question, answer } = entry;
  const value = formatAnswerValue(question, answer.value);
  const isText = question.type === 'text';
  return (
    <div className="flex items-start gap-4 border-t px-5 py-3">
      <div className="min-w-0 grow">
        <p className="font-medium">{formatQuestionTitle(entry)}</p>
        <p className="text-xs leading-5 text-secondary">{describeAnswerContext(entry, formatTime)}</p>
        {isText && <p className="mt-1 font-semibold whitespace-pre-wrap text-primary">{value}</p>}
        {listAnswerRemarks(entry, formatTime).map((remark, index) => (
          <p key={index} className="text-warning">
            {remark}
          </p>
        ))}
        {hasEvidence && <Evidence {...answer} />}
      </div>
      {!isText && <Badge tone={getAnswerTone(entry)}>{value}</Badge>}
    </div>
  );
}

function CheckDetail({ check }) {
  const summary = summarizeRecord(check);
  const { tone, reason } = describeResult(summary);
  const attentionEntries = summary.entries.filter((entry) => entry.needsAttention);
  const formatTime = (time) => formatDateTime(time, check.timeZone);
  const facts = {
    Location: describeLocation(check),
    'Scheduled for': check.scheduleDueAt && formatTime(check.scheduleDueAt),
    Started: formatTime(check.startedAt),
    Submitted: formatTime(check.submittedAt),
  };
  return (
    <RecordDetail
      kindLabel="Check"
      record={check}
      facts={facts}
      renderHtml={renderCheckHtml}
      banner={
        <Notice tone={tone} title={`Result: ${RESULT_LABELS[summary.result]}.`}>
          {reason}.
        </Notice>
      }
    >
      {check.stopEvents.length + attentionEntries.length > 0 && (
        <Card title="Needs attention">
          {check.stopEvents.map((stop) => (
            <StopSummary
              key={stop.id}
              stop={stop}
              timeZone={check.timeZone}
              isFollowed={stop.checkId !== check.id}
            />
          ))}
          {attentionEntries.map((entry) => (
            <AnswerRow key={entry.index} entry={entry} formatTime={formatTime} hasEvidence />
          ))}
        </Card>
      )}
      {groupEntriesByStep(summary.entries).map(({ title, entries }) => (
        <Card key={title} title={title}>
          {entries.map((entry) => (
            <AnswerRow
              key={entry.index}
              entry={entry}
              formatTime={formatTime}
              hasEvidence={!entry.needsAttention}
            />
          ))}
        </Card>
      ))}
    </RecordDetail>
  );
}

export default function CheckPage() {
  const query = useApiQuery(`/checks/${useParams().id}`);
  return <QueryState query={query}>{(check) => <CheckDetail check={check} />}</QueryState>;
}
