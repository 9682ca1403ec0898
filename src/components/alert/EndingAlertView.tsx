import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsPast } from '../../hooks/useIsPast';
import type { TrackedAlert } from '../../store/alerts/TrackedAlert';
import { selectIsConnected } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import { describeUnconfirmedEnding } from '../../utils/alerts/alertClosing';
import { AppText, Button, Screen, useAnnouncement } from '../common';
import { AllClearTextButton } from './AllClearTextButton';
import { ClosingNotice } from './ClosingNotice';
import { RefusalBanner } from './RefusalBanner';

/** Covers two requests, because an ending after the duress PIN first waits for the duress alert. */
const CONFIRMATION_TIMEOUT_MS = 4_000;

function EndingProgress({ label }: { label: string }): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(label);

  return (
    <Screen contentStyle={styles.progress}>
      <ActivityIndicator aria-hidden size="large" color={colors.textSecondary} />
      <AppText color="textSecondary" align="center">
        {label}
      </AppText>
    </Screen>
  );
}

export function EndingAlertView({ alert }: { alert: TrackedAlert }): ReactElement {
  const navigation = useNavigation();
  const isConnected = useStoreSelector(selectIsConnected);
  const isOverdue = useIsPast((alert.resolutionRequestedAtMs ?? 0) + CONFIRMATION_TIMEOUT_MS);

  if (isConnected && !isOverdue && alert.refusal === null) {
    return (
      <EndingProgress
        label={alert.requestedResolution === 'cancelled' ? 'Cancelling…' : 'Ending…'}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          {alert.reason !== 'test' && (alert.confirmed !== null || alert.hasOpenedComposer) && (
            <AllClearTextButton variant="primary" />
          )}
          <Button
            label="Close and keep trying"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ClosingNotice {...describeUnconfirmedEnding(alert)} />
      <RefusalBanner refusal={alert.refusal} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center' },
});
