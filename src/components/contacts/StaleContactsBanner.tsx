import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectIsConnected } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectIsTokenRevoked } from '../../store/session/sessionSlice';
import { Banner } from '../common';

interface StaleContactsBannerProps {
  onRetry: () => void;
}

/** Says why the cached contacts could not be refreshed, and offers the fix. */
export function StaleContactsBanner({ onRetry }: StaleContactsBannerProps): ReactElement {
  const navigation = useNavigation();
  const isConnected = useAppSelector(selectIsConnected);
  const isTokenRevoked = useAppSelector(selectIsTokenRevoked);

  if (isTokenRevoked) {
    return (
      <Banner
        tone="warning"
        title="Sign in again"
        body="Holdfast can’t alert your contacts until you do."
        onPress={() => navigation.navigate('Reauthenticate')}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      title={isConnected ? 'Can’t refresh your contacts' : 'You’re offline'}
      body="These are saved on your phone. Changing them needs a connection."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
