import type { ReactElement } from 'react';
import { useIsJustMounted } from '../../hooks/useIsJustMounted';
import { selectIsConnected } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';
import { Banner, type ButtonProps, type Notice } from '../common';

/** A working connection confirms a request sooner, so the warning doesn't flash. */
const WARNING_DELAY_MS = 1_000;

interface UnconfirmedBannerProps {
  message: Notice;
  action?: ButtonProps;
}

export function UnconfirmedBanner({ message, action }: UnconfirmedBannerProps): ReactElement {
  const isRecent = useIsJustMounted(WARNING_DELAY_MS);
  const isConnected = useStoreSelector(selectIsConnected);

  return isRecent && isConnected ? (
    <Banner
      tone="neutral"
      icon="sync"
      title="Confirming…"
      body="Wait a moment before you put your phone away."
    />
  ) : (
    <Banner isAnnounced {...message} action={action} />
  );
}
