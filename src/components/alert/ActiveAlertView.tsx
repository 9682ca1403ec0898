import type { ReactElement, ReactNode } from 'react';
import type { Alert } from '../../api/types';
import { convertToPhoneTimeMs, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import { describeLatestFailure } from '../../utils/alerts/deliveryWording';
import { LoadingState, Screen, useAnnouncement } from '../common';
import { ActiveAlertHeader } from './ActiveAlertHeader';
import { DeliveryProblemBanner } from './DeliveryProblemBanner';
import { EmergencyCallButton } from './EmergencyCallButton';
import { LocationStatus } from './LocationStatus';
import { OtherAlerts } from './OtherAlerts';
import { RecipientList } from './RecipientList';
import { RefusalBanner } from './RefusalBanner';
import { ResponseBanner } from './ResponseBanner';
import { StaleStatusBanner } from './StaleStatusBanner';

interface ActiveAlertViewProps {
  alert: TrackedAlert;
  confirmed: Alert;
  footer: ReactNode;
}

export function ActiveAlertView({ alert, confirmed, footer }: ActiveAlertViewProps): ReactElement {
  useAnnouncement(describeLatestFailure(confirmed));

  return (
    <Screen
      statusHeader={<ActiveAlertHeader alert={confirmed} triggeredAtMs={alert.triggeredAtMs} />}
      footer={footer}
    >
      {/* First, so that no arriving status moves it and no list of contacts hides it. */}
      {alert.reason !== 'test' && <EmergencyCallButton />}
      <DeliveryProblemBanner alert={alert} confirmed={confirmed} />
      <RefusalBanner refusal={alert.refusal} />
      <ResponseBanner alert={confirmed} />
      <StaleStatusBanner responseTimeMs={convertToPhoneTimeMs(alert, confirmed.serverTime)} />
      {confirmed.dispatchedAt === null ? (
        <LoadingState label="Waiting for the first results" rowCount={2} />
      ) : (
        <RecipientList alert={confirmed} clockOffsetMs={alert.clockOffsetMs} />
      )}
      {confirmed.state !== 'failed' && <LocationStatus alert={alert} />}
      <OtherAlerts currentAlertId={alert.id} />
    </Screen>
  );
}
