import { createMapUrl } from '../../src/utils/location';

it.each([
  [{ lat: 48.1372, lng: 11.5756 }, 'https://maps.google.com/?q=48.1372%2C11.5756'],
  [{ lat: 51.5007, lng: -0.1246 }, 'https://maps.google.com/?q=51.5007%2C-0.1246'],
  [{ lat: 51.47781234, lng: 0.0000001 }, 'https://maps.google.com/?q=51.47781%2C0'],
])('links %j as %s', (coordinates, expectedUrl) => {
  expect(createMapUrl(coordinates)).toBe(expectedUrl);
});
