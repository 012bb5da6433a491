import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { FieldError } from './FieldError.jsx';
import { Icon } from './Icon.jsx';
import { Column, layoutStyles } from './Layout.jsx';

export function Checkbox({ label, isChecked, onChange, error }) {
  return (
    <Column gap={6}>
      <Card
        role="checkbox"
        aria-checked={isChecked}
        tone={error ? 'danger' : 'neutral'}
        style={[styles.row, isChecked && styles.checked]}
        onPress={() => onChange(!isChecked)}
      >
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          size={26}
          color={isChecked ? COLORS.primary : COLORS.secondary}
        />
        <AppText size={16} weight="medium" style={layoutStyles.fill}>
          {label}
        </AppText>
      </Card>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  checked: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
});
