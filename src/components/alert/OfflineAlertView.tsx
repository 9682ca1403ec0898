import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { selectSosText } from '../../store/alerts/telephonyThunks';
import type { TrackedAlert } from '../../store/alerts/TrackedAlert';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectHasValidSession } from '../../store/session/sessionSlice';
import { spacing, useAppTheme } from '../../theme';
import { formatNames } from '../../utils/text';
import { AppText, Banner, Button, Card, Screen, StatusHeader } from '../common';
import { EmergencyCallButton } from './EmergencyCallButton';
import { HideScreenButton } from './HideScreenButton';
import { OtherAlerts } from './OtherAlerts';
import { RefusalBanner } from './RefusalBanner';
import { useTelephony } from './useTelephony';

function SosTextCard({ alert }: { alert: TrackedAlert }): ReactElement {
  const { isDiscreet } = useAppTheme();
  const text = useStoreSelector(state => selectSosText(state, alert));
  const contacts = useStoreSelector(selectContacts).filter(contact => contact.phone !== null);

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {contacts.length > 0
          ? `Text to ${formatNames(contacts)}`
          : 'No contact has a phone number. Choose who gets this text.'}
      </AppText>
      {!isDiscreet && <AppText selectable>{text}</AppText>}
    </Card>
  );
}

interface OfflineAlertViewProps {
  alert: TrackedAlert;
  footer: ReactNode;
}

export function OfflineAlertView({ alert, footer }: OfflineAlertViewProps): ReactElement {
  const { composeSos } = useTelephony();
  const hasValidSession = useStoreSelector(selectHasValidSession);
  const { refusal } = alert;

  return (
    <Screen
      statusHeader={
        <StatusHeader
          tone="warning"
          overline={refusal ? 'Holdfast can’t send it' : 'No connection'}
          title="Not sent yet"
          subtitle="Press Send in Messages"
          action={<HideScreenButton />}
        />
      }
      footer={footer}
    >
      {/* First, as in the live status, so that a returning signal doesn't put it under a finger. */}
      <EmergencyCallButton />
      <Button
        label={alert.hasOpenedComposer ? 'Open the text again' : 'Open the text'}
        icon="sms"
        onPress={() => composeSos(alert)}
      />
      <RefusalBanner refusal={refusal} />
      <SosTextCard alert={alert} />
      {hasValidSession && refusal?.isRetryable !== false && (
        <Banner
          tone="neutral"
          icon="sync"
          title="Still trying"
          body={`Holdfast sends it too, once ${refusal ? 'it can' : 'you’re online'}.`}
        />
      )}
      <OtherAlerts currentAlertId={alert.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
