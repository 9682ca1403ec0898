import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectHasDiscreetAlert } from '../../store/alerts/alertSelectors';
import { selectHasNoContacts } from '../../store/contacts/contactsSlice';
import { selectLastAlert } from '../../store/history/historySelectors';
import { selectIsHistoryLoaded } from '../../store/history/historySlice';
import { useStoreSelector } from '../../store/hooks';
import { describeAlertOutcome } from '../../utils/alerts/alertStatus';
import { formatCalendarDate } from '../../utils/time';
import { ListGroup, ListRow, type ListRowProps } from '../common';
import { AlertStatusChip } from './AlertStatusChip';

export function LastAlertCard(): ReactElement | null {
  const navigation = useNavigation();
  const alert = useStoreSelector(selectLastAlert);
  const isHistoryLoaded = useStoreSelector(selectIsHistoryLoaded);
  const hasNoContacts = useStoreSelector(selectHasNoContacts);
  const canSuggestTest = isHistoryLoaded && !hasNoContacts;
  // The card would name the alert that Home's banner conceals.
  const hasDiscreetAlert = useStoreSelector(selectHasDiscreetAlert);
  if (hasDiscreetAlert || (!alert && !canSuggestTest)) {
    return null;
  }

  const rowProps: ListRowProps = alert
    ? {
        title: 'Last alert',
        subtitle: `${formatCalendarDate(alert.triggeredAtMs, Date.now())} · ${describeAlertOutcome(alert).toLowerCase()}`,
        trailing: <AlertStatusChip alert={alert} />,
        hasChevron: false,
        onPress: () => navigation.navigate('AlertDetail', { alertId: alert.id }),
      }
    : {
        title: 'No alerts yet',
        subtitle: 'Send a test to see how it works',
        onPress: () => navigation.navigate('Tabs', { screen: 'Contacts' }),
      };

  return (
    <ListGroup>
      <ListRow icon="history" iconTone="neutral" {...rowProps} />
    </ListGroup>
  );
}
