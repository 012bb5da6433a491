import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { IconLine } from './IconLine.jsx';

/** A tinted panel. `action` holds the props of an optional button. */
export function Notice({ tone = 'warning', icon = 'info', title, message, action, ...viewProps }) {
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]} {...viewProps}>
      <IconLine icon={icon} color={color}>
        {title ? (
          <AppText weight="semiBold" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText weight={title ? 'regular' : 'medium'} color={color}>
            {message}
          </AppText>
        ) : null}
      </IconLine>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: 12, borderRadius: RADII.field },
  action: { minHeight: 48, borderRadius: RADII.field },
});
