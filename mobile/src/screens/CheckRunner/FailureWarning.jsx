import { getAnswerOutcome, isStopWorkQuestion } from '@midrail/rules';
import { Notice } from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';

/** Offers a stop for a serious failure that does not raise one by itself. */
export function FailureWarning({ checkId, entry: { question, control }, answer }) {
  const { runner } = useServices();
  const isReading = question.type === 'number';
  const isSerious = getAnswerOutcome(question, answer?.value) === 'fail' && (isReading || control.critical);
  if (!isSerious || isStopWorkQuestion(question)) return null;

  const stopAction = {
    label: 'Stop work',
    icon: 'alert-octagon',
    variant: 'danger',
    onPress: () => runner.raiseStop(checkId, question.id),
  };
  return (
    <Notice
      tone="danger"
      icon="alert-triangle"
      title={isReading ? 'This reading is outside the safe range' : 'A critical control is not in place'}
      message="This fails the check. If it is not safe to go on, stop work."
      action={stopAction}
    />
  );
}
