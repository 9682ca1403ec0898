import { useImperativeHandle, type ReactElement } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from './DeviceViews';

const CAPTURE_JPEG_QUALITY = 95;

async function capturePhoto(photoOutput: CameraPhotoOutput): Promise<string> {
  // No flash and no shutter sound: the user may not want to be noticed.
  const photo = await photoOutput.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  try {
    // On Android this rotates the pixels, since compression would ignore an EXIF orientation.
    const image = await photo.toImageAsync();
    return `file://${await image.saveToTemporaryFileAsync('jpg', CAPTURE_JPEG_QUALITY)}`;
  } finally {
    photo.dispose();
  }
}

export function CameraView({
  ref,
  facing,
  isActive,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(photoOutput) }), [
    photoOutput,
  ]);

  return (
    <Camera
      device={facing}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      onError={onError}
      style={style}
    />
  );
}
