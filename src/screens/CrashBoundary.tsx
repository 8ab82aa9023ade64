import { Component, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { COLUMN, SPACE } from '../theme/metrics';

/** Stands in for screens that failed to draw. The lights and records live above it, and carry on. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ScrollView contentContainerStyle={styles.page}>
        <EmptyState
          title="Something went wrong"
          message="This screen could not be shown. Your lights and settings are safe."
        >
          <Button label="Try again" icon="refresh" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  page: { ...COLUMN, flexGrow: 1, justifyContent: 'center', padding: SPACE.gutter },
});
