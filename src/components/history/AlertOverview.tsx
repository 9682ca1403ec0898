import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { Banner, ListGroup } from '../common';
import { AlertSummaryRow } from './AlertSummaryRow';

export function AlertOverview({ alert }: { alert: AlertSummary }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <ListGroup>
        <AlertSummaryRow
          alert={alert}
          timeLabel={format(alert.triggeredAtMs, 'EEE d MMM yyyy, HH:mm')}
        />
      </ListGroup>
      {alert.phase !== 'ended' && (
        <Banner
          tone="warning"
          icon={alert.confirmed ? 'sensors' : 'cloud-off'}
          title={alert.confirmed ? 'This alert hasn’t finished' : 'Holdfast hasn’t confirmed it'}
          body="See its live status"
          onPress={() => navigation.navigate('AlertSending', undefined, { pop: true })}
        />
      )}
    </>
  );
}
