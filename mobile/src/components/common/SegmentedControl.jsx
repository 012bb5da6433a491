import { StyleSheet, View } from 'react-native';
import { CHROME_MAX_TEXT_SCALE, COLORS, RADII } from '../../constants/theme.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** Switches between views. `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.control}>
      <TextScaleLimit maxScale={CHROME_MAX_TEXT_SCALE}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              style={[styles.segment, isSelected && styles.selected]}
              onPress={() => onChange(option.value)}
            >
              <AppText
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? COLORS.primary : COLORS.secondary}
                isCentered
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderWidth: 1,
    borderColor: COLORS.line,
    borderRadius: RADII.card,
  },
  segment: { flex: 1, paddingHorizontal: 4, borderRadius: RADII.field },
  selected: { backgroundColor: COLORS.primaryTint },
});
