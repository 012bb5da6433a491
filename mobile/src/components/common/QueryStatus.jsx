import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { ConnectionError } from '../../services/backend/backendErrors.js';
import { describeError } from '../../services/userError.js';
import { EmptyState } from './EmptyState.jsx';
import { ErrorNotice } from './ErrorNotice.jsx';

export function LoadingIndicator() {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={COLORS.primary} style={styles.indicator} />
  );
}

/** The loading, offline or error state of a `query` that has no data. */
export function QueryStatus({ query: { error, reload } }) {
  if (!error) return <LoadingIndicator />;
  if (error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="wifi-off"
        title="You are offline"
        message="This needs a connection to the server. Try again when you have signal."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: reload }}
      />
    );
  }
  return (
    <ErrorNotice
      title="This could not be loaded"
      message={describeError(error, 'Try again.')}
      onRetry={reload}
    />
  );
}

const styles = StyleSheet.create({ indicator: { paddingVertical: 48 } });
