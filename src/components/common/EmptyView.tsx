import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { HaloIcon } from './HaloIcon';
import type { IconName } from './Icon';

interface EmptyViewProps {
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
  const isTallWindow = useIsTallWindow();

  return (
    <View style={styles.container}>
      {icon ? (
        <HaloIcon icon={icon} tone={tone} variant="tinted" size={isTallWindow ? 96 : 72} />
      ) : (
        illustration
      )}
      <View style={styles.text}>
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
    padding: spacing.lg,
  },
  text: { width: '100%', maxWidth: 310, gap: spacing.sm },
  action: { minWidth: 192, paddingHorizontal: spacing.xl },
});
