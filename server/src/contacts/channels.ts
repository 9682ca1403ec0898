import type { Channel } from '../db/schema.generated.js';
import { channelSchema } from '../http/field-schemas.js';

export function selectChannels(isSelected: Record<Channel, boolean | null>): Channel[] {
  return channelSchema.options.filter(channel => isSelected[channel]);
}
