import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { EmptyView } from './EmptyView';

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyView
        icon="error-outline"
        tone="danger"
        title="Something went wrong"
        body="Alerts and timers that were already confirmed carry on. If you need help now, call your emergency number."
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a retry screen when rendering them throws. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.xxxl },
});
