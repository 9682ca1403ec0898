import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadows, spacing, type Tone } from '../../theme';
import { Banner } from './Banner';

function renderToast(
  tone: Tone,
  { isVisible, text1, text2, hide }: ToastConfigParams<unknown>,
): ReactElement | null {
  if (!text1) {
    return null;
  }
  // The library keeps a dismissed toast mounted, where a screen reader would still find it.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      aria-hidden={!isVisible}
      onPress={() => hide()}
      style={styles.toast}
    >
      <Banner
        isAnnounced={isVisible}
        tone={tone}
        title={text1}
        body={text2}
        style={shadows.raised}
      />
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => renderToast('success', params),
  error: params => renderToast('danger', params),
  info: params => renderToast('info', params),
};

/** Displays the toasts of `Toast.show`. A tap dismisses one, since it covers the header. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
});
