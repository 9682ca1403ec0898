import type { ReactElement } from 'react';
import { showError } from '../../hooks/showError';
import { selectOpenAlerts } from '../../store/alerts/alertSelectors';
import { endAlerts } from '../../store/alerts/endAlerts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme';
import { Button } from '../common';

export function EndingButtons({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { isDiscreet } = useTheme();
  const isTestOnly = useAppSelector(state =>
    selectOpenAlerts(state).every(alert => alert.reason === 'test'),
  );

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
      <Button
        label={isDiscreet ? 'Stop' : 'Stop, it was a false alarm'}
        variant="ghost"
        isDisabled={isDisabled}
        onPress={() => requestEnding('stopped')}
      />
    </>
  );
}
