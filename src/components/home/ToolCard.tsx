import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText, Card, IconTile, type IconName } from '../common';

interface ToolCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ToolCard({ icon, tone, title, subtitle, onPress }: ToolCardProps): ReactElement {
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} variant="surface" />
      <View>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm },
});
