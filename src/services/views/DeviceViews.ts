import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraFacing = 'front' | 'back';

export interface CameraHandle {
  /** Resolves with the URI of the uncompressed photo. */
  capturePhoto: () => Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  facing: CameraFacing;
  /** False releases the camera, for a screen that is hidden. */
  isActive: boolean;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface MapViewProps {
  lat: number;
  lng: number;
  accuracyM: number | null;
  isDark: boolean;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'time' | 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DeviceViews {
  /** A live preview. Mount it only while the `camera` permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
  /** A fixed map with a marker and an accuracy circle. Null on Android without a Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** A modal picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
