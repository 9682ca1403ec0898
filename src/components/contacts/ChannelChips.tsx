import type { ReactElement } from 'react';
import type { Contact, Plan } from '../../api/types';
import type { Tone } from '../../theme';
import {
  canReceiveCheckIns,
  getChannelStatus,
  type ChannelStatus,
} from '../../utils/contacts/contactChannels';
import { CHANNEL_LABELS, CHANNELS } from '../../utils/labels';
import { Chip, ChipRow, type IconName } from '../common';

const CHIP_PROPS_BY_STATUS: Record<
  Exclude<ChannelStatus, 'off'>,
  { tone: Tone; icon?: IconName }
> = {
  ready: { tone: 'info' },
  planRestricted: { tone: 'neutral', icon: 'lock' },
  optedOut: { tone: 'warning', icon: 'block' },
  failed: { tone: 'danger', icon: 'error' },
};

interface ChannelChipsProps {
  contact: Contact;
  plan: Plan;
}

export function ChannelChips({ contact, plan }: ChannelChipsProps): ReactElement {
  return (
    <ChipRow>
      {CHANNELS.map(channel => {
        const status = getChannelStatus(contact, channel, plan);
        return (
          status !== 'off' && (
            <Chip key={channel} {...CHANNEL_LABELS[channel]} {...CHIP_PROPS_BY_STATUS[status]} />
          )
        );
      })}
      {canReceiveCheckIns(contact) && <Chip label="Check-ins" tone="success" icon="check-circle" />}
    </ChipRow>
  );
}
