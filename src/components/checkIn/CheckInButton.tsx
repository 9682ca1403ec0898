import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsPast } from '../../hooks/useIsPast';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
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
const ICON_SIZE = 56;
const SENDING_LABEL = { label: 'Sending', icon: 'send', tone: 'info' } as const;

/** Each font scale is the largest at which the label fits inside the circle. */
const CIRCLES = {
  compact: { size: 152, buttonFontScale: 1.2, resultFontScale: 1 },
  regular: { size: 192, buttonFontScale: 1.5, resultFontScale: 1.25 },
  large: { size: 232, buttonFontScale: 2, resultFontScale: 1.6 },
};

function useCircle(): (typeof CIRCLES)['regular'] {
  const hasLargeText = useHasLargeText();
  const isShortWindow = useIsShortWindow();
  if (isShortWindow) {
    return CIRCLES.compact;
  }
  return hasLargeText ? CIRCLES.large : CIRCLES.regular;
}

function CheckInResult(): ReactElement {
  const { colors } = useAppTheme();
  const { size, resultFontScale } = useCircle();
  const lastCheckIn = useStoreSelector(selectLastCheckIn);
  const state = lastCheckIn?.state ?? 'queued';
  const isSending = useStoreSelector(selectIsConnected) && state === 'queued';
  const { label, icon, tone } = isSending ? SENDING_LABEL : CHECK_IN_STATE_LABELS[state];
  useAnnouncement(`Check-in: ${label}`);

  return (
    <View style={[styles.halo, { backgroundColor: colors[tone].border }]}>
      <View
        style={[styles.circle, { width: size, height: size, backgroundColor: colors[tone].fill }]}
      >
        <FadeInView key={label} accessible style={styles.circle}>
          <Icon name={icon} size={ICON_SIZE} color={tone} />
          <AppText variant="title" role="none" color={tone} maxFontSizeMultiplier={resultFontScale}>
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
  const { size, buttonFontScale } = useCircle();
  const [resultEndMs, setResultEndMs] = useState(0);
  const isRefused = useStoreSelector(selectCheckInRefusal)?.isRetryable === false;
  const isResultVisible = !useIsPast(resultEndMs) && !isRefused;
  const action = useAction(async () => {
    await dispatch(checkIn());
    setResultEndMs(Date.now() + RESULT_DURATION_MS);
  });

  if (isResultVisible) {
    return <CheckInResult />;
  }
  return (
    <View style={styles.halo}>
      <View style={[styles.glow, { backgroundColor: colors.success.text }]} />
      <Touchable
        aria-label="I'm OK"
        aria-busy={action.isRunning}
        isDisabled={action.isRunning}
        onPress={action.runAction}
        style={styles.button}
      >
        <Gradient name="success" style={[styles.circle, { width: size, height: size }]}>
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
          <AppText
            variant="title"
            role="none"
            color="onSolid"
            maxFontSizeMultiplier={buttonFontScale}
          >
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
