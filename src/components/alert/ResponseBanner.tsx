import type { ReactElement } from 'react';
import type { Alert } from '../../api/types';
import { getCurrentRound, listResponders } from '../../utils/alerts/deliveryResults';
import { formatNames } from '../../utils/text';
import { Banner, FadeInView } from '../common';

/** Says who is responding, or that the alert was repeated because nobody is. */
export function ResponseBanner({ alert }: { alert: Alert }): ReactElement | null {
  const responders = listResponders(alert);
  const round = getCurrentRound(alert);

  if (responders.length > 0) {
    const title = `${formatNames(responders)} ${responders.length === 1 ? 'is' : 'are'} responding`;
    return (
      <FadeInView key={title}>
        <Banner
          isAnnounced
          tone="success"
          icon="directions-run"
          title={title}
          body="They’ve seen your message"
        />
      </FadeInView>
    );
  }
  if (round > 1 && alert.state !== 'failed') {
    return (
      <FadeInView key={round}>
        <Banner
          isAnnounced
          tone="warning"
          icon="replay"
          title="Nobody has responded yet"
          body="We’re trying everyone again"
        />
      </FadeInView>
    );
  }
  return null;
}
