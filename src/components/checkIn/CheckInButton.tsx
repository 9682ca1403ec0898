import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useIsPast } from '../../hooks/useIsPast';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { selectLastCheckIn } from '../../store/checkIns/checkInSelectors';
import { selectCheckInRefusal } from '../../store/checkIns/checkInsSlice';
import { checkIn } from '../../store/checkIns/checkInsThunks';
import { selectIsConnected } from '../../store/device/deviceSlice';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { AppText, FadeInView, Gradient, Icon, Touchable, useAnnouncement } from '../common';
import { CHECK_IN_STATE_LABELS } from './checkInStateLabels';

/** The result replaces the button for this long, so that a repeated tap sends no second email. */
const RESULT_DURATION_MS = 8_000;
const BUTTON_SIZE = 192;
const COMPACT_BUTTON_SIZE = 152;
const ICON_SIZE = 56;
const SENDING_LABEL = { label: 'Sending', icon: 'send', tone: 'info' } as const;

function CheckInResult({ sizeStyle }: { sizeStyle: ViewStyle }): ReactElement {
  const { colors } = useAppTheme();
  const lastCheckIn = useStoreSelector(selectLastCheckIn);
  const state = lastCheckIn?.state ?? 'queued';
  const isSending = useStoreSelector(selectIsConnected) && state === 'queued';
  const { label, icon, tone } = isSending ? SENDING_LABEL : CHECK_IN_STATE_LABELS[state];
  useAnnouncement(`Check-in: ${label}`);

  return (
    <View style={[styles.halo, { backgroundColor: colors[tone].border }]}>
      <View style={[styles.circle, sizeStyle, { backgroundColor: colors[tone].fill }]}>
        <FadeInView key={label} accessible style={styles.circle}>
          <Icon name={icon} size={ICON_SIZE} color={tone} />
          <AppText variant="title" color={tone} maxFontSizeMultiplier={1}>
            {label}
          </AppText>
        </FadeInView>
      </View>
    </View>
  );
}

export function CheckInButton(): ReactElement {
  const dispatch = useStoreDispatch();
  const { colors } = useAppTheme();
  const size = useIsTallWindow() ? BUTTON_SIZE : COMPACT_BUTTON_SIZE;
  const sizeStyle = { width: size, height: size };
  const [resultEndMs, setResultEndMs] = useState(0);
  const isRefused = useStoreSelector(selectCheckInRefusal)?.isRetryable === false;
  const isResultVisible = !useIsPast(resultEndMs) && !isRefused;
  const action = useAction(async () => {
    await dispatch(checkIn());
    setResultEndMs(Date.now() + RESULT_DURATION_MS);
  });

  if (isResultVisible) {
    return <CheckInResult sizeStyle={sizeStyle} />;
  }
  return (
    <View style={styles.halo}>
      <View style={[styles.glow, { backgroundColor: colors.success.text }]} />
      <Touchable
        aria-label="I'm OK"
        aria-busy={action.isRunning}
        isDisabled={action.isRunning}
        onPress={action.run}
        style={styles.button}
      >
        <Gradient name="success" style={[styles.circle, sizeStyle]}>
          {action.isRunning ? (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.onSolid}
              style={styles.spinner}
            />
          ) : (
            <Icon name="check" size={ICON_SIZE} color="onSolid" />
          )}
          <AppText variant="title" role="none" color="onSolid" maxFontSizeMultiplier={1.2}>
            I'm OK
          </AppText>
        </Gradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.lg, borderRadius: radii.pill },
  glow: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.12 },
  button: { borderRadius: radii.pill, ...shadows.success },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  spinner: { height: ICON_SIZE },
});
