import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { selectLastCheckIn } from '../../store/checkIns/checkInSelectors';
import { selectCheckInRefusal, selectSchedule } from '../../store/checkIns/checkInsSlice';
import { useStoreSelector } from '../../store/hooks';
import type { Tone } from '../../theme';
import { formatCalendarDate, formatDayAndTime } from '../../utils/time';
import type { IconName } from '../common';
import { ToolCard } from '../home/ToolCard';
import { useNextDueTime } from './useNextDueTime';

function useCheckInStatus(): { subtitle: string; icon?: IconName; tone?: Tone } {
  const { dueTime, nowMs } = useNextDueTime();
  const lastCheckIn = useStoreSelector(selectLastCheckIn);
  const refusal = useStoreSelector(selectCheckInRefusal);
  const pausedUntil = useStoreSelector(state => selectSchedule(state)?.pausedUntil);

  if (lastCheckIn && !lastCheckIn.isConfirmed) {
    return { subtitle: 'Not sent yet', icon: 'sync', tone: 'warning' };
  }
  if (dueTime && dueTime.dueAtMs <= nowMs) {
    return { subtitle: 'Due now', icon: 'notification-important', tone: 'warning' };
  }
  if (refusal || lastCheckIn?.state === 'failed') {
    return { subtitle: 'Last one wasn’t sent', icon: 'error', tone: 'warning' };
  }
  if (pausedUntil && parseISO(pausedUntil).getTime() > nowMs) {
    return { subtitle: `Paused until ${formatCalendarDate(parseISO(pausedUntil), nowMs)}` };
  }
  if (dueTime) {
    return { subtitle: `Due ${formatDayAndTime(dueTime.dueAtMs, nowMs)}` };
  }
  return {
    subtitle: lastCheckIn
      ? `Last: ${formatDayAndTime(lastCheckIn.checkedInAtMs, nowMs)}`
      : 'Say that you’re OK',
  };
}

export function CheckInCard(): ReactElement {
  const navigation = useNavigation();
  const { subtitle, icon = 'check-circle', tone = 'success' } = useCheckInStatus();

  return (
    <ToolCard
      icon={icon}
      tone={tone}
      title="Check in"
      subtitle={subtitle}
      onPress={() => navigation.navigate('CheckIn')}
    />
  );
}
