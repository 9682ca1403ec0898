import type { ButtonReadiness, ReadinessInput, ReadinessItem } from './types';

export const LOW_BATTERY_PERCENT = 20;

function checkButton({ id, name, isDisconnected, batteryPercent }: ButtonReadiness): ReadinessItem {
  const fix = { screen: { name: 'BluetoothButton', params: { deviceId: id } } } as const;
  if (isDisconnected) {
    return {
      id,
      status: 'problem',
      icon: 'bluetooth-disabled',
      title: `${name} is disconnected`,
      body: 'Bring it closer and check that Bluetooth is on.',
      fix,
    };
  }
  if (batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT) {
    return {
      id,
      status: 'problem',
      icon: 'battery-alert',
      title: `${name} has a low battery`,
      body: `${batteryPercent}% is left. Replace it soon.`,
      fix,
    };
  }
  return { id, status: 'ok', icon: 'bluetooth', title: `${name} is paired` };
}

export function checkButtons({ buttons, otherPhoneButtons }: ReadinessInput): ReadinessItem[] {
  if (buttons.length > 0) {
    return buttons.map(checkButton);
  }
  return otherPhoneButtons.map(({ id, name }) => ({
    id,
    status: 'problem',
    icon: 'bluetooth-disabled',
    title: `${name} isn’t paired with this phone`,
    body: 'Pair it again, or remove it.',
    fix: { screen: { name: 'Triggers' } },
  }));
}
