import type { ReactElement } from 'react';
import { useConfirmation, type Confirmation } from '../../hooks/useConfirmation';
import { selectOpenAlerts } from '../../store/alerts/alertSelectors';
import { getAlertPhase } from '../../store/alerts/TrackedAlert';
import { selectSchedule } from '../../store/checkIns/checkInsSlice';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectUnsentSummary } from '../../store/outbox/selectUnsentSummary';
import { signOut } from '../../store/session/sessionThunks';
import { selectIsTimerRunning } from '../../store/timer/timerSlice';
import { Banner } from '../common';

function SignOutWarnings(): ReactElement {
  const unsentSummary = useStoreSelector(selectUnsentSummary);
  const isTimerRunning = useStoreSelector(selectIsTimerRunning);
  const isMissedAlertOn = useStoreSelector(selectSchedule)?.missedAlertEnabled;
  const isAlertActive = useStoreSelector(selectOpenAlerts).some(
    alert => getAlertPhase(alert) === 'active',
  );

  return (
    <>
      {unsentSummary !== null && (
        <Banner tone="danger" title={unsentSummary} body="Signing out discards anything unsent." />
      )}
      {isAlertActive && (
        <Banner
          tone="warning"
          title="Your alert is still active"
          body="You’ll need to sign in again to end it."
        />
      )}
      {isTimerRunning && (
        <Banner
          tone="warning"
          title="Your timer is still running"
          body="Signing out doesn’t cancel it."
        />
      )}
      {isMissedAlertOn && (
        <Banner
          tone="warning"
          title="A missed check-in still alerts your contacts"
          body="To stop that, turn it off in Check in first."
        />
      )}
    </>
  );
}

export function useSignOut(): Confirmation {
  const dispatch = useStoreDispatch();
  const hasUnsentEntry = useStoreSelector(selectUnsentSummary) !== null;

  return useConfirmation({
    title: 'Sign out?',
    body: 'This phone can’t send an SOS until you sign in again.',
    children: <SignOutWarnings />,
    confirmLabel: 'Sign out',
    confirmVariant: hasUnsentEntry ? 'danger' : 'primary',
    onConfirm: () => dispatch(signOut()),
  });
}
