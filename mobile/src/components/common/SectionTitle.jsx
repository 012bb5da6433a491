import { StyleSheet } from 'react-native';
import { AppText } from './AppText.jsx';

export function SectionTitle({ children }) {
  return (
    <AppText role="heading" aria-level={2} size={18} weight="semiBold" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 6 } });
