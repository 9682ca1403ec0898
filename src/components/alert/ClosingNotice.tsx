import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing, useAppTheme } from '../../theme';
import { AppText, FadeInView, HaloIcon, useAnnouncement, type Notice } from '../common';

export function ClosingNotice({ icon, tone, title, body }: Notice): ReactElement {
  const { isDiscreet } = useAppTheme();
  const isTallWindow = useIsTallWindow();
  const hasIcon = !useIsNarrowWindow() && !isDiscreet;
  useAnnouncement(`${title}. ${body}`);

  return (
    <FadeInView key={title} style={styles.container}>
      {hasIcon && <HaloIcon icon={icon} tone={tone} size={isTallWindow ? 112 : 72} />}
      <View style={styles.text}>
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
  text: { width: '100%', maxWidth: 310, gap: spacing.sm },
});
