import type { Selectable } from 'kysely';
import type { Database } from '../db/database.js';
import type { TriggerDevices } from '../db/schema.generated.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import { runWithUserLock } from '../users/lock-user.js';
import type { TriggerDevice, TriggerDeviceInput, TriggerDeviceUpdate } from './schemas.js';

const MAX_DEVICE_COUNT = 10;

function serializeDevice(device: Selectable<TriggerDevices>): TriggerDevice {
  const { id, name, bleId, batteryPercent, lastSeen } = device;
  return { id, name, bleId, batteryPercent, lastSeen: lastSeen.toISOString() };
}

export async function listDevices(db: Database, userId: string): Promise<TriggerDevice[]> {
  const devices = await db
    .selectFrom('triggerDevices')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return devices.map(serializeDevice);
}

export function pairDevice(
  db: Database,
  userId: string,
  input: TriggerDeviceInput,
): Promise<TriggerDevice> {
  return runWithUserLock(db, userId, async transaction => {
    const devices = await listDevices(transaction, userId);
    if (devices.filter(({ bleId }) => bleId !== input.bleId).length >= MAX_DEVICE_COUNT) {
      throw new ApiError(
        409,
        'device_limit',
        `You can pair up to ${MAX_DEVICE_COUNT} buttons. Remove one to pair another.`,
      );
    }
    const now = new Date();
    const device = await transaction
      .insertInto('triggerDevices')
      .values({ ...input, userId, lastSeen: now, createdAt: now })
      .onConflict(conflict =>
        conflict.columns(['userId', 'bleId']).doUpdateSet({ ...input, lastSeen: now }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return serializeDevice(device);
  });
}

export async function updateDevice(
  db: Database,
  userId: string,
  deviceId: string,
  { isSeen, ...fields }: TriggerDeviceUpdate,
): Promise<TriggerDevice> {
  const device = await db
    .updateTable('triggerDevices')
    .set(builder => ({ ...fields, lastSeen: isSeen ? new Date() : builder.ref('lastSeen') }))
    .where('id', '=', deviceId)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('button'));
  return serializeDevice(device);
}

export async function removeDevice(db: Database, userId: string, deviceId: string): Promise<void> {
  await db
    .deleteFrom('triggerDevices')
    .where('id', '=', deviceId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('button'));
}
