import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { ALERT_REASON_LABELS } from '../../utils/alerts/alertLabels';
import { describeAlertOutcome } from '../../utils/alerts/alertStatus';
import { AppText, Banner, ListGroup, ListRow } from '../common';
import { AlertStatusChip } from './AlertStatusChip';

export function AlertOverview({ alert }: { alert: AlertSummary }): ReactElement {
  const navigation = useNavigation();
  const { label, icon, tone } = ALERT_REASON_LABELS[alert.reason];

  return (
    <>
      <ListGroup>
        <ListRow
          title={label}
          subtitle={format(alert.triggeredAtMs, 'EEE d MMM yyyy, HH:mm')}
          icon={icon}
          iconTone={tone}
          trailing={<AlertStatusChip alert={alert} />}
        >
          <AppText variant="caption" color="textSecondary">
            {describeAlertOutcome(alert)}
          </AppText>
        </ListRow>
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
