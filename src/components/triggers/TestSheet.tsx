import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useNow } from '../../hooks/useNow';
import { useStoreDispatch } from '../../store/hooks';
import { finishTriggerTest, TEST_DURATION_MS } from '../../store/triggers/testMode';
import type { TestableTrigger, TriggerTest } from '../../store/triggers/triggersSlice';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import {
  AppText,
  BottomSheet,
  Button,
  Card,
  FadeInView,
  HaloIcon,
  ProgressBar,
  useAnnouncement,
  type IconName,
} from '../common';
import { PulsingIcon } from './PulsingIcon';
import { VolumeNotice } from './VolumeNotice';

const PROMPTS: Record<TestableTrigger, { icon: IconName; title: string; body: string }> = {
  bluetooth: {
    icon: 'settings-remote',
    title: 'Press your button',
    body: 'One short press is enough.',
  },
  earphone: {
    icon: 'headphones',
    title: 'Press volume three times',
    body: 'Press quickly, then stop.',
  },
};

function TestCountdown({ endsAtMs }: { endsAtMs: number }): ReactElement {
  const remainingMs = Math.max(0, endsAtMs - useNow(1_000));
  const remainingTime = formatCount(Math.round(remainingMs / 1000), 'second');

  return (
    <Card tone="warning" style={styles.countdown}>
      <AppText variant="bodyStrong" color="warning">
        Presses send nothing right now
      </AppText>
      <ProgressBar label="Time left" color="warning" progress={remainingMs / TEST_DURATION_MS} />
      <AppText variant="caption" color="warning">
        The test ends in {remainingTime}.
      </AppText>
    </Card>
  );
}

export function TestSheet({ test }: { test: TriggerTest }): ReactElement {
  const dispatch = useStoreDispatch();
  const { trigger, detectionCount, endsAtMs } = test;
  const iconSize = useIsTallWindow() ? 72 : 44;
  const prompt = PROMPTS[trigger];
  const isDetected = detectionCount > 0;
  const result = `Detected ${detectionCount === 1 ? 'once' : `${detectionCount} times`}.`;
  const finishTest = (): void => dispatch(finishTriggerTest());

  useAnnouncement(isDetected ? `It works. ${result}` : null);

  return (
    <BottomSheet isVisible title="Test mode" onClose={finishTest}>
      <FadeInView key={detectionCount} style={styles.result}>
        {isDetected ? (
          <HaloIcon icon="check" tone="success" size={iconSize} />
        ) : (
          <PulsingIcon icon={prompt.icon} size={iconSize} />
        )}
        <View>
          <AppText variant="heading" align="center">
            {isDetected ? 'It works' : prompt.title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {isDetected ? result : prompt.body}
          </AppText>
        </View>
      </FadeInView>
      {trigger === 'earphone' && <VolumeNotice />}
      <TestCountdown endsAtMs={endsAtMs} />
      <Button label="End test" onPress={finishTest} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md, paddingVertical: spacing.sm },
  countdown: { gap: spacing.sm, paddingVertical: spacing.md },
});
