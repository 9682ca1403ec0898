import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignOutOthersRow } from '../../components/account/SignOutOthersRow';
import { SignInAgainBanner } from '../../components/auth/SignInAgainBanner';
import { useSignOut } from '../../components/auth/useSignOut';
import { Banner, ListGroup, ListRow, Screen, SectionHeader } from '../../components/common';
import { selectIsDeletionPending } from '../../store/account/accountSelectors';
import { useStoreSelector } from '../../store/hooks';
import { selectIsTokenRevoked, selectUser } from '../../store/session/sessionSlice';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const email = useStoreSelector(selectUser)?.email ?? '';
  const isTokenRevoked = useStoreSelector(selectIsTokenRevoked);
  const isDeletionPending = useStoreSelector(selectIsDeletionPending);
  const signOut = useSignOut();

  return (
    <Screen title="Account">
      {isTokenRevoked && <SignInAgainBanner />}
      <SectionHeader title="This phone" />
      <ListGroup>
        <ListRow icon="alternate-email" title="Signed in as" subtitle={email} />
        <ListRow
          icon="logout"
          title={signOut.isRunning ? 'Signing out…' : 'Sign out'}
          isDisabled={signOut.isRunning}
          onPress={signOut.requestConfirmation}
        />
      </ListGroup>
      <SectionHeader title="Security" />
      <ListGroup>
        <ListRow
          icon="key"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutOthersRow />
      </ListGroup>
      <SectionHeader title="Your data" />
      {isDeletionPending ? (
        <Banner
          isAnnounced
          tone="warning"
          icon="auto-delete"
          title="Your account will be deleted when your alert ends"
          body="You stay signed in until then, so that you can end it."
        />
      ) : (
        <ListGroup>
          <ListRow
            isDestructive
            icon="delete-forever"
            title="Delete account"
            subtitle="With your contacts and history"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      )}
      {signOut.confirmationSheet}
    </Screen>
  );
}
