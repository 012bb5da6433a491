import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { IconButton } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { TextField } from './TextField.jsx';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      isLabelHidden
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" color={COLORS.primary} style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton label="Clear search" icon="x" style={styles.clear} onPress={() => onChangeText('')} />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: 14, marginRight: -4 },
  clear: { backgroundColor: COLORS.field },
});
