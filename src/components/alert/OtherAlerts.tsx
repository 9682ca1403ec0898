import type { ReactElement } from 'react';
import { selectVisibleAlerts } from '../../store/alerts/alertSelectors';
import { summarizeTrackedAlert } from '../../store/alerts/AlertSummary';
import { isAlertOpen } from '../../store/alerts/TrackedAlert';
import { useStoreSelector } from '../../store/hooks';
import { Footnote, ListGroup, SectionHeader } from '../common';
import { AlertRow } from '../history/AlertRow';

/** Lists the alerts that overlap in time with the one on screen. */
export function OtherAlerts({ currentAlertId }: { currentAlertId: string }): ReactElement | null {
  const alerts = useStoreSelector(selectVisibleAlerts).filter(({ id }) => id !== currentAlertId);
  if (alerts.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={alerts.length === 1 ? 'Your other alert' : 'Your other alerts'} />
      <ListGroup>
        {alerts.map(alert => (
          <AlertRow key={alert.id} alert={summarizeTrackedAlert(alert)} />
        ))}
      </ListGroup>
      {alerts.some(isAlertOpen) && (
        <Footnote icon="info-outline" text="The buttons below end all of them" />
      )}
    </>
  );
}
