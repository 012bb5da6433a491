import { CHOICE_LABELS } from '@midrail/rules';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common/index.js';
import { COLORS, RADII } from '../../constants/theme.js';
import { getSurfaceStyle } from '../../utils/createStyleCache.js';

const CHOICES = [
  { value: 'yes', icon: 'check', selectedColor: COLORS.primary },
  { value: 'no', icon: 'x', selectedColor: COLORS.danger },
  { value: 'na', icon: 'minus', selectedColor: COLORS.secondary },
];

/** `ref` goes to the first choice, which takes focus when the answer is missing. */
export function ChoiceInput({ ref, question, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={question.text} style={styles.group}>
      {CHOICES.map((choice, index) => {
        const isSelected = choice.value === value;
        const color = isSelected ? COLORS.inverse : COLORS.text;
        const selectedStyle = getSurfaceStyle(choice.selectedColor, choice.selectedColor);
        return (
          <Touchable
            key={choice.value}
            ref={index === 0 ? ref : undefined}
            role="radio"
            aria-checked={isSelected}
            style={[styles.choice, isSelected && selectedStyle]}
            onPress={() => onChange(choice.value)}
          >
            <Icon name={choice.icon} size={28} color={color} />
            <AppText size={18} weight="semiBold" color={color}>
              {CHOICE_LABELS[choice.value]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 12 },
  choice: {
    flex: 1,
    minHeight: 84,
    alignItems: 'center',
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: COLORS.strongLine,
    borderRadius: RADII.card,
  },
});
