import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { selectOpenAlerts } from '../../store/alerts/alertSelectors';
import { getAlertPhase } from '../../store/alerts/TrackedAlert';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsentSummary } from '../../store/outbox/selectUnsentSummary';
import { signOut } from '../../store/session/sessionThunks';
import { selectIsTimerRunning } from '../../store/timer/timerSlice';
import { Banner, ConfirmSheet } from '../common';

interface SignOut {
  /** Opens `signOutPrompt`. */
  requestSignOut: () => void;
  signOutPrompt: ReactElement;
  isSigningOut: boolean;
}

function SignOutWarnings(): ReactElement {
  const unsentSummary = useAppSelector(selectUnsentSummary);
  const isTimerRunning = useAppSelector(selectIsTimerRunning);
  const isAlertActive = useAppSelector(selectOpenAlerts).some(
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
    </>
  );
}

export function useSignOut(): SignOut {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useAction(() => {
    setIsConfirming(false);
    return dispatch(signOut());
  });

  const signOutPrompt = (
    <ConfirmSheet
      isVisible={isConfirming}
      title="Sign out?"
      body="This phone can’t send an SOS until you sign in again."
      confirmLabel="Sign out"
      onConfirm={signingOut.run}
      onCancel={() => setIsConfirming(false)}
    >
      <SignOutWarnings />
    </ConfirmSheet>
  );
  return {
    requestSignOut: () => setIsConfirming(true),
    signOutPrompt,
    isSigningOut: signingOut.isRunning,
  };
}
