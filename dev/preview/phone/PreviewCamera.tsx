import { useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CameraFacing, CameraViewProps } from '../../../src/services/views/DeviceViews';
import portraitUrl from './scenes/portrait.svg?no-inline';
import streetUrl from './scenes/street.svg?no-inline';

const SCENE_URLS: Record<CameraFacing, string> = { back: streetUrl, front: portraitUrl };

export function PreviewCamera({ ref, facing, style }: CameraViewProps): ReactElement {
  const uri = SCENE_URLS[facing];
  useImperativeHandle(ref, () => ({ capturePhoto: () => Promise.resolve(uri) }), [uri]);

  return (
    <View style={style}>
      <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}
