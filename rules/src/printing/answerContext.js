import { describeRange } from '../readings.js';
import { joinDetails } from '../text.js';

/** The line under an answered question, on paper and in the console: its control, safe range and time. */
export function describeAnswerContext({ question, control, answer }, formatTime) {
  const range = question.type === 'number' && describeRange(question);
  return joinDetails(
    control?.description,
    control?.critical && 'Critical',
    range && `Safe: ${range}`,
    answer.answeredAt && formatTime(answer.answeredAt),
  );
}
