import type { ReactElement } from 'react';
import type { Alert } from '../../api/types';
import { useIsPast } from '../../hooks/useIsPast';
import {
  convertToPhoneTimeMs,
  getCancelDeadlineMs,
  type TrackedAlert,
} from '../../store/alerts/TrackedAlert';
import { hasConfirmedDelivery } from '../../utils/alerts/deliveryResults';
import { describeAlertFailure } from '../../utils/alerts/deliveryWording';
import { Banner, FadeInView, type ButtonProps } from '../common';
import { useTelephony } from './useTelephony';

const DELIVERY_TIMEOUT_MS = 30_000;

interface DeliveryProblemBannerProps {
  alert: TrackedAlert;
  confirmed: Alert;
}

/** Offers the composer when the server can reach nobody, or has reached nobody in time. */
export function DeliveryProblemBanner({
  alert,
  confirmed,
}: DeliveryProblemBannerProps): ReactElement | null {
  const { composeSos } = useTelephony();
  const dispatchedAtMs = confirmed.dispatchedAt
    ? convertToPhoneTimeMs(alert, confirmed.dispatchedAt)
    : getCancelDeadlineMs(alert);
  const isOverdue = useIsPast(dispatchedAtMs + DELIVERY_TIMEOUT_MS);
  const hasFailed = confirmed.state === 'failed';

  if (hasConfirmedDelivery(confirmed) || !(hasFailed || isOverdue)) {
    return null;
  }
  const composerAction: ButtonProps = {
    label: 'Text them from this phone',
    icon: 'sms',
    variant: 'primary',
    onPress: () => composeSos(alert),
  };

  return (
    <FadeInView>
      <Banner
        isAnnounced
        tone="warning"
        title={hasFailed ? 'Holdfast can’t reach anyone' : 'Nothing has arrived yet'}
        body={
          hasFailed ? describeAlertFailure(confirmed) : 'No delivery is confirmed after 30 seconds.'
        }
        action={alert.reason === 'test' ? undefined : composerAction}
      />
    </FadeInView>
  );
}
