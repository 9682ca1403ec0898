import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { PINNED_TEXT_MAX_FONT_SCALE, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** `large` is a tab's title; `back` has a back arrow. */
  variant: 'large' | 'back';
  action?: ReactNode;
}

export function ScreenHeader({ title, variant, action }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const maxFontScale = useMaxFontScale(PINNED_TEXT_MAX_FONT_SCALE);

  return (
    <View style={[styles.header, styles[variant]]}>
      {variant === 'back' && (
        <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      <AppText
        variant={variant === 'large' ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={variant === 'large' ? PINNED_TEXT_MAX_FONT_SCALE : maxFontScale}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.touchTarget + spacing.lg, paddingLeft: spacing.lg },
  back: { paddingLeft: spacing.xs },
  title: { flex: 1 },
});
