import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import {
  AppText,
  Button,
  FadeInView,
  HaloIcon,
  Screen,
  useAnnouncement,
  type IconName,
} from '../common';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export interface StepProgress {
  stepIndex: number;
  stepCount: number;
}

function StepDots({ stepIndex, stepCount }: StepProgress): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: index === stepIndex ? colors.primary : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

interface StepLayoutProps {
  progress: StepProgress;
  icon: IconName;
  title: string;
  body: string;
  primaryButton: ReactElement;
  onSkip?: () => void;
  /** A form or a banner. In a short window it replaces the icon. */
  children: ReactNode;
}

export function StepLayout({
  progress,
  icon,
  title,
  body,
  primaryButton,
  onSkip,
  children,
}: StepLayoutProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTall = useIsTallWindow() && !isKeyboardVisible;
  const stepLabel = `Step ${progress.stepIndex + 1} of ${progress.stepCount}`;
  useAnnouncement(`${stepLabel}. ${title}`);

  const footer = (
    <>
      {primaryButton}
      <View style={styles.skipSlot}>
        {onSkip && <Button label="Not now" variant="ghost" onPress={onSkip} />}
      </View>
    </>
  );
  return (
    <Screen footer={footer}>
      <FadeInView style={styles.intro}>
        {(isTall || !children) && (
          <View style={styles.icon}>
            <HaloIcon icon={icon} size={isTall ? 120 : 80} />
          </View>
        )}
        <AppText variant="overline" color="textSecondary" align="center">
          {stepLabel}
        </AppText>
        <AppText variant={isTall ? 'title' : 'titleSmall'} align="center">
          {title}
        </AppText>
        <AppText variant={isTall ? 'bodyLarge' : 'body'} color="textSecondary" align="center">
          {body}
        </AppText>
      </FadeInView>
      {children}
      {isTall && <StepDots {...progress} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  icon: { marginBottom: spacing.lg },
  // Keeps the primary button in the same position on a step that can't be skipped.
  skipSlot: { minHeight: sizes.touchTarget },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, marginTop: spacing.md },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  currentDot: { width: spacing.xl },
});
