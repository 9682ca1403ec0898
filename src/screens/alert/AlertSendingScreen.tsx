import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ActiveAlertView } from '../../components/alert/ActiveAlertView';
import { CountdownView } from '../../components/alert/CountdownView';
import { EndedAlertView } from '../../components/alert/EndedAlertView';
import { EndingAlertView } from '../../components/alert/EndingAlertView';
import { EndingButtons } from '../../components/alert/EndingButtons';
import { NoAlertView } from '../../components/alert/NoAlertView';
import { OfflineAlertView } from '../../components/alert/OfflineAlertView';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { selectCurrentAlert, selectHasDiscreetAlert } from '../../store/alerts/alertSelectors';
import { dismissEndedAlerts } from '../../store/alerts/endAlerts';
import { getAlertPhase, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { DiscreetThemeProvider } from '../../theme';

/** The ending buttons appear where Cancel was, so they ignore presses for this long. */
const ENDING_GUARD_MS = 1_500;

function AlertPhaseView({ alert }: { alert: TrackedAlert }): ReactElement {
  const { confirmed } = alert;
  const phase = getAlertPhase(alert);
  const wasCountingDown = useDebouncedValue(phase === 'countdown', ENDING_GUARD_MS);
  const endingButtons = <EndingButtons isDisabled={wasCountingDown} />;

  // Leaving with Android's back button would look like cancelling, while the alert still goes out.
  usePreventRemove(phase === 'countdown', () => undefined);

  if (phase === 'countdown') {
    return <CountdownView alert={alert} />;
  }
  if (phase === 'ending') {
    return <EndingAlertView alert={alert} />;
  }
  if (confirmed === null) {
    return <OfflineAlertView alert={alert} footer={endingButtons} />;
  }
  if (phase === 'ended') {
    return <EndedAlertView alert={alert} confirmed={confirmed} />;
  }
  return <ActiveAlertView alert={alert} confirmed={confirmed} footer={endingButtons} />;
}

export function AlertSendingScreen({ navigation }: ScreenProps<'AlertSending'>): ReactElement {
  const dispatch = useStoreDispatch();
  const alert = useStoreSelector(selectCurrentAlert);
  const isDiscreet = useStoreSelector(selectHasDiscreetAlert);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(dismissEndedAlerts())),
    [dispatch, navigation],
  );

  return (
    <DiscreetThemeProvider isEnabled={isDiscreet}>
      {alert ? <AlertPhaseView alert={alert} /> : <NoAlertView />}
    </DiscreetThemeProvider>
  );
}
