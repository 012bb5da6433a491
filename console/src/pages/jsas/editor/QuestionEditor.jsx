import { isBlank, parseReading, QUESTION_TYPE_LABELS } from '@midrail/rules';
import { getStopFlags, setQuestionType } from '@midrail/rules/src/jsaDefaults.js';
import { useState } from 'react';
import { FieldError } from '../../../components/form/Field.jsx';
import { Checkbox } from '../../../components/ui/Checkbox.jsx';
import { IconTile } from '../../../components/ui/IconTile.jsx';
import { Select } from '../../../components/ui/Select.jsx';
import { getFieldId } from './draftProblems.js';
import { useDraftState, useItemUpdater, useProblemMessage } from './editorContext.js';
import { ItemMenu } from './ItemButtons.jsx';
import { ItemInput } from './ItemInput.jsx';
import { ItemText } from './ItemText.jsx';
import { QUESTION } from './outlineItems.js';

const TYPE_HINTS = {
  yesNoNa: (
    <>
      Word it so that <strong className="font-semibold text-ink">“Yes” is the safe answer</strong>.
    </>
  ),
  number: 'A reading below the minimum or above the maximum fails.',
  text: 'Any text is accepted, so this question cannot fail or stop work.',
};

/** Text that is not a number goes into the outline as it is, which blocks saving an earlier limit in its place. */
function LimitInput({ question, field, label, updateQuestion }) {
  const [text, setText] = useState(String(question[field] ?? ''));
  function handleChange(nextText) {
    setText(nextText);
    updateQuestion({ [field]: isBlank(nextText) ? null : (parseReading(nextText).number ?? nextText) });
  }
  return <ItemInput item={question} field={field} label={label} value={text} onChange={handleChange} />;
}

function StopWorkCheckbox({ question, updateQuestion }) {
  const { type, stopWorkOnNo, stopWorkOutOfRange } = question;
  const fieldId = getFieldId(question, stopWorkOnNo ? 'stopWorkOnNo' : 'stopWorkOutOfRange');
  const problemMessage = useProblemMessage(fieldId);
  const stopsWork = stopWorkOnNo || stopWorkOutOfRange;
  if (type === 'text' && !stopsWork) return null;
  return (
    <div>
      <Checkbox
        id={fieldId}
        label={type === 'number' ? 'Stop work when out of range' : 'Stop work on “No”'}
        checked={stopsWork}
        onChange={(event) => updateQuestion(getStopFlags(type, event.target.checked))}
      />
      <FieldError message={problemMessage} />
    </div>
  );
}

function QuestionEditor({ question, path, isControlCritical }) {
  const updateQuestion = useItemUpdater(path);
  const number = useDraftState(({ draft }) => draft.questions.findIndex(({ id }) => id === question.id) + 1);
  const itemProps = { kind: QUESTION, item: question, path, label: `Question ${number}` };
  const questionProps = { question, updateQuestion };
  return (
    <div role="group" aria-label={itemProps.label} className="flex gap-2">
      <IconTile tone="neutral" className="text-xs">
        Q{number}
      </IconTile>
      <div className="min-w-0 grow space-y-2">
        <ItemText
          {...itemProps}
          placeholder="What should the worker confirm?"
          hint={TYPE_HINTS[question.type]}
          onChange={(text) => updateQuestion({ text })}
        />
        <div className="flex flex-wrap items-center gap-x-4 gap-y-1">
          <Select
            aria-label="Answer type"
            options={Object.entries(QUESTION_TYPE_LABELS)}
            value={question.type}
            onChange={(event) =>
              updateQuestion(setQuestionType(question, event.target.value, { isControlCritical }))
            }
            className="w-40"
          />
          <StopWorkCheckbox {...questionProps} />
        </div>
        {question.type === 'number' && (
          <div className="grid grid-cols-3 gap-2">
            <LimitInput field="min" label="Safe minimum" {...questionProps} />
            <LimitInput field="max" label="Safe maximum" {...questionProps} />
            <ItemInput
              item={question}
              field="unit"
              label="Unit"
              onChange={(unit) => updateQuestion({ unit: unit || null })}
            />
          </div>
        )}
      </div>
      <ItemMenu {...itemProps} />
    </div>
  );
}

export function QuestionList({ questions, path, isControlCritical = false }) {
  return questions.map((question, index) => (
    <QuestionEditor
      key={question.id}
      question={question}
      path={[...path, index]}
      isControlCritical={isControlCritical}
    />
  ));
}
