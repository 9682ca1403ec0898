import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, HaloIcon, ListGroup, Screen, SwitchRow } from '../../components/common';
import { SendBlockerBanner } from '../../components/triggers/SendBlockerBanner';
import { StatusMessage } from '../../components/triggers/StatusMessage';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsJustMounted } from '../../hooks/useIsJustMounted';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import type { ScreenProps } from '../../navigation/types';
import type { SosRequest } from '../../services/extensions/ExtensionService';
import { triggerAlert } from '../../store/alerts/triggerAlert';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { playTriggerHaptic } from '../../store/triggers/playTriggerHaptic';
import { spacing } from '../../theme';
import { isContactReachable } from '../../utils/contacts/contactChannels';
import { formatNames } from '../../utils/text';

/** A double tap in the app that opened this screen must not land on Send SOS. */
const SEND_GUARD_MS = 700;

const CANCEL_HINT = 'You’ll have 5 seconds to cancel.';

function SosConfirmation({ reason, text }: SosRequest): ReactElement {
  const dispatch = useStoreDispatch();
  const closeScreen = useCloseScreen();
  const plan = useStoreSelector(selectPlan);
  const recipients = useStoreSelector(selectContacts).filter(contact =>
    isContactReachable(contact, plan),
  );
  const isGuarded = useIsJustMounted(SEND_GUARD_MS);
  const isTallWindow = useIsTallWindow();
  const hasLargeText = useHasLargeText();
  const hasRoomForIcon = isTallWindow || (text === null && !hasLargeText);
  const [isTextIncluded, setIsTextIncluded] = useState(true);

  function sendSos(): void {
    closeScreen();
    void dispatch(triggerAlert(reason, text !== null && isTextIncluded ? { message: text } : {}));
    dispatch(playTriggerHaptic(reason));
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label="Send SOS"
            variant="danger"
            size="large"
            isDisabled={isGuarded}
            onPress={sendSos}
          />
          <Button label="Don’t send" variant="secondary" onPress={closeScreen} />
        </>
      }
    >
      <SendBlockerBanner />
      <StatusMessage
        illustration={hasRoomForIcon && <HaloIcon icon="sos" tone="danger" variant="tinted" />}
        title="Send an SOS?"
        body={
          recipients.length > 0
            ? `This alerts ${formatNames(recipients)}. ${CANCEL_HINT}`
            : CANCEL_HINT
        }
      />
      {text !== null && (
        <ListGroup>
          <AppText color={isTextIncluded ? 'text' : 'textSecondary'} style={styles.sharedText}>
            {text}
          </AppText>
          <SwitchRow
            title="Send this text"
            subtitle="In place of your usual message"
            value={isTextIncluded}
            onValueChange={setIsTextIncluded}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

/** The key restarts the guard when a later request replaces the text. */
export function ConfirmSosScreen({ route }: ScreenProps<'ConfirmSos'>): ReactElement {
  return <SosConfirmation key={route.params.text} {...route.params} />;
}

const styles = StyleSheet.create({
  sharedText: { padding: spacing.lg },
});
