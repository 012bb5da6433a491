import { useState } from 'react';
import { Chip } from './ChipGroup.jsx';
import { OptionSheet } from './OptionSheet.jsx';

/** A chip that shows the chosen option and opens a sheet to change it. The first option means "none". */
export function SelectChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];
  return (
    <>
      <Chip
        aria-label={`${label}: ${selectedOption.label}`}
        label={selectedOption.label}
        icon="chevron-down"
        isSelected={selectedOption !== options[0]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
