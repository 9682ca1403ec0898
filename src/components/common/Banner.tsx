import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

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

interface BannerProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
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
  useAnnouncement(isAnnounced ? [title, body].filter(Boolean).join('. ') : null);

  return (
    <Card tone={tone} onPress={onPress} style={[styles.banner, style]}>
      <View style={styles.row}>
        <Icon name={icon} color={tone} />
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
  text: { flex: 1 },
});
