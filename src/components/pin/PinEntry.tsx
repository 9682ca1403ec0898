import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../hooks/showError';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useServices } from '../../services/ServicesContext';
import { PIN_LENGTH } from '../../store/pin/pinRecord';
import { PINNED_TEXT_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, HaloIcon, useAnnouncement } from '../common';
import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';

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
  const { haptics } = useServices();
  const isTallWindow = useIsTallWindow();
  const [digits, setDigits] = useState('');
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const errorMessage = lockoutMessage ?? refusalMessage;
  useAnnouncement(refusalMessage);
  useAnnouncement(title);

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
      <View style={[styles.prompt, isTallWindow && styles.spaciousPrompt]}>
        {isTallWindow && <HaloIcon icon="lock" variant="tinted" size={56} />}
        <AppText
          variant="titleSmall"
          align="center"
          maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <PinDots digitCount={digits.length} isRefused={refusalMessage !== null} />
        <AppText
          color={errorMessage ? 'danger' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
          style={styles.message}
        >
          {errorMessage ?? hint}
        </AppText>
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
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  spaciousPrompt: { gap: spacing.lg },
  message: { maxWidth: 310, minHeight: MESSAGE_MIN_HEIGHT },
});
