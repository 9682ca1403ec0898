import type { ReactElement } from 'react';
import { selectIsConnected } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectIsTokenRevoked } from '../../store/session/sessionSlice';
import { SignInAgainBanner } from '../auth/SignInAgainBanner';
import { Banner } from '../common';

interface StaleDataBannerProps {
  onRetry: () => void;
}

/** Says why cached contacts or settings could not be refreshed, and offers the fix. */
export function StaleDataBanner({ onRetry }: StaleDataBannerProps): ReactElement {
  const isConnected = useStoreSelector(selectIsConnected);
  const isTokenRevoked = useStoreSelector(selectIsTokenRevoked);

  if (isTokenRevoked) {
    return <SignInAgainBanner />;
  }
  if (!isConnected) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off"
        title="You’re offline"
        body="Most changes need a connection."
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      title="This may be out of date"
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
