import { ChevronDown } from 'lucide-react';
import { mergeClasses } from '../../lib/mergeClasses.js';

/** `options` are `[value, label]` pairs. `placeholder` labels an extra option whose value is empty. */
export function Select({ options, placeholder, className, ...props }) {
  return (
    <span className={mergeClasses('relative block', className)}>
      <select className="field appearance-none truncate pr-9" {...props}>
        {placeholder && <option value="">{placeholder}</option>}
        {options.map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown size={16} className="pointer-events-none absolute top-3 right-3 text-secondary" />
    </span>
  );
}
