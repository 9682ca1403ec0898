import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { PINNED_TEXT_MAX_FONT_SCALE, radii, spacing, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** The window width that a one-line title and the action need at the default text size. */
const TITLE_ROW_WIDTH_PT = 280;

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
  const maxTitleScale = useWindowDimensions().width / TITLE_ROW_WIDTH_PT;
  const maxTextScale = useMaxFontScale(PINNED_TEXT_MAX_FONT_SCALE);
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
            <AppText
              variant="overline"
              color="onSolid"
              maxFontSizeMultiplier={maxTextScale}
              style={styles.overline}
            >
              {overline}
            </AppText>
          </View>
          <AppText variant="title" color="onSolid" maxFontSizeMultiplier={maxTitleScale}>
            {title}
          </AppText>
        </View>
        {action}
      </View>
      <AppText color="onSolid" maxFontSizeMultiplier={maxTextScale}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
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
