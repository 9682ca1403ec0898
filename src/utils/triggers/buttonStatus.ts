import type { ButtonConnection, PairedButton } from '../../store/triggers/PairedButton';
import type { StatusLabel } from '../alerts/alertLabels';
import type { IconLabel } from '../labels';
import { LOW_BATTERY_PERCENT } from '../readiness/checkButtons';
import { formatDayAndTime, formatShortDuration } from '../time';

export type TriggerStatus = StatusLabel & IconLabel;

const STATUS_BY_CONNECTION: Record<ButtonConnection, TriggerStatus> = {
  connecting: { label: 'Connecting', tone: 'neutral', icon: 'sync' },
  connected: { label: 'Connected', tone: 'success', icon: 'check' },
  disconnected: { label: 'Disconnected', tone: 'warning', icon: 'link-off' },
};

export function hasLowBattery({ batteryPercent }: PairedButton): boolean {
  return batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
}

export function getButtonStatus(button: PairedButton): TriggerStatus {
  return button.connection === 'connected' && hasLowBattery(button)
    ? { label: 'Low battery', tone: 'warning', icon: 'battery-alert' }
    : STATUS_BY_CONNECTION[button.connection];
}

/** Returns, for example, `just now`, `5 min ago` or `yesterday, 18:05`. */
export function formatLastSeen({ connection, lastSeenAtMs }: PairedButton, nowMs: number): string {
  const ageSec = (nowMs - lastSeenAtMs) / 1000;
  if (connection === 'connected' || ageSec < 60) {
    return 'just now';
  }
  return ageSec < 3600
    ? `${formatShortDuration(ageSec)} ago`
    : formatDayAndTime(lastSeenAtMs, nowMs);
}

/** Returns, for example, `Battery 82% · seen just now`. */
export function describeButton(button: PairedButton, nowMs: number): string {
  const lastSeen = formatLastSeen(button, nowMs);
  return button.batteryPercent === null
    ? `Seen ${lastSeen}`
    : `Battery ${button.batteryPercent}% · seen ${lastSeen}`;
}
