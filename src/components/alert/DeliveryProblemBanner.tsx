import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../api/types';
import { useIsPast } from '../../hooks/useIsPast';
import {
  convertToPhoneTimeMs,
  getCancelDeadlineMs,
  type TrackedAlert,
} from '../../store/alerts/TrackedAlert';
import { spacing } from '../../theme';
import { hasConfirmedDelivery } from '../../utils/alerts/deliveryResults';
import { describeAlertFailure } from '../../utils/alerts/deliveryWording';
import { Banner, Button, FadeInView } from '../common';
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

  return (
    <FadeInView style={styles.container}>
      {alert.reason !== 'test' && (
        <Button label="Text them from this phone" icon="sms" onPress={() => composeSos(alert)} />
      )}
      <Banner
        isAnnounced
        tone="warning"
        title={hasFailed ? 'Holdfast can’t reach anyone' : 'No delivery is confirmed yet'}
        body={
          hasFailed ? describeAlertFailure(confirmed) : 'Your contacts may not have your message.'
        }
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
