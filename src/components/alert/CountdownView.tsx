import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPast } from '../../hooks/useIsPast';
import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { cancelCountdown } from '../../store/alerts/endAlerts';
import { getCancelDeadlineMs, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import { selectAreContactsLoaded, selectContacts } from '../../store/contacts/contactsSlice';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { PINNED_TEXT_MAX_FONT_SCALE, spacing, useAppTheme } from '../../theme';
import { isContactReachable } from '../../utils/contacts/contactChannels';
import { formatNames } from '../../utils/text';
import { AppText, Button, Screen, useAnnouncement } from '../common';
import { CountdownDial } from './CountdownDial';
import { CountdownStatus } from './CountdownStatus';

/** Cancel ignores presses for this long after the hold, while that finger is still on the screen. */
const CANCEL_GUARD_MS = 700;

export function CountdownView({ alert }: { alert: TrackedAlert }): ReactElement {
  const dispatch = useStoreDispatch();
  const { isDiscreet } = useAppTheme();
  const maxFontScale = useMaxFontScale(PINNED_TEXT_MAX_FONT_SCALE);
  const plan = useStoreSelector(selectPlan);
  const contacts = useStoreSelector(selectContacts).filter(contact =>
    isContactReachable(contact, plan),
  );
  const areContactsLoaded = useStoreSelector(selectAreContactsLoaded);
  const isGuardOver = useIsPast(alert.triggeredAtMs + CANCEL_GUARD_MS);

  const sosTitle = isDiscreet ? 'Sending' : 'Sending SOS';
  const title = alert.reason === 'test' ? 'Sending a test' : sosTitle;
  const subtitle = contacts.length > 0 ? `to ${formatNames(contacts)}` : 'in a moment';
  const gradient = alert.reason === 'test' ? 'brand' : 'countdown';
  // Speaking the names would use up most of the cancel window.
  useAnnouncement(`${title}. Cancel is at the bottom of the screen.`);

  return (
    <Screen
      gradient={isDiscreet ? undefined : gradient}
      contentStyle={styles.content}
      footer={
        <Button
          label="Cancel"
          icon="close"
          size="large"
          variant={isDiscreet || alert.reason === 'test' ? 'secondary' : 'onSolid'}
          isDisabled={alert.reason === 'button' && !isGuardOver}
          onPress={() => dispatch(cancelCountdown())}
        />
      }
    >
      <View style={styles.main}>
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant={isDiscreet ? 'rowTitle' : 'title'}
            color="onSolid"
            align="center"
          >
            {title}
          </AppText>
          <AppText color="onSolid" align="center" maxFontSizeMultiplier={maxFontScale}>
            {subtitle}
          </AppText>
        </View>
        <CountdownDial deadlineMs={getCancelDeadlineMs(alert)} />
      </View>
      <CountdownStatus
        alert={alert}
        isNobodyReachable={areContactsLoaded && contacts.length === 0}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  main: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  heading: { gap: spacing.xs },
});
