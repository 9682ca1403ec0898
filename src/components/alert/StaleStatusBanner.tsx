import type { ReactElement } from 'react';
import { formatClockTime } from '../../utils/time';
import { Banner, FadeInView } from '../common';

export function StaleStatusBanner({ responseTimeMs }: { responseTimeMs: number }): ReactElement {
  return (
    <FadeInView>
      <Banner
        isAnnounced
        tone="neutral"
        icon="cloud-off"
        title={`No update since ${formatClockTime(responseTimeMs)}`}
        body="Holdfast has your message and doesn’t need this phone to send it."
      />
    </FadeInView>
  );
}
