import type { ReactElement } from 'react';
import type { Alert, AlertReason } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { useAppTheme, type Tone } from '../../theme';
import { ALERT_REASON_LABELS } from '../../utils/alerts/alertLabels';
import { describeAlertProgress } from '../../utils/alerts/alertStatus';
import { formatStopwatch } from '../../utils/time';
import { StatusHeader } from '../common';
import { HideScreenButton } from './HideScreenButton';

/** The user may not expect an alert with one of these reasons, so the header names it. */
const NAMED_REASONS: AlertReason[] = ['timer', 'missed_checkin', 'test', 'duress'];

function getHeaderTone({ state, reason }: Alert): Tone {
  if (state === 'failed' || reason === 'missed_checkin') {
    return 'warning';
  }
  return reason === 'test' ? 'info' : 'danger';
}

interface ActiveAlertHeaderProps {
  alert: Alert;
  triggeredAtMs: number;
}

export function ActiveAlertHeader({ alert, triggeredAtMs }: ActiveAlertHeaderProps): ReactElement {
  const { isDiscreet } = useAppTheme();
  const elapsedSec = (useNow(1000) - triggeredAtMs) / 1000;
  const status = NAMED_REASONS.includes(alert.reason)
    ? ALERT_REASON_LABELS[alert.reason].label
    : 'Active';

  return (
    <StatusHeader
      tone={getHeaderTone(alert)}
      overline={`${status} · ${formatStopwatch(elapsedSec)}`}
      overlineIcon="fiber-manual-record"
      action={<HideScreenButton />}
      {...describeAlertProgress(alert, isDiscreet)}
    />
  );
}
