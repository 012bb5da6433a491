import { Field } from '../../../components/form/Field.jsx';
import { getFieldId } from './draftProblems.js';
import { useProblemMessage } from './editorContext.js';

/** A one-line input for `field` of an outline's `item`, with its problem below it. */
export function ItemInput({ item, field, label, onChange, ...props }) {
  const fieldId = getFieldId(item, field);
  return (
    <Field id={fieldId} label={label} error={useProblemMessage(fieldId)}>
      {(inputProps) => (
        <input
          className="field"
          autoComplete="off"
          value={item[field] ?? ''}
          onChange={(event) => onChange(event.target.value)}
          {...inputProps}
          {...props}
        />
      )}
    </Field>
  );
}
