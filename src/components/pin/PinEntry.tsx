import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../hooks/showError';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useServices } from '../../services/ServicesContext';
import { PIN_LENGTH } from '../../store/pin/pinRecord';
import { radii, spacing, useTheme } from '../../theme';
import { AppText, HaloIcon, useAnnouncement } from '../common';
import { PinKeypad } from './PinKeypad';

const DOT_SIZE = 16;
/** Two lines, so that the dots don't move when the message changes. */
const MESSAGE_MIN_HEIGHT = 44;

interface PinEntryProps {
  title: string;
  hint: string;
  /** Replaces the hint and disables the keypad. */
  lockoutMessage?: string;
  /** Resolves with the message to show if the PIN is refused. */
  onSubmit: (pin: string) => Promise<string | null>;
}

export function PinEntry({ title, hint, lockoutMessage, onSubmit }: PinEntryProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isTallWindow = useIsTallWindow();
  const [digits, setDigits] = useState('');
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const errorMessage = lockoutMessage ?? refusalMessage;
  useAnnouncement(refusalMessage ?? title);

  async function appendDigit(digit: string): Promise<void> {
    if (digits.length === PIN_LENGTH) {
      return;
    }
    const pin = digits + digit;
    haptics.playPattern('selection');
    setDigits(pin);
    setRefusalMessage(null);
    if (pin.length === PIN_LENGTH) {
      const message = await onSubmit(pin).catch(getErrorMessage);
      if (message !== null) {
        haptics.playPattern('error');
      }
      setRefusalMessage(message);
      setDigits('');
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.prompt}>
        {isTallWindow && <HaloIcon icon="lock" variant="tinted" size={56} />}
        <AppText variant="titleSmall" align="center">
          {title}
        </AppText>
        <AppText
          color={errorMessage ? 'danger' : 'textSecondary'}
          align="center"
          style={styles.message}
        >
          {errorMessage ?? hint}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { borderColor: colors.textSecondary },
                index < digits.length && { backgroundColor: colors.text, borderColor: colors.text },
              ]}
            />
          ))}
        </View>
      </View>
      <PinKeypad
        isDisabled={lockoutMessage !== undefined}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.lg },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { minHeight: MESSAGE_MIN_HEIGHT },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2, borderRadius: radii.pill },
});
