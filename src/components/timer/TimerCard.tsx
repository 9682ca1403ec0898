import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useStoreSelector } from '../../store/hooks';
import {
  selectCancellingTimer,
  selectRunningTimer,
  type TrackedTimer,
} from '../../store/timer/timerSelectors';
import { selectTimerNotice } from '../../store/timer/timerSlice';
import { formatClockTime, formatShortDuration } from '../../utils/time';
import { describeTimerNotice } from '../../utils/timer/timerMessages';
import { ToolCard } from '../home/ToolCard';

const TICK_INTERVAL_MS = 1_000;

interface RunningTimerCardProps {
  timer: TrackedTimer;
  onPress: () => void;
}

function RunningTimerCard({ timer, onPress }: RunningTimerCardProps): ReactElement {
  const remainingSec = (timer.alertsAtMs - useNow(TICK_INTERVAL_MS)) / 1000;
  const time = formatClockTime(timer.alertsAtMs);
  const isConfirmed = timer.status === 'confirmed';

  if (remainingSec <= 0) {
    return (
      <ToolCard
        icon="sync"
        tone="warning"
        title="Timer ran out"
        subtitle={`At ${time}`}
        onPress={onPress}
      />
    );
  }
  return (
    <ToolCard
      icon={isConfirmed ? 'timer' : 'sync'}
      tone={isConfirmed ? 'info' : 'warning'}
      title={`${formatShortDuration(remainingSec)} left`}
      subtitle={timer.status === 'starting' ? 'Not confirmed yet' : `Alerts at ${time}`}
      onPress={onPress}
    />
  );
}

export function TimerCard(): ReactElement {
  const navigation = useNavigation();
  const timer = useStoreSelector(selectRunningTimer);
  const cancellingTimer = useStoreSelector(selectCancellingTimer);
  const notice = describeTimerNotice(useStoreSelector(selectTimerNotice));
  const openTimer = (): void => navigation.navigate('Timer');

  if (cancellingTimer) {
    return (
      <ToolCard
        icon="sync"
        tone="warning"
        title="Timer"
        subtitle="Not cancelled yet"
        onPress={openTimer}
      />
    );
  }
  if (timer) {
    return <RunningTimerCard timer={timer} onPress={openTimer} />;
  }
  return (
    <ToolCard
      icon={notice?.icon ?? 'timer'}
      tone={notice?.tone ?? 'info'}
      title="Timer"
      subtitle={notice?.title ?? 'Alert if I’m not back'}
      onPress={openTimer}
    />
  );
}
