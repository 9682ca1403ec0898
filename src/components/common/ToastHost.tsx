import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadows, spacing, useAppTheme, type Tone } from '../../theme';
import { Banner } from './Banner';

interface ToastBannerProps extends ToastConfigParams<unknown> {
  tone: Tone;
}

function ToastBanner({
  tone,
  isVisible,
  text1,
  text2,
  hide,
}: ToastBannerProps): ReactElement | null {
  const { colors, isDiscreet } = useAppTheme();
  // The discreet theme gives the toast the same fill as the header that it covers.
  const outlineStyle = isDiscreet && { borderColor: colors.textSecondary };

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
        style={[shadows.raised, outlineStyle]}
      />
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastBanner tone="success" {...params} />,
  error: params => <ToastBanner tone="danger" {...params} />,
  info: params => <ToastBanner tone="info" {...params} />,
};

/** Displays the toasts of `Toast.show`. A tap dismisses one, since it covers the header. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
});
