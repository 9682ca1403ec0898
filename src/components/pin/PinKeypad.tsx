import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import { AppText, Icon, Touchable } from '../common';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_WIDTH = 76;

/** The largest at which a digit's line fits inside its key. */
const MAX_DIGIT_FONT_SCALES = { short: 1.4, round: 2 };

interface PinKeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinKeypad({ isDisabled, onDigit, onDelete }: PinKeypadProps): ReactElement {
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  const keyStyle = [styles.key, !isShortWindow && styles.roundKey];
  const maxFontScale = MAX_DIGIT_FONT_SCALES[isShortWindow ? 'short' : 'round'];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[
          keyStyle,
          styles.digitKey,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <AppText variant="title" role="none" maxFontSizeMultiplier={maxFontScale}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={isShortWindow ? styles.keypad : styles.spaciousKeypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyStyle} />
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete digit"
          isDisabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  spaciousKeypad: { gap: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  key: { width: KEY_WIDTH, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  roundKey: { height: KEY_WIDTH },
  digitKey: { borderWidth: 1, borderRadius: radii.pill },
});
