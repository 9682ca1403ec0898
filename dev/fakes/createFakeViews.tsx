import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Button, View } from 'react-native';
import { createEmitter } from '../../src/services/createEmitter';
import type {
  CameraViewProps,
  DateTimePickerProps,
  DeviceViews,
  MapViewProps,
} from '../../src/services/views/DeviceViews';

export interface FakeViews extends DeviceViews {
  /** Calls `onError` of each mounted camera. */
  emitCameraError: (error: Error) => void;
  /** Makes `capturePhoto` reject with `error`, until it is set to null. */
  setCaptureError: (error: Error | null) => void;
  /** Sets what the picker's "Confirm" button reports. Initially the picker's own `value`. */
  setPickedDate: (date: Date) => void;
}

function MapView({ accessibilityLabel, style }: MapViewProps): ReactElement {
  return <View accessible role="img" accessibilityLabel={accessibilityLabel} style={style} />;
}

export function createFakeViews(hasMap: boolean): FakeViews {
  const cameraErrors = createEmitter<Error>();
  let captureError: Error | null = null;
  let captureCount = 0;
  let pickedDate: Date | undefined;

  function capturePhoto(): Promise<string> {
    if (captureError) {
      return Promise.reject(captureError);
    }
    captureCount += 1;
    return Promise.resolve(`file:///photo-${captureCount}.jpg`);
  }

  function CameraView({ ref, facing, onError, style }: CameraViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ capturePhoto }), []);
    useEffect(() => cameraErrors.subscribe(onError), [onError]);
    return <View accessibilityLabel={`${facing} camera`} style={style} />;
  }

  function DateTimePicker(props: DateTimePickerProps): ReactElement | null {
    const { isVisible, mode, value, onConfirm, onCancel } = props;
    return isVisible ? (
      <View>
        <Button title={`Confirm ${mode}`} onPress={() => onConfirm(pickedDate ?? value)} />
        <Button title="Close picker" onPress={onCancel} />
      </View>
    ) : null;
  }

  return {
    CameraView,
    MapView: hasMap ? MapView : null,
    DateTimePicker,
    emitCameraError: cameraErrors.emit,
    setCaptureError: error => {
      captureError = error;
    },
    setPickedDate: date => {
      pickedDate = date;
    },
  };
}
