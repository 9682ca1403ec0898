import { addDiscoveredDevice, getDeviceName } from '../../../src/utils/triggers/discoveredDevices';

const TAG = { bleId: 'tag', name: 'iTAG', rssi: -70 };

describe('addDiscoveredDevice', () => {
  it('keeps the list unchanged for a repeated advertisement', () => {
    const devices = [TAG];

    expect(addDiscoveredDevice(devices, { ...TAG, rssi: -50 })).toBe(devices);
  });

  it('omits a distant unnamed device', () => {
    expect(addDiscoveredDevice([], { bleId: 'phone', name: null, rssi: -80 })).toEqual([]);
  });

  it('lists a very close unnamed device', () => {
    expect(addDiscoveredDevice([], { bleId: 'tag', name: null, rssi: -45 })).toHaveLength(1);
  });

  it('adopts a name from a later advertisement', () => {
    expect(addDiscoveredDevice([{ ...TAG, name: null }], TAG)).toEqual([TAG]);
  });
});

describe('getDeviceName', () => {
  it.each([
    ['iTAG   \0\0', 'iTAG'],
    [null, 'Unnamed device'],
  ])('converts %j to %j', (name, expectedName) => {
    expect(getDeviceName({ ...TAG, name })).toBe(expectedName);
  });
});
