import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pinPromptClosed, selectLockedUntilMs } from '../../store/pin/pinSlice';
import { submitPin } from '../../store/pin/pinThunks';
import { useTheme } from '../../theme';
import { formatStopwatch } from '../../utils/time';
import { Button, screenContentStyle } from '../common';
import { PinEntry } from './PinEntry';

const TITLE = 'Enter your PIN';

export function PinPrompt(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors, isDark } = useTheme();
  const lockedUntilMs = useAppSelector(selectLockedUntilMs);
  const lockoutSec = (lockedUntilMs - useNow(1_000)) / 1000;

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch(pinPromptClosed({ isAccepted: false }));
        return true;
      });
      return () => subscription.remove();
    }
  }, [dispatch]);

  async function checkPin(pin: string): Promise<string | null> {
    return (await dispatch(submitPin(pin))) ? null : 'That PIN isn’t right. Try again.';
  }

  return (
    <SafeAreaView
      role="dialog"
      aria-label={TITLE}
      aria-modal
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={screenContentStyle}>
        <PinEntry
          title={TITLE}
          hint="This confirms that it’s you."
          lockoutMessage={
            lockoutSec > 0
              ? `Too many tries. Try again in ${formatStopwatch(lockoutSec)}.`
              : undefined
          }
          onSubmit={checkPin}
        />
        <Button
          label="Go back"
          variant="ghost"
          onPress={() => dispatch(pinPromptClosed({ isAccepted: false }))}
        />
      </ScrollView>
    </SafeAreaView>
  );
}
