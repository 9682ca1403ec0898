import type { ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../../theme';
import { EmergencyCallButton } from '../alert/EmergencyCallButton';
import { Button, EmptyView, screenContentStyle, useAnnouncement } from '../common';

const TITLE = 'Something went wrong';

/** Replaces the navigator after a render error, so it can't use `Screen`, which needs one. */
export function RenderErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors, isDark } = useAppTheme();
  useAnnouncement(TITLE);

  return (
    <SafeAreaView style={[styles.container, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={screenContentStyle}>
        <EmptyView
          icon="error-outline"
          tone="danger"
          title={TITLE}
          body="Alerts and timers that were already confirmed carry on."
        />
      </ScrollView>
      <View style={styles.footer}>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        <EmergencyCallButton />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
