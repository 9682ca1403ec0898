import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrackedAlert } from '../../store/alerts/TrackedAlert';
import { selectIsConnected, selectPermissions } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectLastFix } from '../../store/location/locationSlice';
import { overlayColors, radii, spacing } from '../../theme';
import { describePendingLocation } from '../../utils/alerts/alertLocation';
import type { IconLabel } from '../../utils/labels';
import { StatusLine } from './StatusLine';

const NOBODY_REACHABLE_STATUS: IconLabel = {
  icon: 'sms',
  label: 'Holdfast can’t reach your contacts. You can text them next.',
};

function describeServerStatus(
  { confirmed, refusal }: TrackedAlert,
  isConnected: boolean,
): IconLabel {
  if (confirmed) {
    return { icon: 'cloud-done', label: 'Will send even if your phone turns off' };
  }
  if (refusal) {
    return { icon: 'sms', label: 'Holdfast can’t send it. We’ll open a text.' };
  }
  return isConnected
    ? { icon: 'cloud-queue', label: 'Connecting to Holdfast…' }
    : { icon: 'cloud-off', label: 'No connection. We’ll open a text.' };
}

interface CountdownStatusProps {
  alert: TrackedAlert;
  isNobodyReachable: boolean;
}

export function CountdownStatus({ alert, isNobodyReachable }: CountdownStatusProps): ReactElement {
  const isConnected = useAppSelector(selectIsConnected);
  const fix = useAppSelector(selectLastFix);
  const canLocate = useAppSelector(state => selectPermissions(state).location === 'granted');
  const serverStatus = isNobodyReachable
    ? NOBODY_REACHABLE_STATUS
    : describeServerStatus(alert, isConnected);

  return (
    <View accessible style={styles.panel}>
      <StatusLine variant="body" color="onSolid" {...serverStatus} />
      <StatusLine
        variant="body"
        color="onSolid"
        {...describePendingLocation(fix, alert.triggeredAtMs, canLocate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: overlayColors.dark,
  },
});
