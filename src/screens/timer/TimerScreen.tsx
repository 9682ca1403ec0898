import { useState, type ReactElement } from 'react';
import { EmptyView, Screen } from '../../components/common';
import { RunningTimerView } from '../../components/timer/RunningTimerView';
import { TimerRequestNotices } from '../../components/timer/TimerRequestNotices';
import { TimerSetupView } from '../../components/timer/TimerSetupView';
import type { ScreenProps } from '../../navigation/types';
import { selectHasNoContacts } from '../../store/contacts/contactsSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectRunningTimer } from '../../store/timer/timerSelectors';

export function TimerScreen({ navigation }: ScreenProps<'Timer'>): ReactElement {
  const timer = useStoreSelector(selectRunningTimer);
  const hasNoContacts = useStoreSelector(selectHasNoContacts);
  const [hasShownTimer, setHasShownTimer] = useState(false);
  if (timer && !hasShownTimer) {
    setHasShownTimer(true);
  }

  if (timer) {
    return <RunningTimerView timer={timer} />;
  }
  if (hasNoContacts) {
    return (
      <Screen title="Timer">
        <TimerRequestNotices />
        <EmptyView
          icon="timer"
          title="Add a contact first"
          body="A timer alerts your contacts if you don’t cancel it in time."
          action={{
            label: 'Add a contact',
            icon: 'add',
            onPress: () => navigation.navigate('ContactForm'),
          }}
        />
      </Screen>
    );
  }
  return <TimerSetupView isAfterTimer={hasShownTimer} />;
}
