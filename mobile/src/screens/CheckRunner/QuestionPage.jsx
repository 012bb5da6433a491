import { findAnswerProblem, findLengthError, isStopWorkQuestion } from '@midrail/rules';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppText, Badge, FieldError, TextField, useFormScroll } from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsNarrow } from '../../context/TextScaleContext.jsx';
import { ChoiceInput } from './ChoiceInput.jsx';
import { ControlContext } from './ControlContext.jsx';
import { EvidenceFields } from './EvidenceFields.jsx';
import { FailureWarning } from './FailureWarning.jsx';
import { ReadingInput } from './ReadingInput.jsx';

const LONG_QUESTION_LENGTH = 120;
const MIN_WIDTH_FOR_CONTEXT_FIRST = 330;

// Text inputs are keyed by question, so that a late keyboard event cannot land in the next answer.
function AnswerInput({ error, ...inputProps }) {
  const { ref, question, value, onChange } = inputProps;
  if (question.type === 'number') return <ReadingInput key={question.id} {...inputProps} error={error} />;
  if (question.type === 'text') {
    const text = value ?? '';
    return (
      <TextField
        key={question.id}
        ref={ref}
        label="Answer"
        isLabelHidden
        multiline
        minHeight={96}
        placeholder="Type your answer"
        value={text}
        error={error ?? findLengthError(text)}
        onChangeText={onChange}
      />
    );
  }
  return (
    <>
      <ChoiceInput {...inputProps} />
      <FieldError message={error} />
    </>
  );
}

/** One question. `ref.showProblem(problem)` displays what blocks Next and moves focus there. */
export function QuestionPage({ ref, checkId, entry, answer, isScheduled, onOpenOverlay }) {
  const { runner, device } = useServices();
  const { screenReader } = device;
  // On a small phone or with large text, the context would push the question off the screen, so it goes last.
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_CONTEXT_FIRST);
  const formScroll = useFormScroll();
  const headingRef = useRef(null);
  const valueRef = useRef(null);
  const commentRef = useRef(null);
  const [blockedQuestionId, setBlockedQuestionId] = useState(null);
  const { question, step, hazard, control } = entry;
  const problem = findAnswerProblem(question, answer);
  const isValueErrorShown = blockedQuestionId === question.id && problem?.field === 'value';

  useEffect(() => {
    screenReader.focusElement(headingRef.current);
  }, [screenReader, question.id]);

  useImperativeHandle(ref, () => ({
    showProblem({ field, message }) {
      const element = (field === 'value' ? valueRef : commentRef).current;
      setBlockedQuestionId(question.id);
      if (field !== 'value' || question.type !== 'yesNoNa') element.focus();
      formScroll.revealElement(element);
      screenReader.focusElement(element);
      screenReader.announceText(message);
    },
  }));

  const controlContext = (
    <ControlContext
      step={step}
      hazard={hazard}
      control={control}
      isScheduled={isScheduled}
      onOpenOverlay={onOpenOverlay}
    />
  );

  return (
    <>
      {!isNarrow && controlContext}
      <AppText
        ref={headingRef}
        role="heading"
        size={question.text.length > LONG_QUESTION_LENGTH ? 18 : 22}
        weight="semiBold"
      >
        {question.text}
      </AppText>
      {isStopWorkQuestion(question) && (
        <Badge
          tone="danger"
          icon="alert-octagon"
          label={
            question.type === 'number' ? 'A reading outside the range stops work' : 'Answering No stops work'
          }
        />
      )}
      <AnswerInput
        ref={valueRef}
        question={question}
        value={answer?.value}
        error={isValueErrorShown ? problem.message : null}
        onChange={(value) => runner.setAnswerValue(checkId, question.id, value)}
      />
      <FailureWarning checkId={checkId} entry={entry} answer={answer} />
      <EvidenceFields
        commentRef={commentRef}
        checkId={checkId}
        entry={entry}
        answer={answer}
        problem={problem}
      />
      {isNarrow && controlContext}
    </>
  );
}
