import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsPast } from '../../hooks/useIsPast';
import { useServices } from '../../services/ServicesContext';
import {
  selectHasNoCheckInContacts,
  selectLastCheckIn,
} from '../../store/checkIns/checkInSelectors';
import { selectCheckInRefusal } from '../../store/checkIns/checkInsSlice';
import { useStoreSelector } from '../../store/hooks';
import { formatClockTime } from '../../utils/time';
import { Banner } from '../common';
import { useNextDueTime } from './useNextDueTime';

/** A check-in on a working connection is confirmed sooner, so the banner doesn't flash. */
const UNCONFIRMED_BANNER_DELAY_MS = 2_000;

/** iOS suspends the app in the background, so a queued check-in waits until it is opened. */
const RETRY_HINTS = {
  android: 'It goes out by itself once you have a connection.',
  ios: 'Open Holdfast once you have a connection, and it goes out.',
};

interface UnsentCheckInBannerProps {
  checkedInAtMs: number;
  refusalMessage?: string;
}

function UnsentCheckInBanner({
  checkedInAtMs,
  refusalMessage,
}: UnsentCheckInBannerProps): ReactElement | null {
  const { dueTime, nowMs } = useNextDueTime();
  const { platform } = useServices().device;
  const isDelayed = useIsPast(checkedInAtMs + UNCONFIRMED_BANNER_DELAY_MS);
  if (!isDelayed) {
    return null;
  }
  const sentences = [refusalMessage ?? RETRY_HINTS[platform]];
  if (dueTime?.status === 'unconfirmed' && dueTime.alertsAtMs !== null) {
    const time = formatClockTime(dueTime.alertsAtMs);
    sentences.push(
      nowMs < dueTime.alertsAtMs
        ? `If it isn’t sent by ${time}, your contacts will be alerted.`
        : `Your contacts were probably alerted at ${time}.`,
    );
  }
  return (
    <Banner
      isAnnounced
      tone="warning"
      icon="sync"
      title="Not sent yet"
      body={sentences.join(' ')}
    />
  );
}

/** Shows the most serious reason why a check-in didn't or wouldn't arrive, with its fix. */
export function CheckInProblemBanner({
  onChooseContact,
}: {
  onChooseContact: () => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const lastCheckIn = useStoreSelector(selectLastCheckIn);
  const refusal = useStoreSelector(selectCheckInRefusal);
  const hasNoContacts = useStoreSelector(selectHasNoCheckInContacts);
  const chooseAction = { label: 'Choose a contact', onPress: onChooseContact };

  if (refusal && !refusal.isRetryable) {
    const isCauseFixed = refusal.code === 'no_check_in_contacts' && !hasNoContacts;
    return (
      <Banner
        tone="danger"
        title="Your check-in wasn’t sent"
        body={isCauseFixed ? 'Press the green button to send it now.' : refusal.message}
        action={hasNoContacts ? chooseAction : undefined}
      />
    );
  }
  if (lastCheckIn && !lastCheckIn.isConfirmed) {
    return (
      <UnsentCheckInBanner
        checkedInAtMs={lastCheckIn.checkedInAtMs}
        refusalMessage={refusal?.message}
      />
    );
  }
  if (hasNoContacts) {
    return (
      <Banner
        tone="warning"
        icon="person-add"
        title="Nobody gets your check-ins yet"
        body="Choose who to email when you check in."
        action={chooseAction}
      />
    );
  }
  return lastCheckIn?.state === 'failed' ? (
    <Banner
      tone="danger"
      title="The email couldn’t be sent"
      body="Your check-in still counts. Check your contacts’ email addresses."
      action={{
        label: 'Open contacts',
        onPress: () => navigation.navigate('Tabs', { screen: 'Contacts' }, { pop: true }),
      }}
    />
  ) : null;
}
