import type { ReactElement } from 'react';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { ALERT_REASON_LABELS } from '../../utils/alerts/alertLabels';
import { describeAlertOutcome } from '../../utils/alerts/alertStatus';
import { AppText, ListRow } from '../common';
import { AlertStatusChip } from './AlertStatusChip';

interface AlertSummaryRowProps {
  alert: AlertSummary;
  timeLabel: string;
  onPress?: () => void;
}

export function AlertSummaryRow({ alert, timeLabel, onPress }: AlertSummaryRowProps): ReactElement {
  const { label, icon, tone } = ALERT_REASON_LABELS[alert.reason];

  return (
    <ListRow
      accessible
      title={label}
      subtitle={timeLabel}
      icon={icon}
      iconTone={tone}
      trailing={<AlertStatusChip alert={alert} />}
      onPress={onPress}
    >
      <AppText variant="caption" color="textSecondary">
        {describeAlertOutcome(alert)}
      </AppText>
    </ListRow>
  );
}
