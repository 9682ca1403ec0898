import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SystemMap, { Circle, Marker } from 'react-native-maps';
import type { MapViewProps } from './DeviceViews';

const METRES_PER_LATITUDE_DEGREE = 111_320;
const MIN_SPAN_M = 500;
const SPAN_PER_ACCURACY_RADIUS = 3;
const ACCURACY_FILL_COLOR = 'rgba(220, 38, 38, 0.14)';
const ACCURACY_STROKE_COLOR = 'rgba(220, 38, 38, 0.4)';

export function MapView(props: MapViewProps): ReactElement {
  const { lat, lng, accuracyM, isDark, accessibilityLabel, style } = props;
  const center = { latitude: lat, longitude: lng };
  const spanM = Math.max(MIN_SPAN_M, (accuracyM ?? 0) * SPAN_PER_ACCURACY_RADIUS);
  const spanDegrees = spanM / METRES_PER_LATITUDE_DEGREE;

  return (
    <View accessible role="img" aria-label={accessibilityLabel} pointerEvents="none" style={style}>
      <SystemMap
        region={{ ...center, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {accuracyM !== null && (
          <Circle
            center={center}
            radius={accuracyM}
            fillColor={ACCURACY_FILL_COLOR}
            strokeColor={ACCURACY_STROKE_COLOR}
          />
        )}
        <Marker coordinate={center} />
      </SystemMap>
    </View>
  );
}
