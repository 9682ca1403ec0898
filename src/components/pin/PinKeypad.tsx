import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { PINNED_TEXT_MAX_FONT_SCALE, radii, sizes, spacing, useAppTheme } from '../../theme';
import { AppText, Icon, Touchable } from '../common';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_WIDTH = 76;

interface PinKeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinKeypad({ isDisabled, onDigit, onDelete }: PinKeypadProps): ReactElement {
  const { colors } = useAppTheme();
  const isTallWindow = useIsTallWindow();
  const keyStyle = [styles.key, isTallWindow && styles.roundKey];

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
        <AppText variant="title" role="none" maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={isTallWindow ? styles.spaciousKeypad : styles.keypad}>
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
          <Icon name="backspace" />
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
