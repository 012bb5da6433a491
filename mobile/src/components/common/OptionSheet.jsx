import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { normalizeTerm } from '../../services/search.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Icon } from './Icon.jsx';
import { layoutStyles } from './Layout.jsx';
import { SearchField } from './SearchField.jsx';
import { ListSheet } from './Sheet.jsx';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** Picks one of `options`, each `{ value, label, icon? }`, and closes. */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  const [filterText, setFilterText] = useState('');
  const term = normalizeTerm(filterText.trim());

  function renderOption({ item }) {
    const isSelected = item.value === value;
    const selectOption = () => {
      onClose();
      onSelect(item.value);
    };
    return (
      <Card
        role="radio"
        aria-checked={isSelected}
        style={[styles.option, isSelected && styles.selected]}
        onPress={selectOption}
      >
        {item.icon && <Icon name={item.icon} color={COLORS.primary} />}
        <AppText size={16} weight="medium" style={layoutStyles.fill}>
          {item.label}
        </AppText>
        {isSelected && <Icon name="check" color={COLORS.primary} />}
      </Card>
    );
  }

  return (
    <ListSheet
      title={title}
      onClose={onClose}
      data={options.filter((option) => normalizeTerm(option.label).includes(term))}
      keyExtractor={(option) => String(option.value)}
      renderItem={renderOption}
      ListEmptyComponent={<EmptyState icon="search" title="No match" message="Check the spelling." />}
      ListHeaderComponent={
        options.length > MAX_OPTIONS_WITHOUT_SEARCH ? (
          <SearchField
            label="Search this list"
            placeholder="Search"
            value={filterText}
            onChangeText={setFilterText}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
});
