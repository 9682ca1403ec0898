import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../services/ServicesContext';
import { selectIsDiscreet } from '../../store/alerts/alertSelectors';
import { triggerAlert } from '../../store/alerts/triggerAlert';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { locateDevice } from '../../store/location/locationThunks';
import { createDisplaySizeStyle, radii, shadows, spacing } from '../../theme';
import { AppText, Gradient } from '../common';
import { HoldHint, type HoldStatus } from './HoldHint';
import { HoldRing } from './HoldRing';
import { useHoldGesture } from './useHoldGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Send SOS' }];

/** Fractions of the window that the button and its ring may take. */
const MAX_WIDTH_FRACTION = 0.68;
const MAX_HEIGHT_FRACTION = 0.31;

export function SosButton(): ReactElement {
  const dispatch = useStoreDispatch();
  const { haptics } = useServices();
  const { width, height } = useWindowDimensions();
  const isDiscreet = useStoreSelector(state => selectIsDiscreet(state, 'button'));
  const [status, setStatus] = useState<HoldStatus>('idle');
  const size = Math.round(Math.min(width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION));

  function sendSos(): void {
    void dispatch(triggerAlert('button'));
    haptics.playPattern(isDiscreet ? 'impact' : 'alertTriggered');
    setStatus('idle');
  }

  const { gesture, progress } = useHoldGesture({
    onStart: () => {
      void dispatch(locateDevice());
      haptics.playPattern('impact');
      setStatus('holding');
    },
    onComplete: sendSos,
    onAbort: () => {
      haptics.playPattern('warning');
      setStatus('aborted');
    },
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label="SOS"
          accessibilityHint="Alerts your contacts. You have 5 seconds to cancel."
          // A double tap arrives as the action from TalkBack and as the tap from VoiceOver.
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={sendSos}
          onAccessibilityTap={sendSos}
          style={[styles.target, { width: size, height: size }]}
        >
          <HoldRing progress={progress} />
          <View style={[styles.disc, status === 'holding' && styles.pressedDisc]}>
            <Gradient name="sos" style={styles.face}>
              <AppText variant="display" color="onSolid" style={createDisplaySizeStyle(size / 5)}>
                SOS
              </AppText>
            </Gradient>
          </View>
        </View>
      </GestureDetector>
      <HoldHint status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disc: { width: '75%', height: '75%', borderRadius: radii.pill, ...shadows.sos },
  pressedDisc: { transform: [{ scale: 0.97 }] },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
