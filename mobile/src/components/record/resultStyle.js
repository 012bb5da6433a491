import { describeResult } from '@midrail/rules';
import { RESULT_ICONS } from '../../constants/statusIcons.js';

/** Returns `{ label, reason, tone, icon }` for a check's result. */
export function getResultStyle(check) {
  const description = describeResult(check);
  const isQualifiedPass = check.result === 'pass' && description.tone === 'warning';
  return { ...description, icon: isQualifiedPass ? 'alert-circle' : RESULT_ICONS[check.result] };
}
