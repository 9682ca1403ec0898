import type { ReactElement } from 'react';
import { RecipientList } from '../../components/alert/RecipientList';
import { EmptyView, Screen, SectionHeader } from '../../components/common';
import { AlertContent } from '../../components/history/AlertContent';
import { AlertOverview } from '../../components/history/AlertOverview';
import { DeleteAlertButton } from '../../components/history/DeleteAlertButton';
import { LocationCard } from '../../components/history/LocationCard';
import { Timeline } from '../../components/history/Timeline';
import type { ScreenProps } from '../../navigation/types';
import { selectAlertSummary } from '../../store/history/historySelectors';
import { useStoreSelector } from '../../store/hooks';

export function AlertDetailScreen({ navigation, route }: ScreenProps<'AlertDetail'>): ReactElement {
  const alert = useStoreSelector(state => selectAlertSummary(state, route.params.alertId));

  if (alert === null) {
    return (
      <Screen title="Alert">
        <EmptyView
          icon="history"
          tone="neutral"
          title="Alert not found"
          body="It may have been deleted."
          action={{
            label: 'Open History',
            onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
          }}
        />
      </Screen>
    );
  }
  const { confirmed } = alert;

  return (
    <Screen
      title="Alert"
      headerAction={alert.phase === 'ended' && <DeleteAlertButton alertId={alert.id} />}
    >
      <AlertOverview alert={alert} />
      {confirmed && (
        <>
          <LocationCard location={confirmed.location} />
          <AlertContent alert={confirmed} />
          <SectionHeader title="Timeline" />
          <Timeline alert={confirmed} />
          {confirmed.recipients.length > 0 && <SectionHeader title="Results" />}
          <RecipientList alert={confirmed} clockOffsetMs={alert.clockOffsetMs} />
        </>
      )}
    </Screen>
  );
}
