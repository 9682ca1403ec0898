import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import type { Notice } from './Banner';
import { HaloIcon } from './HaloIcon';

/** A centred summary above a screen's rows. */
export function ScreenIntro({ icon, tone, title, body }: Notice): ReactElement {
  const isTallWindow = useIsTallWindow();

  return (
    <View style={styles.container}>
      {isTallWindow && <HaloIcon icon={icon} tone={tone} variant="tinted" size={80} />}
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
  container: { gap: spacing.lg, padding: spacing.sm },
  text: { gap: spacing.xs },
});
