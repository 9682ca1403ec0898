import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../services/ServicesContext';
import type { CameraFacing, CameraHandle } from '../../services/views/DeviceViews';
import { selectIsForeground, selectPermissions } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';
import { darkColors } from '../../theme';
import { AppText, LoadErrorView } from '../common';
import { CameraControls } from './CameraControls';
import { CameraPermissionRequest } from './CameraPermissionRequest';
import { photoFrameStyle } from './photoFrameStyle';

export function PhotoCamera({ onCapture }: { onCapture: (uri: string) => void }): ReactElement {
  const { CameraView } = useServices().views;
  const isPermitted = useStoreSelector(selectPermissions).camera === 'granted';
  const isForeground = useStoreSelector(selectIsForeground);
  const isFocused = useIsFocused();
  // With large text, the suggestion would leave the viewfinder no room.
  const hasLargeText = useHasLargeText();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>('ready');

  function capturePhoto(): void {
    setStatus('capturing');
    cameraRef.current?.capturePhoto().then(onCapture, () => setStatus('failed'));
  }

  if (!isPermitted) {
    return <CameraPermissionRequest />;
  }
  if (status === 'failed') {
    return (
      <LoadErrorView
        icon="no-photography"
        title="The camera isn’t working"
        body="Another app may be using it. Your SOS works without a photo."
        onRetry={() => setStatus('ready')}
      />
    );
  }
  return (
    <>
      <View style={[photoFrameStyle, styles.viewfinder]}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          isActive={isFocused && isForeground}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {!hasLargeText && 'Show a number plate, a door or what you’re wearing. '}
        Nobody sees it until your next SOS.
      </AppText>
      <CameraControls
        isCapturing={status === 'capturing'}
        onCapture={capturePhoto}
        onSwitchCamera={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: darkColors.background },
});
