import { Dimensions } from 'react-native';

/** Call it before rendering. React Native's test window has a `fontScale` of 2. */
export function mockWindow({ width = 390, height = 844, fontScale = 1 }) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, fontScale, scale: 3 });
}

afterEach(() => {
  jest.spyOn(Dimensions, 'get').mockRestore();
});
