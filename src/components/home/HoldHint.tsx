import type { ReactElement } from 'react';
import { useIsJustMounted } from '../../hooks/useIsJustMounted';
import { selectHasNoContacts } from '../../store/contacts/contactsSlice';
import { useStoreSelector } from '../../store/hooks';
import { AppText, FadeInView } from '../common';

const ABORT_HINT_DURATION_MS = 5_000;

export type HoldStatus = 'idle' | 'holding' | 'aborted';

function IdleHint(): ReactElement {
  const hasNoContacts = useStoreSelector(selectHasNoContacts);

  return (
    <AppText color="textSecondary" align="center">
      {hasNoContacts ? 'SOS needs someone to alert' : 'Hold for 2 seconds to alert contacts'}
    </AppText>
  );
}

function AbortHint(): ReactElement {
  const hasNoContacts = useStoreSelector(selectHasNoContacts);
  const isRecent = useIsJustMounted(ABORT_HINT_DURATION_MS);

  if (!isRecent) {
    return <IdleHint />;
  }
  return (
    <FadeInView>
      <AppText variant="bodyStrong" color="danger" align="center">
        {hasNoContacts ? 'Add a contact first' : 'Not sent. Hold until the ring closes.'}
      </AppText>
    </FadeInView>
  );
}

export function HoldHint({ status }: { status: HoldStatus }): ReactElement {
  switch (status) {
    case 'idle':
      return <IdleHint />;
    case 'aborted':
      return <AbortHint />;
    case 'holding':
      return (
        <AppText variant="bodyStrong" align="center">
          Keep holding…
        </AppText>
      );
  }
}
