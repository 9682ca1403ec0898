import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing, type Tone } from '../../theme';
import { AppText, Card, Icon, IconTile, type IconName } from '../common';

/** In points at the default text size. Two cards that don't fit side by side are stacked. */
const MIN_CARD_WIDTH = 132;
const INLINE_ICON_SIZE = 20;

interface ToolCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ToolCard({ icon, tone, title, subtitle, onPress }: ToolCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTallWindow = useIsTallWindow();

  return (
    <Card
      tone={tone}
      onPress={onPress}
      style={[
        styles.card,
        !isTallWindow && styles.compactCard,
        { flexBasis: MIN_CARD_WIDTH * fontScale },
      ]}
    >
      {isTallWindow && <IconTile icon={icon} tone={tone} variant="surface" />}
      <View>
        <View style={styles.titleRow}>
          {!isTallWindow && <Icon name={icon} size={INLINE_ICON_SIZE * fontScale} color={tone} />}
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  compactCard: { padding: spacing.md, paddingRight: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
