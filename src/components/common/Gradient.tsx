import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradients, type GradientName } from '../../theme';

interface GradientProps extends ViewProps {
  name: GradientName;
  direction?: 'vertical' | 'diagonal';
}

/** A view with a gradient background, clipped to its border radius. */
export function Gradient({
  name,
  direction = 'vertical',
  style,
  children,
  ...viewProps
}: GradientProps): ReactElement {
  const gradientId = useId();
  const [startColor, endColor] = gradients[name];

  return (
    <View style={[styles.container, { backgroundColor: startColor }, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient
              id={gradientId}
              x1="0"
              y1="0"
              x2={direction === 'diagonal' ? '1' : '0'}
              y2="1"
            >
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
