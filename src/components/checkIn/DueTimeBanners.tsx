import type { ReactElement } from 'react';
import {
  describeOverdueCheckIn,
  describeUpcomingCheckIn,
} from '../../utils/checkIns/dueTimeNotices';
import { Banner } from '../common';
import { useNextDueTime } from './useNextDueTime';

export function OverdueCheckInBanner(): ReactElement | null {
  const { dueTime, nowMs } = useNextDueTime();
  const notice = describeOverdueCheckIn(dueTime, nowMs);

  return notice && <Banner isAnnounced {...notice} />;
}

export function UpcomingCheckInBanner(): ReactElement | null {
  const { dueTime, nowMs } = useNextDueTime();
  const notice = describeUpcomingCheckIn(dueTime, nowMs);

  return notice && <Banner {...notice} />;
}
