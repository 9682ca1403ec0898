import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme';
import { AppText, IconTile, useAnnouncement, type IconName } from '../common';

interface FormIntroProps {
  icon: IconName;
  title: string;
  body: string;
}

export function FormIntro({ icon, title, body }: FormIntroProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        {!isNarrowWindow && <IconTile icon={icon} size={44} />}
        <AppText variant="titleSmall" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
