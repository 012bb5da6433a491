import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { layoutStyles } from './Layout.jsx';
import { Touchable } from './Touchable.jsx';

/** A compact pill inside a full-size touch target. */
export function Chip({ label, isSelected, icon, ...touchableProps }) {
  const color = isSelected ? COLORS.primary : COLORS.secondary;
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText weight={isSelected ? 'semiBold' : 'medium'} color={color} style={layoutStyles.shrink}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

/** A single choice among `options`, each `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
  target: { maxWidth: '100%', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: COLORS.line,
    borderRadius: RADII.sheet,
  },
  selectedChip: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
});
