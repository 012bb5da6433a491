import { createQuestion } from '@midrail/rules/src/jsaDefaults.js';
import { v4 as createId } from 'uuid';
import { Card } from '../../../components/ui/Card.jsx';
import { getFieldId } from './draftProblems.js';
import { useDraftState, useItemUpdater } from './editorContext.js';
import { AddItemButton } from './ItemButtons.jsx';
import { ItemInput } from './ItemInput.jsx';
import { QUESTION, STEP } from './outlineItems.js';
import { QuestionList } from './QuestionEditor.jsx';
import { StepEditor } from './StepEditor.jsx';

function QuestionsCard({ listName, addButtonId, ...cardProps }) {
  const questions = useDraftState(({ outline }) => outline[listName]);
  return (
    <Card {...cardProps}>
      <div className="space-y-3 px-5 pb-3">
        <QuestionList questions={questions} path={[listName]} />
        <AddItemButton
          kind={QUESTION}
          path={[listName]}
          id={addButtonId}
          createItem={() => createQuestion(createId())}
        />
      </div>
    </Card>
  );
}

export function OutlineEditor() {
  const outline = useDraftState((state) => state.outline);
  const updateOutline = useItemUpdater([]);
  return (
    <>
      <Card className="grid grid-cols-2 gap-3 p-5">
        <ItemInput
          item={outline}
          field="title"
          label="Title"
          onChange={(title) => updateOutline({ title })}
        />
        <ItemInput
          item={outline}
          field="activity"
          label="Activity"
          onChange={(activity) => updateOutline({ activity })}
        />
      </Card>
      <QuestionsCard
        title="Opening questions"
        subtitle="Asked first, about the job as a whole."
        listName="openingQuestions"
        addButtonId={getFieldId(outline, 'questions')}
      />
      <div className="px-1 pt-1">
        <h2 className="text-lg font-semibold">Steps</h2>
        <p className="text-secondary">
          Paste a list into a step, hazard or control to add one for each line.
        </p>
      </div>
      {outline.steps.map((step, index) => (
        <StepEditor key={step.id} step={step} stepIndex={index} />
      ))}
      <AddItemButton
        kind={STEP}
        path={['steps']}
        id={getFieldId(outline, 'steps')}
        variant="outline"
        className="min-h-14 w-full rounded-2xl border-dashed border-primary text-primary hover:bg-primary-tint"
      />
      <QuestionsCard
        title="Closing questions"
        subtitle="Asked last, after the questions on controls."
        listName="closingQuestions"
      />
    </>
  );
}
