import { useCallback, useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useNow } from '../../hooks/useNow';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { pinPromptClosed, selectLockedUntilMs } from '../../store/pin/pinSlice';
import { submitPin } from '../../store/pin/pinThunks';
import { useAppTheme } from '../../theme';
import { formatStopwatch } from '../../utils/time';
import { Button, screenContentStyle, useAnnouncement } from '../common';
import { PinEntry } from './PinEntry';

const TITLE = 'Enter your PIN';

export function PinPrompt(): ReactElement {
  const dispatch = useStoreDispatch();
  const { colors, isDark } = useAppTheme();
  const lockedUntilMs = useStoreSelector(selectLockedUntilMs);
  const lockoutSec = (lockedUntilMs - useNow(1_000)) / 1000;
  const isLockedOut = lockoutSec > 0;
  const closePrompt = useCallback(
    () => dispatch(pinPromptClosed({ isAccepted: false })),
    [dispatch],
  );
  useAnnouncement(isLockedOut ? 'Too many tries. Wait before you try again.' : null);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closePrompt();
        return true;
      });
      return () => subscription.remove();
    }
  }, [closePrompt]);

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
      <ScrollView contentContainerStyle={screenContentStyle}>
        <PinEntry
          title={TITLE}
          hint="This confirms that it’s you."
          lockoutMessage={
            isLockedOut ? `Too many tries. Try again in ${formatStopwatch(lockoutSec)}.` : undefined
          }
          onSubmit={checkPin}
        />
        <Button label="Go back" variant="ghost" onPress={closePrompt} />
      </ScrollView>
    </SafeAreaView>
  );
}
