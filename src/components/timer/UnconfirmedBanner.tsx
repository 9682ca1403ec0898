import type { ReactElement } from 'react';
import { useIsJustMounted } from '../../hooks/useIsJustMounted';
import type { TimerMessage } from '../../utils/timerMessages';
import { Banner } from '../common';

/** A working connection confirms a request sooner, so the warning doesn't flash. */
const WARNING_DELAY_MS = 1_000;

export function UnconfirmedBanner({ message }: { message: TimerMessage }): ReactElement {
  return useIsJustMounted(WARNING_DELAY_MS) ? (
    <Banner
      tone="neutral"
      icon="sync"
      title="Confirming…"
      body="Wait a moment before you put your phone away."
    />
  ) : (
    <Banner isAnnounced {...message} />
  );
}
