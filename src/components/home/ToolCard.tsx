import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText, Card, IconTile, type IconName } from '../common';

/** In points at the default text size. Two cards that don't fit side by side are stacked. */
const MIN_CARD_WIDTH = 132;

interface ToolCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ToolCard({ icon, tone, title, subtitle, onPress }: ToolCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      tone={tone}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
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
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
