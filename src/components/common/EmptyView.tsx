import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { HaloIcon } from './HaloIcon';
import type { IconName } from './Icon';

/** In points at the default text size. */
const MAX_TEXT_WIDTH = 310;

interface EmptyViewProps {
  /** Omitted on a short window with large text, where it would push `action` out of view. */
  icon?: IconName;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  body?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyView({
  icon,
  illustration,
  tone,
  title,
  body,
  action,
  children,
}: EmptyViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTallWindow = useIsTallWindow();
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  const hasRoomForIcon = !isShortWindow || !hasLargeText;

  return (
    <View style={[styles.container, !hasLargeText && styles.paddedContainer]}>
      {icon && hasRoomForIcon && (
        <HaloIcon icon={icon} tone={tone} variant="tinted" size={isTallWindow ? 96 : 72} />
      )}
      {!icon && illustration}
      <View style={[styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <AppText variant="titleSmall" align="center">
          {title}
        </AppText>
        {body ? (
          <AppText color="textSecondary" align="center">
            {body}
          </AppText>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  paddedContainer: { padding: spacing.lg },
  text: { width: '100%', gap: spacing.sm },
  action: { minWidth: 192, paddingHorizontal: spacing.xl },
});
