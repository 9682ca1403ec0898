import { useEffect, type ReactElement } from 'react';
import { FormIntro } from '../../components/auth/FormIntro';
import { PromptLink } from '../../components/auth/PromptLink';
import { SignInForm } from '../../components/auth/SignInForm';
import { useSignInForm } from '../../components/auth/useSignInForm';
import { useSignOut } from '../../components/auth/useSignOut';
import { Banner, Screen } from '../../components/common';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStoreSelector } from '../../store/hooks';
import { selectUnsentSummary } from '../../store/outbox/selectUnsentSummary';
import { selectHasValidSession, selectUser } from '../../store/session/sessionSlice';

export function ReauthenticateScreen(): ReactElement {
  const form = useSignInForm(useStoreSelector(selectUser)?.email);
  const hasValidSession = useStoreSelector(selectHasValidSession);
  const unsentSummary = useStoreSelector(selectUnsentSummary);
  const signOut = useSignOut();
  const closeScreen = useCloseScreen();

  // A password reset on the screen above this one also restores the session.
  useEffect(() => {
    if (hasValidSession) {
      closeScreen();
    }
  }, [closeScreen, hasValidSession]);

  return (
    <Screen title="Sign in again">
      <FormIntro
        icon="lock-person"
        title="You were signed out"
        body="Holdfast can’t send your alerts until you enter your password."
      />
      {unsentSummary !== null && (
        <Banner
          tone="warning"
          icon="schedule-send"
          title={unsentSummary}
          body="Sending starts as soon as you sign in."
          isAnnounced
        />
      )}
      <SignInForm form={form} isEmailEditable={false} />
      <PromptLink
        prompt="Account deleted, or not yours?"
        label="Sign out"
        isLoading={signOut.isRunning}
        onPress={signOut.requestConfirmation}
      />
      {signOut.confirmationSheet}
    </Screen>
  );
}
