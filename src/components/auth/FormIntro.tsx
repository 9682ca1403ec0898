import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, IconTile, useAnnouncement, type IconName } from '../common';

interface FormIntroProps {
  icon: IconName;
  title: string;
  body: string;
}

export function FormIntro({ icon, title, body }: FormIntroProps): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <IconTile icon={icon} size={44} />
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
