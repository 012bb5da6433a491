import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Screen } from '../../components/common/index.js';
import { describeError } from '../../services/userError.js';

/** Replaces a crashed app with a way back in. Drafts live in the services and SQLite, so they survive. */
export class RecoveryBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen contentStyle={styles.content}>
        <EmptyState
          icon="life-buoy"
          title="Midrail hit a problem"
          message={describeError(
            error,
            'Your drafts, stops and unsent checks are still saved on this phone.',
          )}
          action={{
            label: 'Reopen Midrail',
            variant: 'primary',
            onPress: () => this.setState({ error: null }),
          }}
        />
      </Screen>
    );
  }
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
