import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import type { Refusal } from '../../store/outbox/OutboxEntry';
import { selectIsTokenRevoked } from '../../store/session/sessionSlice';
import { Banner } from '../common';

/** Shows why the server refused a request, and offers to sign in if that is the reason. */
export function RefusalBanner({ refusal }: { refusal: Refusal | null }): ReactElement | null {
  const navigation = useNavigation();
  const isTokenRevoked = useStoreSelector(selectIsTokenRevoked);

  if (isTokenRevoked) {
    return (
      <Banner
        tone="danger"
        icon="lock"
        title="Sign in again"
        body="This phone was signed out, so it can’t reach Holdfast."
        onPress={() => navigation.navigate('Reauthenticate')}
      />
    );
  }
  return refusal && <Banner tone="danger" title={refusal.message} />;
}
