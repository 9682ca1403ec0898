import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import type { TrackedAlert } from '../../store/alerts/TrackedAlert';
import { selectIsConnected, selectPermissions } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectLastFix } from '../../store/location/locationFixSlice';
import { overlayColors, PINNED_TEXT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { describePendingLocation } from '../../utils/alerts/alertLocation';
import type { IconLabel } from '../../utils/labels';
import { AppText, Icon } from '../common';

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

function StatusLine({ icon, label }: IconLabel): ReactElement {
  const maxFontScale = useMaxFontScale(PINNED_TEXT_MAX_FONT_SCALE);

  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="onSolid" />
      <AppText color="onSolid" maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

interface CountdownStatusProps {
  alert: TrackedAlert;
  isNobodyReachable: boolean;
}

export function CountdownStatus({ alert, isNobodyReachable }: CountdownStatusProps): ReactElement {
  const isConnected = useStoreSelector(selectIsConnected);
  const fix = useStoreSelector(selectLastFix);
  const canLocate = useStoreSelector(state => selectPermissions(state).location === 'granted');
  const serverStatus = isNobodyReachable
    ? NOBODY_REACHABLE_STATUS
    : describeServerStatus(alert, isConnected);

  return (
    <View accessible style={styles.panel}>
      <StatusLine {...serverStatus} />
      <StatusLine {...describePendingLocation(fix, alert.triggeredAtMs, canLocate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: overlayColors.dark,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
