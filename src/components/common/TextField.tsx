import { useId, useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { fonts, radii, sizes, spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { useScrollToError } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Shows a counter of code points. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  characterLimit,
  isPassword = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const labelId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const containerRef = useScrollToError(isFocused ? error : undefined);

  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const validIconColor = isFocused ? 'primary' : 'textSecondary';
  const borderColor = error ? colors.danger.text : validBorderColor;
  const backgroundColor = inputProps.editable === false ? colors.neutral.fill : colors.surface;
  const counter = characterLimit
    ? { count: [...(inputProps.value ?? '')].length, limit: characterLimit }
    : undefined;

  return (
    <View ref={containerRef} style={[styles.container, containerStyle]}>
      {/* VoiceOver reads `aria-label`. TalkBack skips it in a filled field, and needs this text. */}
      <AppText id={labelId} accessibilityElementsHidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          { backgroundColor, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && !isNarrowWindow && (
          <Icon name={icon} size={20} color={error ? 'danger' : validIconColor} />
        )}
        <TextInput
          aria-label={label}
          aria-labelledby={labelId}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage hint={hint} error={error} counter={counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minHeight: sizes.control,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 2 * sizes.control, lineHeight: 22, textAlignVertical: 'top' },
});
