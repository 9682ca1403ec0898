import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Where Debian and Ubuntu install baresip's modules. */
const MODULE_DIRECTORY = '/usr/lib/baresip/modules';
/** A call takes two of these UDP ports for its audio. */
const RTP_PORT_RANGE = '15000-15199';

export interface SipTrunk {
  /** A host name or IPv4 address, with an optional port. */
  host: string;
  /** The E.164 number that recipients see. */
  from: string;
  /** Undefined if the trunk authenticates by IP address. */
  username?: string;
  password?: string;
  /** The address to call from. Defaults to that of the default route. */
  localAddress?: string;
}

/** Writes the configuration of a baresip that places one call and has no control port. */
export async function writeBaresipConfig(
  directory: string,
  trunk: SipTrunk,
  audioPath: string,
): Promise<void> {
  const configLines = [
    `module_path ${MODULE_DIRECTORY}`,
    'module stdio.so',
    'module g711.so',
    'module aufile.so',
    'module_app account.so',
    'module_app menu.so',
    `audio_source aufile,${audioPath}`,
    'statmode_default off',
    `rtp_ports ${RTP_PORT_RANGE}`,
    // A jitter buffer would hold back a key press from a phone that sends nothing while silent.
    'jitter_buffer_delay 0-0',
    // With the outgoing call in progress, this refuses any incoming one.
    'call_max_calls 1',
    trunk.localAddress && `net_interface ${trunk.localAddress}`,
  ];
  const accountFields = [
    `<sip:${trunk.from}@${trunk.host}>`,
    'regint=0',
    'call_transfer=no',
    trunk.username && `auth_user="${trunk.username}"`,
    trunk.password && `auth_pass="${trunk.password}"`,
  ];
  await writeFile(path.join(directory, 'config'), `${configLines.filter(Boolean).join('\n')}\n`);
  await writeFile(path.join(directory, 'accounts'), `${accountFields.filter(Boolean).join(';')}\n`);
}
