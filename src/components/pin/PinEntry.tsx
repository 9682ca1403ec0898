import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../hooks/showError';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { useServices } from '../../services/ServicesContext';
import { PIN_LENGTH } from '../../store/pin/pinRecord';
import { PINNED_TEXT_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, HaloIcon, useAnnouncement } from '../common';
import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';

/** Two lines, so that the dots don't move when the message changes. */
const MESSAGE_MIN_HEIGHT = 44;

/** A title then stays on one line. */
const MAX_TITLE_FONT_SCALE = 1.6;

interface PinEntryProps {
  title: string;
  hint: string;
  /** Replaces the hint and disables the keypad. */
  lockoutMessage?: string;
  /** Resolves with the message to show if the PIN is refused. */
  onSubmit: (pin: string) => Promise<string | null>;
}

/** Fills its parent, which must not scroll: the keys then stay in place when the message changes. */
export function PinEntry({ title, hint, lockoutMessage, onSubmit }: PinEntryProps): ReactElement {
  const { haptics } = useServices();
  const isTallWindow = useIsTallWindow();
  const maxFontScale = useMaxFontScale(PINNED_TEXT_MAX_FONT_SCALE);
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
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.prompt, isTallWindow && styles.spaciousPrompt]}
      >
        {isTallWindow && <HaloIcon icon="lock" variant="tinted" size={56} />}
        <AppText
          variant="titleSmall"
          align="center"
          maxFontSizeMultiplier={Math.min(maxFontScale, MAX_TITLE_FONT_SCALE)}
        >
          {title}
        </AppText>
        <PinDots digitCount={digits.length} isRefused={refusalMessage !== null} />
        <AppText
          color={errorMessage ? 'danger' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={maxFontScale}
          style={[styles.message, isTallWindow && styles.narrowMessage]}
        >
          {errorMessage ?? hint}
        </AppText>
      </ScrollView>
      <PinKeypad
        isDisabled={lockoutMessage !== undefined}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  spaciousPrompt: { gap: spacing.lg },
  message: { minHeight: MESSAGE_MIN_HEIGHT },
  narrowMessage: { maxWidth: 310 },
});
