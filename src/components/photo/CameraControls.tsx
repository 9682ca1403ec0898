import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import { Icon, IconButton, Touchable } from '../common';

const SHUTTER_SIZE_PT = 80;

interface CameraControlsProps {
  isCapturing: boolean;
  onCapture: () => void;
  onSwitchCamera: () => void;
}

export function CameraControls({
  isCapturing,
  onCapture,
  onSwitchCamera,
}: CameraControlsProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      <View style={styles.spacer} />
      <Touchable
        aria-label="Take photo"
        isDisabled={isCapturing}
        onPress={onCapture}
        style={[styles.shutter, { borderColor: colors.primary }]}
      >
        <View style={[styles.shutterFill, { backgroundColor: colors.primary }]}>
          <Icon name="photo-camera" size={28} color="onPrimary" />
        </View>
      </Touchable>
      <IconButton
        icon="cameraswitch"
        label="Switch camera"
        variant="tinted"
        isDisabled={isCapturing}
        onPress={onSwitchCamera}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  spacer: { width: sizes.touchTarget },
  shutter: {
    width: SHUTTER_SIZE_PT,
    height: SHUTTER_SIZE_PT,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  shutterFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
