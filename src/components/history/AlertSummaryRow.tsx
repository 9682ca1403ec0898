import type { ReactElement } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { ALERT_REASON_LABELS } from '../../utils/alerts/alertLabels';
import { describeAlertOutcome } from '../../utils/alerts/alertStatus';
import { AppText, ChipRow, ListRow } from '../common';
import { AlertStatusChip } from './AlertStatusChip';

interface AlertSummaryRowProps {
  alert: AlertSummary;
  timeLabel: string;
  onPress?: () => void;
}

export function AlertSummaryRow({ alert, timeLabel, onPress }: AlertSummaryRowProps): ReactElement {
  const { label, icon, tone } = ALERT_REASON_LABELS[alert.reason];
  const isCompactWindow = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  // Its position depends on the window alone, so that it is the same in each row of a list.
  const chip = <AlertStatusChip alert={alert} />;

  return (
    <ListRow
      accessible
      title={label}
      subtitle={timeLabel}
      icon={isCompactWindow ? undefined : icon}
      iconTone={tone}
      trailing={!hasLargeText && chip}
      onPress={onPress}
    >
      <AppText variant="caption" color="textSecondary">
        {describeAlertOutcome(alert)}
      </AppText>
      {hasLargeText && <ChipRow>{chip}</ChipRow>}
    </ListRow>
  );
}
