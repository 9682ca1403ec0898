import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { refreshEntitlement } from '../../store/entitlement/entitlementThunks';
import { useStoreDispatch } from '../../store/hooks';
import { Banner } from '../common';

export function QueuedPurchaseBanner(): ReactElement {
  const dispatch = useStoreDispatch();
  const retry = useAction(() => dispatch(refreshEntitlement()));

  return (
    <Banner
      isAnnounced
      tone="warning"
      icon="hourglass-top"
      title="Paid, but not active yet"
      body="Your plan starts as soon as Holdfast can be reached. Don’t buy it again."
      action={{
        label: 'Retry now',
        icon: 'refresh',
        isLoading: retry.isRunning,
        onPress: retry.runAction,
      }}
    />
  );
}
