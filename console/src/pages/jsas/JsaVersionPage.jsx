import {
  describeRange,
  isStopWorkQuestion,
  joinDetails,
  QUESTION_TYPE_LABELS,
  SEVERITY_LABELS,
  SEVERITY_TONES,
} from '@midrail/rules';
import { convertToOutline } from '@midrail/rules/src/jsaOutline.js';
import { Shield } from 'lucide-react';
import { useParams } from 'react-router-dom';
import { Badge } from '../../components/ui/Badge.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useApiQuery } from '../../hooks/useApi.js';
import { Page } from '../../layouts/Page.jsx';
import { formatDateTime } from '../../lib/formatTime.js';

function Questions({ questions }) {
  return questions.map((question) => (
    <div
      key={question.id}
      className="mt-2 flex items-center justify-between gap-3 rounded-xl bg-field px-3 py-2"
    >
      <div className="min-w-0">
        <p>
          {question.order}. {question.text}
        </p>
        <p className="text-xs text-secondary">
          {joinDetails(QUESTION_TYPE_LABELS[question.type], describeRange(question))}
        </p>
      </div>
      {isStopWorkQuestion(question) && <Badge tone="danger">Stops work</Badge>}
    </div>
  ));
}

function QuestionsCard({ title, questions }) {
  if (questions.length === 0) return null;
  return (
    <Card title={title}>
      <div className="-mt-2 px-5 pb-5">
        <Questions questions={questions} />
      </div>
    </Card>
  );
}

function Hazard({ hazard }) {
  return (
    <div className="space-y-3 border-t px-5 py-4">
      <h3 className="flex items-center gap-3 font-semibold wrap-anywhere">
        {hazard.description}
        <Badge tone={SEVERITY_TONES[hazard.severity]}>{SEVERITY_LABELS[hazard.severity]}</Badge>
      </h3>
      {hazard.controls.map((control) => (
        <div key={control.id}>
          <p className="flex items-center gap-2.5 font-medium wrap-anywhere">
            <Shield size={18} className="shrink-0 text-primary" />
            {control.description}
            {control.critical && <Badge tone="strong">Critical control</Badge>}
          </p>
          <div className="pl-7">
            <Questions questions={control.questions} />
          </div>
        </div>
      ))}
    </div>
  );
}

function JsaVersion({ jsa }) {
  const { openingQuestions, steps, closingQuestions } = convertToOutline(jsa);
  return (
    <Page
      title={jsa.title}
      subtitle={joinDetails(
        `Version ${jsa.version}`,
        jsa.activity,
        `Published ${formatDateTime(jsa.publishedAt)}`,
      )}
      parentPath={`/jsas/${jsa.id}`}
    >
      <QuestionsCard title="Opening questions" questions={openingQuestions} />
      {steps.map((step) => (
        <Card key={step.id} title={joinDetails(`Step ${step.order}`, step.instruction)}>
          {step.hazards.map((hazard) => (
            <Hazard key={hazard.id} hazard={hazard} />
          ))}
        </Card>
      ))}
      <QuestionsCard title="Closing questions" questions={closingQuestions} />
    </Page>
  );
}

export default function JsaVersionPage() {
  const { id, version } = useParams();
  const query = useApiQuery(`/jsas/${id}/versions/${version}`);
  return <QueryState query={query}>{(jsa) => <JsaVersion jsa={jsa} />}</QueryState>;
}
