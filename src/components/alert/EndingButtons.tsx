import type { ReactElement } from 'react';
import { showError } from '../../hooks/showError';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { selectOpenAlerts } from '../../store/alerts/alertSelectors';
import { endAlerts } from '../../store/alerts/endAlerts';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import { Button } from '../common';

const STOP_LABEL = 'Stop, it was a false alarm';

export function EndingButtons({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const dispatch = useStoreDispatch();
  const { isDiscreet } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const openAlerts = useStoreSelector(selectOpenAlerts);
  const isTestOnly = openAlerts.every(alert => alert.reason === 'test');
  const isMissedCheckInOnly = openAlerts.every(alert => alert.reason === 'missed_checkin');

  function requestEnding(resolution: 'safe' | 'stopped'): void {
    dispatch(endAlerts(resolution)).catch(showError);
  }

  if (isTestOnly) {
    return (
      <Button
        label="End test"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => requestEnding('stopped')}
      />
    );
  }
  return (
    <>
      <Button
        label="I'm safe"
        icon={isDiscreet ? undefined : 'check-circle'}
        variant="success"
        size={isDiscreet ? 'medium' : 'large'}
        accessibilityHint="Ends the alert and tells your contacts."
        isDisabled={isDisabled}
        onPress={() => requestEnding('safe')}
      />
      {!isMissedCheckInOnly && (
        <Button
          label={isDiscreet || hasLargeText ? 'Stop' : STOP_LABEL}
          aria-label={STOP_LABEL}
          variant="ghost"
          isDisabled={isDisabled}
          onPress={() => requestEnding('stopped')}
        />
      )}
    </>
  );
}
