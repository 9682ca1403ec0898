import type { ReactElement } from 'react';
import { NotificationNotice } from '../readiness/NotificationNotice';

export function ReminderNotice(): ReactElement {
  return (
    <NotificationNotice
      disabledBody="You won’t be reminded to check in."
      inexactBody="Your reminders may be late."
    />
  );
}
