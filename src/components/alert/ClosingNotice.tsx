import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing, useAppTheme } from '../../theme';
import { AppText, FadeInView, HaloIcon, useAnnouncement, type Notice } from '../common';

/** In points at the default text size. */
const MAX_TEXT_WIDTH = 310;

export function ClosingNotice({ icon, tone, title, body }: Notice): ReactElement {
  const { isDiscreet } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const isTallWindow = useIsTallWindow();
  const hasIcon = !useIsNarrowWindow() && !isDiscreet;
  useAnnouncement(`${title}. ${body}`);

  return (
    <FadeInView key={title} style={styles.container}>
      {hasIcon && <HaloIcon icon={icon} tone={tone} size={isTallWindow ? 112 : 72} />}
      <View style={[styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <AppText role="heading" variant={isDiscreet ? 'rowTitle' : 'title'} align="center">
          {title}
        </AppText>
        <AppText
          variant={isDiscreet ? 'caption' : 'bodyLarge'}
          color="textSecondary"
          align="center"
        >
          {body}
        </AppText>
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.sm,
  },
  text: { width: '100%', gap: spacing.sm },
});
