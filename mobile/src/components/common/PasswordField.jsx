import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { IconButton } from './Button.jsx';
import { TextField } from './TextField.jsx';

export function PasswordField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      label={isVisible ? 'Hide password' : 'Show password'}
      icon={isVisible ? 'eye-off' : 'eye'}
      color={COLORS.secondary}
      style={styles.toggle}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ toggle: { backgroundColor: COLORS.field } });
