import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { AlertSummaryRow } from './AlertSummaryRow';

/** Opens the alert's detail. It has no year, because History's month headers give that. */
export function AlertRow({ alert }: { alert: AlertSummary }): ReactElement {
  const navigation = useNavigation();

  return (
    <AlertSummaryRow
      alert={alert}
      timeLabel={format(alert.triggeredAtMs, 'd MMM, HH:mm')}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}
