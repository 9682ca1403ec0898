import { useCallback, useEffect, type ReactElement } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useNow } from '../../hooks/useNow';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { pinPromptClosed, selectLockedUntilMs } from '../../store/pin/pinSlice';
import { submitPin } from '../../store/pin/pinThunks';
import { useAppTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { formatLongDuration } from '../../utils/time';
import { Button, screenContentStyle, useAnnouncement } from '../common';
import { PinEntry } from './PinEntry';

const TITLE = 'Enter your PIN';

function describeLockout(remainingMs: number): string {
  const remainingSec = Math.max(1, Math.floor(remainingMs / 1000));
  const duration =
    remainingSec < 60
      ? formatCount(remainingSec, 'second')
      : formatLongDuration(Math.ceil(remainingSec / 60));
  return `Too many tries. Try again in ${duration}.`;
}

export function PinPrompt(): ReactElement {
  const dispatch = useStoreDispatch();
  const { colors, isDark } = useAppTheme();
  const lockedUntilMs = useStoreSelector(selectLockedUntilMs);
  const lockoutMs = lockedUntilMs - useNow(1_000);
  const isLockedOut = lockoutMs > 0;
  const closePrompt = useCallback(
    () => dispatch(pinPromptClosed({ isAccepted: false })),
    [dispatch],
  );
  useAnnouncement(isLockedOut ? 'Too many tries. Wait before you try again.' : null);
  useAndroidBackButton(closePrompt);
  useEffect(() => Keyboard.dismiss(), []);

  async function checkPin(pin: string): Promise<string | null> {
    return (await dispatch(submitPin(pin))) ? null : 'That PIN isn’t right. Try again.';
  }

  return (
    <SafeAreaView
      role="dialog"
      aria-label={TITLE}
      aria-modal
      onAccessibilityEscape={closePrompt}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[screenContentStyle, styles.content]}>
        <PinEntry
          title={TITLE}
          hint="This confirms that it’s you."
          lockoutMessage={isLockedOut ? describeLockout(lockoutMs) : undefined}
          onSubmit={checkPin}
        />
        <Button label="Go back" variant="ghost" onPress={closePrompt} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingBottom: 0 },
});
