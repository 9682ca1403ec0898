import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const ICONS_BY_TONE: Record<Tone, IconName> = {
  info: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
  neutral: 'info',
};

/** The content of a banner or of a full-screen status. */
export interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
}

interface BannerProps extends Partial<Notice> {
  title: string;
  /** Makes the whole banner a button with a chevron. Use either this or `action`. */
  onPress?: () => void;
  action?: ButtonProps;
  /** Announces the text to screen readers when it appears or changes. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  body,
  tone = 'info',
  icon = ICONS_BY_TONE[tone],
  onPress,
  action,
  isAnnounced = tone === 'danger',
  style,
}: BannerProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  // Between an icon and a chevron, a narrow window fits one word on a line.
  const hasIcon = !isNarrowWindow || !onPress;
  useAnnouncement(isAnnounced ? [title, body].filter(Boolean).join('. ') : null);

  return (
    <Card tone={tone} onPress={onPress} style={[styles.banner, style]}>
      <View style={styles.row}>
        {hasIcon && (
          <View style={isNarrowWindow && styles.topAlignedIcon}>
            <Icon name={icon} color={tone} />
          </View>
        )}
        <View accessible={!onPress} role={isAnnounced ? 'alert' : undefined} style={styles.text}>
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {body ? (
            <AppText variant="caption" color={tone}>
              {body}
            </AppText>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-right" color={tone} />}
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAlignedIcon: { alignSelf: 'flex-start', marginTop: spacing.sm },
  text: { flex: 1 },
});
