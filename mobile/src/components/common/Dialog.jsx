import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, PAGE_PADDING, RADII } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { ErrorNotice } from './ErrorNotice.jsx';
import { IconTile } from './IconTile.jsx';
import { Column } from './Layout.jsx';
import { Overlay } from './Overlay.jsx';

/**
 * A centred confirmation. Each of `actions` is `{ label, variant?, onPress }`. The dialog closes when
 * the chosen action succeeds, and shows its error when it fails.
 */
export function Dialog({ icon, tone = 'danger', title, message, actions, onClose }) {
  const choice = useAction(async (action) => {
    await action.onPress();
    onClose();
  });
  return (
    <Overlay label={title} onClose={onClose} containerStyle={styles.container} panelStyle={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap={8} style={styles.heading}>
          <IconTile icon={icon} tone={tone} size={56} />
          <AppText role="heading" size={22} weight="bold" isCentered>
            {title}
          </AppText>
          <AppText color={COLORS.secondary} isCentered>
            {message}
          </AppText>
        </Column>
        <ErrorNotice message={choice.errorMessage} />
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant={action.variant}
            onPress={() => choice.run(action)}
          />
        ))}
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: PAGE_PADDING },
  panel: { width: '100%', maxWidth: 400, marginBottom: 40, borderRadius: RADII.sheet },
  content: { gap: 10, padding: PAGE_PADDING },
  heading: { alignItems: 'center', marginBottom: 6 },
});
