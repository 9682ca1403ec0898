import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PINNED_TEXT_MAX_FONT_SCALE, radii, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TEXT_PROPS = { color: 'onSolid', maxFontSizeMultiplier: PINNED_TEXT_MAX_FONT_SCALE } as const;

interface StatusHeaderProps {
  tone: Tone;
  /** Not announced, so it may contain a running clock. */
  overline?: string;
  overlineIcon?: IconName;
  title: string;
  subtitle?: string;
  action?: ReactNode;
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
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement([title, subtitle].filter(Boolean).join('. '));

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.md, backgroundColor: colors[tone].solid },
      ]}
    >
      <View style={styles.text}>
        {overline ? (
          <View style={styles.overlineRow}>
            {overlineIcon && <Icon name={overlineIcon} size={14} color="onSolid" />}
            <AppText variant="overline" style={styles.overline} {...TEXT_PROPS}>
              {overline}
            </AppText>
          </View>
        ) : null}
        <AppText variant="title" {...TEXT_PROPS}>
          {title}
        </AppText>
        {subtitle ? <AppText {...TEXT_PROPS}>{subtitle}</AppText> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: 20,
    paddingBottom: 20,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  text: { flex: 1, gap: spacing.xs },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  overline: { flex: 1 },
});
