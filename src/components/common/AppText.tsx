import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  getForegroundColor,
  maxFontScales,
  textStyles,
  useAppTheme,
  type ColorRole,
  type TextVariant,
} from '../../theme';

const HEADING_VARIANTS: readonly TextVariant[] = ['title', 'titleSmall', 'heading'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        textStyles[variant],
        { color: getForegroundColor(colors, color), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
