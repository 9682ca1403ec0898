import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PINNED_TEXT_MAX_FONT_SCALE, radii, spacing, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** A short title then stays on one line at 320 pt. */
const MAX_TITLE_FONT_SCALE = 1.15;
const TEXT_PROPS = { color: 'onSolid', maxFontSizeMultiplier: PINNED_TEXT_MAX_FONT_SCALE } as const;

interface StatusHeaderProps {
  tone: Tone;
  /** Not announced, so it may contain a running clock. */
  overline: string;
  overlineIcon?: IconName;
  title: string;
  subtitle: string;
  action: ReactNode;
}

/** A coloured header that announces its `title` and `subtitle` when they change. */
export function StatusHeader({
  tone,
  overline,
  overlineIcon,
  title,
  subtitle,
  action,
}: StatusHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title}. ${subtitle}`);

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.md, backgroundColor: colors[tone].solid },
      ]}
    >
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <View style={styles.overlineRow}>
            {overlineIcon && <Icon name={overlineIcon} size={14} color="onSolid" />}
            <AppText variant="overline" style={styles.overline} {...TEXT_PROPS}>
              {overline}
            </AppText>
          </View>
          <AppText variant="title" color="onSolid" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </AppText>
        </View>
        {action}
      </View>
      <AppText {...TEXT_PROPS}>{subtitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: 20,
    paddingBottom: 20,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  overline: { flex: 1 },
});
