import type { ReactElement } from 'react';
import { useIsPast } from '../../hooks/useIsPast';
import { formatClockTime } from '../../utils/time';
import { Banner } from '../common';

/** Longer than the background poll interval, so that returning to the app doesn't show the banner. */
const MAX_RESPONSE_AGE_MS = 12_000;

export function StaleStatusBanner({
  responseTimeMs,
}: {
  responseTimeMs: number;
}): ReactElement | null {
  const isStale = useIsPast(responseTimeMs + MAX_RESPONSE_AGE_MS);

  return isStale ? (
    <Banner
      isAnnounced
      tone="neutral"
      icon="cloud-off"
      title={`No update since ${formatClockTime(responseTimeMs)}`}
      body="Holdfast has your message and doesn’t need this phone to send it."
    />
  ) : null;
}
