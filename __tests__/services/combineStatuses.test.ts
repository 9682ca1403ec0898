import { combineStatuses } from '../../src/services/permissions/combineStatuses';

it('grants location when only approximate location is allowed', () => {
  expect(combineStatuses('location', ['blocked', 'granted'])).toBe('granted');
});

it('needs both Bluetooth permissions', () => {
  expect(combineStatuses('bluetooth', ['granted', 'denied'])).toBe('requestable');
});

it.each(['blocked', 'unavailable'] as const)('reports a system status of %s as blocked', status => {
  expect(combineStatuses('camera', [status])).toBe('blocked');
});
