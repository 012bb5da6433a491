import { Search } from 'lucide-react';
import { useState } from 'react';
import { useLists } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { listOptions } from '../../lib/options.js';
import { Select } from '../ui/Select.jsx';

/** Shows its own text while focused, because the URL follows a moment later and would move the caret. */
export function InputFilter({ name, ...props }) {
  const [filters, changeFilters] = useFilters();
  const [typedText, setTypedText] = useState(null);

  function handleChange({ target }) {
    setTypedText(target.value);
    if (target.validity.valid) changeFilters({ [name]: target.value });
  }
  return (
    <input
      value={typedText ?? filters[name] ?? ''}
      onChange={handleChange}
      onBlur={() => setTypedText(null)}
      {...props}
    />
  );
}

export function SearchFilter({ label }) {
  return (
    <span className="relative grow basis-48">
      <Search size={16} className="absolute top-3 left-3 text-secondary" />
      <InputFilter
        name="search"
        type="search"
        aria-label={label}
        placeholder={label}
        className="field pl-9"
      />
    </span>
  );
}

export function SelectFilter({ name, label, fallbackValue = '', ...props }) {
  const [filters, changeFilters] = useFilters();
  return (
    <Select
      aria-label={label}
      value={filters[name] ?? fallbackValue}
      onChange={(event) => changeFilters({ [name]: event.target.value })}
      className="w-44"
      {...props}
    />
  );
}

/** A select whose options are the items of the API list `listName`. */
export function ListFilter({ listName, buildOptions = listOptions, ...props }) {
  const items = useLists(listName).data?.[listName] ?? [];
  return <SelectFilter options={buildOptions(items)} {...props} />;
}

export function SiteFilter(props) {
  return <ListFilter listName="sites" name="siteId" label="Site" placeholder="All sites" {...props} />;
}

export function FilterBar({ children }) {
  return (
    <div role="search" className="flex flex-wrap gap-2 px-5 py-4">
      {children}
    </div>
  );
}
