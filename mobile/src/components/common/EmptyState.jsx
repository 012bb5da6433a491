import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { IconTile } from './IconTile.jsx';

export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone="neutral" size={64} />
      <AppText size={16} weight="semiBold" isCentered>
        {title}
      </AppText>
      <AppText color={COLORS.secondary} isCentered>
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingVertical: 28, paddingHorizontal: 12 },
  action: { alignSelf: 'stretch', marginTop: 8 },
});
