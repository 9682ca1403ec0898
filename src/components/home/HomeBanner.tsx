import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { selectCurrentAlert, selectHasDiscreetAlert } from '../../store/alerts/alertSelectors';
import { useStoreSelector } from '../../store/hooks';
import { getAlertBanner } from '../../utils/alerts/alertBanner';
import { describeOverdueCheckIn } from '../../utils/checkIns/dueTimeNotices';
import { useNextDueTime } from '../checkIn/useNextDueTime';
import { Banner, type Notice } from '../common';

const DISCREET_NOTICE: Notice = {
  icon: 'more-horiz',
  tone: 'neutral',
  title: 'Message status',
  body: 'Tap to view',
};

interface NoticeLinkProps {
  notice: Notice;
  screenName: 'AlertSending' | 'CheckIn';
}

function NoticeLink({ notice, screenName }: NoticeLinkProps): ReactNode {
  const navigation = useNavigation();
  // With large text, the body would push the SOS button off a small screen.
  const body = useHasLargeText() ? undefined : notice.body;

  return (
    <Banner
      {...notice}
      body={body}
      isAnnounced={false}
      onPress={() => navigation.navigate(screenName)}
    />
  );
}

/** Leads to an alert or a late check-in. Renders `fallback` when there is neither. */
export function HomeBanner({ fallback }: { fallback: ReactNode }): ReactNode {
  const alert = useStoreSelector(selectCurrentAlert);
  const isDiscreet = useStoreSelector(selectHasDiscreetAlert);
  const { dueTime, nowMs } = useNextDueTime();
  const alertNotice = alert && getAlertBanner(alert);
  const checkInNotice = describeOverdueCheckIn(dueTime, nowMs);

  if (alertNotice) {
    return (
      <NoticeLink notice={isDiscreet ? DISCREET_NOTICE : alertNotice} screenName="AlertSending" />
    );
  }
  return checkInNotice ? <NoticeLink notice={checkInNotice} screenName="CheckIn" /> : fallback;
}
