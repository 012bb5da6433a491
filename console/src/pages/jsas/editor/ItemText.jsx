import { isBlank } from '@midrail/rules';
import { splitPastedList } from '@midrail/rules/src/pastedList.js';
import { useState } from 'react';
import { Field } from '../../../components/form/Field.jsx';
import { mergeClasses } from '../../../lib/mergeClasses.js';
import { getFieldId } from './draftProblems.js';
import { useEditor, useProblemMessage } from './editorContext.js';

/** The text of an item of `kind`. A pasted list becomes one item for each line, if the kind has `createItem`. */
export function ItemText({ kind, item, path, label, hint, placeholder, className, onChange }) {
  const { store } = useEditor();
  const [pasteError, setPasteError] = useState(null);
  const fieldId = getFieldId(item, kind.textField);
  const problemMessage = useProblemMessage(fieldId);

  function handlePaste(event) {
    const lines = splitPastedList(event.clipboardData.getData('text/plain'));
    const { value, selectionStart, selectionEnd } = event.target;
    const replacesAllText = isBlank(value.slice(0, selectionStart) + value.slice(selectionEnd));
    if (lines.length === 0 || (lines.length === 1 && !replacesAllText)) return;

    event.preventDefault();
    const newItems = lines.slice(replacesAllText ? 1 : 0).map(kind.createItem);
    const refusal = store.editOutline(path.slice(0, -1), (items) =>
      items.splice(path.at(-1) + 1, 0, ...newItems),
    );
    setPasteError(refusal && `Nothing was pasted. ${refusal}`);
    if (replacesAllText && !refusal) onChange(lines[0]);
  }

  return (
    <Field
      id={fieldId}
      label={label}
      isLabelHidden
      hint={hint}
      error={pasteError ?? problemMessage}
      className="min-w-0 grow"
    >
      {(inputProps) => (
        <textarea
          {...inputProps}
          value={item[kind.textField]}
          placeholder={placeholder}
          onChange={(event) => onChange(event.target.value)}
          onInput={() => setPasteError(null)}
          onPaste={kind.createItem && handlePaste}
          className={mergeClasses('field field-sizing-content resize-none', className)}
        />
      )}
    </Field>
  );
}
