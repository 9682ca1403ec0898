import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { ALERT_REASON_LABELS } from '../../utils/alerts/alertLabels';
import { describeAlertOutcome } from '../../utils/alerts/alertStatus';
import { formatClockTime, formatCalendarDate } from '../../utils/time';
import { AppText, ListRow } from '../common';
import { AlertStatusChip } from './AlertStatusChip';

export function AlertRow({ alert }: { alert: AlertSummary }): ReactElement {
  const navigation = useNavigation();
  const { label, icon, tone } = ALERT_REASON_LABELS[alert.reason];

  return (
    <ListRow
      title={label}
      subtitle={`${formatCalendarDate(alert.triggeredAtMs, Date.now())}, ${formatClockTime(alert.triggeredAtMs)}`}
      icon={icon}
      iconTone={tone}
      trailing={<AlertStatusChip alert={alert} />}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <AppText variant="caption" color="textSecondary">
        {describeAlertOutcome(alert)}
      </AppText>
    </ListRow>
  );
}
