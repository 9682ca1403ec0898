import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing, useTheme } from '../../theme';
import type { AlertNotice } from '../../utils/alerts/alertClosing';
import { AppText, FadeInView, HaloIcon, useAnnouncement } from '../common';

export function ClosingNotice({ icon, tone, title, body }: AlertNotice): ReactElement {
  const { isDiscreet } = useTheme();
  const isTallWindow = useIsTallWindow();
  useAnnouncement(`${title}. ${body}`);

  return (
    <FadeInView key={title} style={styles.container}>
      {!isDiscreet && <HaloIcon icon={icon} tone={tone} size={isTallWindow ? 112 : 72} />}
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
  text: { width: '100%', maxWidth: 340, gap: spacing.sm },
});
