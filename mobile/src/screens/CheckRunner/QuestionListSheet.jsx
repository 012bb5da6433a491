import { formatAnswerValue, formatQuestionTitle, joinDetails, summarizeCheck } from '@midrail/rules';
import { Button, ListRow, ListSheet } from '../../components/common/index.js';
import { getEntryStyle } from '../../components/record/AnswerCard.jsx';
import { useServices } from '../../context/ServicesContext.js';

function describeProgress({ question, answer, outcome, problem }) {
  if (outcome === 'missing') return 'Not answered';
  const status = outcome === 'fail' ? 'Failed' : !problem && 'Done';
  return joinDetails(
    status,
    question.type !== 'text' && formatAnswerValue(question, answer.value),
    problem?.message,
  );
}

export function QuestionListSheet({ draft, onOpenSummary, onClose }) {
  const { runner } = useServices();
  const { entries } = summarizeCheck({ jsa: draft.jsa, answers: Object.values(draft.answers) });

  function openSummary() {
    onClose();
    onOpenSummary();
  }

  function renderEntry({ item: entry }) {
    const isCurrent = entry.index === draft.check.questionIndex;
    const jumpToEntry = () => {
      onClose();
      runner.goToQuestion(draft.check.id, entry.index);
    };
    return (
      <ListRow
        {...getEntryStyle(entry)}
        title={formatQuestionTitle(entry)}
        detail={joinDetails(isCurrent && 'You are here', describeProgress(entry))}
        isEmphasized={entry.outcome === 'fail'}
        onPress={jumpToEntry}
      />
    );
  }

  return (
    <ListSheet
      title="Questions"
      data={entries}
      keyExtractor={(entry) => entry.question.id}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Button label="Go to Summary" icon="list" variant="secondary" onPress={openSummary} />
      }
      onClose={onClose}
    />
  );
}
