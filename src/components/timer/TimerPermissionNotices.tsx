import type { ReactElement } from 'react';
import { LocationNotice } from '../readiness/LocationNotice';
import { NotificationNotice } from '../readiness/NotificationNotice';

export function TimerPermissionNotices(): ReactElement {
  return (
    <>
      <LocationNotice body="If the timer runs out, your contacts won’t see where you are." />
      <NotificationNotice
        disabledBody="You won’t be warned before the SOS."
        inexactBody="Your warning may be late. The SOS still goes out on time."
      />
    </>
  );
}
