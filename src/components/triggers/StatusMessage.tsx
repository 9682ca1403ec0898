import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, useAnnouncement } from '../common';

interface StatusMessageProps {
  illustration: ReactNode;
  title: string;
  body: string;
}

/** A centred status that changes without a touch, so each change is announced. */
export function StatusMessage({ illustration, title, body }: StatusMessageProps): ReactElement {
  useAnnouncement(`${title}. ${body}`);

  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <AppText variant="titleSmall" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  text: { width: '100%', maxWidth: 310, gap: spacing.sm },
});
