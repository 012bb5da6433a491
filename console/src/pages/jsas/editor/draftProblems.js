import { parseReading } from '@midrail/rules';
import { findJsaProblems } from '@midrail/rules/src/jsaValidity.js';
import { jsaDraftSchema } from '@midrail/rules/src/schemas/jsa.js';

const ITEM_NOUNS = { steps: 'Step', hazards: 'hazard', controls: 'control', questions: 'Question' };

/** The DOM id of the input or button that fixes a problem with `field` of `item`. */
export function getFieldId(item, field = 'questions') {
  return `${field}-${item.id ?? 'jsa'}`;
}

export function getAtPath(root, path) {
  return path.reduce((node, key) => node?.[key], root);
}

/** A problem's path is pairs of list name and index, then perhaps a field name. */
function locateProblem(draft, { path, message }) {
  const itemPath = path.slice(0, path.length - (path.length % 2));
  const item = getAtPath(draft, itemPath);
  const field = path[itemPath.length];
  const isUnparsedLimit = (field === 'min' || field === 'max') && typeof item[field] === 'string';
  return {
    fieldId: getFieldId(item, field),
    location: itemPath
      .flatMap((key, index) => (key in ITEM_NOUNS ? `${ITEM_NOUNS[key]} ${itemPath[index + 1] + 1}` : []))
      .join(', '),
    message: isUnparsedLimit ? parseReading(item[field]).error : message,
  };
}

/** Lists `{ fieldId, location, message }` for input that the server would refuse to store. */
export function listSaveProblems(draft) {
  const issues = jsaDraftSchema.safeParse(draft).error?.issues ?? [];
  return issues.map((issue) => locateProblem(draft, issue));
}

export function listPublishProblems(draft) {
  return findJsaProblems(draft).map((problem) => locateProblem(draft, problem));
}
