import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, ErrorNotice, Icon, layoutStyles, Row } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';

// Submit appears where Next was, so the second tap of a double tap must not reach it.
const ENABLE_DELAY_MS = 600;

export function SubmitFooter({ submit }) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <ErrorNotice message={submit.errorMessage} />
      <Button label="Submit" disabled={!isEnabled} isBusy={submit.isRunning} onPress={submit.run} />
      <Row gap={6} style={styles.hint}>
        <Icon name="map-pin" size={14} color={COLORS.secondary} />
        <AppText size={12} color={COLORS.secondary} style={layoutStyles.shrink}>
          Records the time and your location
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ hint: { justifyContent: 'center' } });
