import type { ReactElement, ReactNode } from 'react';
import type { Alert } from '../../api/types';
import { useIsPast } from '../../hooks/useIsPast';
import { convertToPhoneTimeMs, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import { describeLatestFailure } from '../../utils/alerts/deliveryWording';
import { Banner, FadeInView, Screen, SkeletonView, useAnnouncement } from '../common';
import { ActiveAlertHeader } from './ActiveAlertHeader';
import { DeliveryProblemBanner } from './DeliveryProblemBanner';
import { EmergencyCallButton } from './EmergencyCallButton';
import { LocationStatus } from './LocationStatus';
import { OtherAlerts } from './OtherAlerts';
import { RecipientList } from './RecipientList';
import { RefusalBanner } from './RefusalBanner';
import { ResponseBanner } from './ResponseBanner';
import { StaleStatusBanner } from './StaleStatusBanner';

/** Longer than the background poll interval, so that a return to the app isn't taken for an outage. */
const MAX_RESPONSE_AGE_MS = 12_000;

interface ActiveAlertViewProps {
  alert: TrackedAlert;
  confirmed: Alert;
  footer: ReactNode;
}

export function ActiveAlertView({ alert, confirmed, footer }: ActiveAlertViewProps): ReactElement {
  const responseTimeMs = convertToPhoneTimeMs(alert, confirmed.serverTime);
  const isStale = useIsPast(responseTimeMs + MAX_RESPONSE_AGE_MS);
  useAnnouncement(describeLatestFailure(confirmed));

  return (
    <Screen
      statusHeader={<ActiveAlertHeader alert={confirmed} triggeredAtMs={alert.triggeredAtMs} />}
      footer={footer}
    >
      {alert.reason === 'missed_checkin' && (
        <Banner
          icon="thumb-up"
          title="If all is well"
          body="Press “I'm safe” and we’ll let everyone know."
        />
      )}
      {/* Above the statuses, so that none moves it and no list of contacts hides it. */}
      {alert.reason !== 'test' && <EmergencyCallButton />}
      <DeliveryProblemBanner alert={alert} confirmed={confirmed} />
      <RefusalBanner refusal={alert.refusal} />
      <ResponseBanner alert={confirmed} />
      {isStale && <StaleStatusBanner responseTimeMs={responseTimeMs} />}
      {confirmed.state !== 'failed' && <LocationStatus alert={alert} isStale={isStale} />}
      {confirmed.dispatchedAt === null ? (
        <SkeletonView label="Waiting for the first results" rowCount={2} />
      ) : (
        <FadeInView>
          <RecipientList alert={confirmed} clockOffsetMs={alert.clockOffsetMs} />
        </FadeInView>
      )}
      <OtherAlerts currentAlertId={alert.id} />
    </Screen>
  );
}
