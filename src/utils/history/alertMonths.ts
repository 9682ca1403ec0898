import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { AlertSummary } from '../../store/alerts/AlertSummary';

export interface MonthSection {
  key: string;
  title: string;
  data: AlertSummary[];
}

/** `alerts` must be sorted by time. A title has the year unless it is that of `nowMs`. */
export function groupAlertsByMonth(alerts: AlertSummary[], nowMs: number): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const alert of alerts) {
    const title = format(
      alert.triggeredAtMs,
      isSameYear(alert.triggeredAtMs, nowMs) ? 'MMMM' : 'MMMM yyyy',
    );
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) {
      lastSection.data.push(alert);
    } else {
      sections.push({ key: title, title, data: [alert] });
    }
  }
  return sections;
}
