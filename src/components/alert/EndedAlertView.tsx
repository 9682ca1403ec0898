import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Alert } from '../../api/types';
import { showError } from '../../hooks/showError';
import { summarizeTrackedAlert } from '../../store/alerts/AlertSummary';
import { confirmSafety } from '../../store/alerts/endAlerts';
import { hasEndedWithoutUser, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import { triggerAlert } from '../../store/alerts/triggerAlert';
import { useStoreDispatch } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import { describeConfirmedEnding } from '../../utils/alerts/alertClosing';
import { AppText, Button, ListGroup, Screen } from '../common';
import { AlertRow } from '../history/AlertRow';
import { AllClearTextButton } from './AllClearTextButton';
import { ClosingNotice } from './ClosingNotice';
import { RecipientList } from './RecipientList';

function FollowUpButtons({ alert }: { alert: TrackedAlert }): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  function resendAlert(): void {
    // The earphone reason is what keeps the new alert discreet.
    const reason = alert.reason === 'earphone' ? 'earphone' : 'button';
    void dispatch(
      triggerAlert(reason, { message: alert.confirmed?.message, note: alert.confirmed?.note }),
    );
  }

  return (
    <>
      <Button
        label="Send again"
        icon="replay"
        variant="danger"
        size="large"
        onPress={resendAlert}
      />
      <Button
        label="I'm safe"
        variant="secondary"
        onPress={() => dispatch(confirmSafety(alert.id)).catch(showError)}
      />
      <Button label="Close" variant="ghost" onPress={() => navigation.goBack()} />
    </>
  );
}

function DoneButtons({ alert }: { alert: TrackedAlert }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      {alert.hasOpenedComposer && <AllClearTextButton variant="secondary" />}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
}

interface EndedAlertViewProps {
  alert: TrackedAlert;
  confirmed: Alert;
}

export function EndedAlertView({ alert, confirmed }: EndedAlertViewProps): ReactElement {
  const { isDiscreet } = useAppTheme();
  const isTest = alert.reason === 'test';
  const needsFollowUp = !isTest && hasEndedWithoutUser(alert);
  const hasSummary = !isTest && !needsFollowUp && !isDiscreet && confirmed.dispatchedAt !== null;

  return (
    <Screen
      footer={needsFollowUp ? <FollowUpButtons alert={alert} /> : <DoneButtons alert={alert} />}
    >
      <ClosingNotice {...describeConfirmedEnding(alert, confirmed)} />
      {isTest && <RecipientList alert={confirmed} clockOffsetMs={alert.clockOffsetMs} />}
      {hasSummary && (
        <ListGroup>
          <AlertRow alert={summarizeTrackedAlert(alert)} />
        </ListGroup>
      )}
      {alert.hasOpenedComposer && !needsFollowUp && (
        <AppText variant="caption" color="textSecondary" align="center">
          If you sent the text yourself, let them know that it’s over.
        </AppText>
      )}
    </Screen>
  );
}
