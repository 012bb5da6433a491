import { useState } from 'react';
import { useController } from 'react-hook-form';
import { matchesSearch } from '../../lib/matchesSearch.js';
import { Checkbox } from '../ui/Checkbox.jsx';
import { FieldError } from './Field.jsx';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** Edits a list of the chosen values of `options`. */
export function CheckboxListField({ name, label, options, emptyMessage }) {
  const { field, fieldState } = useController({ name });
  const [search, setSearch] = useState('');
  const shownOptions = options.filter(([, optionLabel]) => matchesSearch(search, optionLabel));

  function toggleValue(value, isChosen) {
    field.onChange(isChosen ? [...field.value, value] : field.value.filter((other) => other !== value));
  }

  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 text-xs font-medium text-secondary">{label}</legend>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <input
          type="search"
          aria-label={`Search ${label}`}
          placeholder="Search"
          className="field mb-2"
          onChange={(event) => setSearch(event.target.value)}
        />
      )}
      <div className="max-h-52 overflow-y-auto rounded-xl border px-3 py-1.5">
        {shownOptions.map(([value, optionLabel]) => (
          <Checkbox
            key={value}
            label={optionLabel}
            checked={field.value.includes(value)}
            onChange={(event) => toggleValue(value, event.target.checked)}
          />
        ))}
        {shownOptions.length === 0 && (
          <p className="py-1.5 text-secondary">{options.length > 0 ? 'Nothing matches.' : emptyMessage}</p>
        )}
      </div>
      <FieldError message={fieldState.error?.message} />
    </fieldset>
  );
}
