import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useMaxFontScale } from '../../src/hooks/useMaxFontScale';

it.each([
  [400, 1.5],
  [568, 1.5],
  [710, 1.875],
  [844, 2],
])('in a window %d pt high, turns a limit of 1.5 into %d', (height, expectedScale) => {
  Dimensions.set({ window: { width: 390, height, scale: 1, fontScale: 1 } });

  const { result } = renderHook(() => useMaxFontScale(1.5));

  expect(result.current).toBe(expectedScale);
});
