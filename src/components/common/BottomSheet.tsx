import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for Close, the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // A modal is drawn above every screen, so it would cover the countdown of a new alert.
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isScreenFocused}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { paddingTop: insets.top + spacing.lg, backgroundColor: colors.backdrop },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <FadeInView
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom, backgroundColor: colors.surface }]}
        >
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <AppText variant="titleSmall" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label="Close"
                variant="muted"
                onPress={onClose}
                style={styles.closeButton}
              />
            </View>
            {children}
          </FormScrollView>
        </FadeInView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  title: { flex: 1 },
  closeButton: { margin: -10 },
});
