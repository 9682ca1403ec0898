import type { ReactElement } from 'react';
import {
  describeOverdueCheckIn,
  describeUpcomingCheckIn,
} from '../../utils/checkIns/dueTimeNotices';
import { Banner } from '../common';
import { useNextDueTime } from './useNextDueTime';

export function DueTimeBanner(): ReactElement | null {
  const { dueTime, nowMs } = useNextDueTime();
  const overdueNotice = describeOverdueCheckIn(dueTime, nowMs);
  const notice = overdueNotice ?? describeUpcomingCheckIn(dueTime, nowMs);

  return notice && <Banner isAnnounced={overdueNotice !== null} {...notice} />;
}
