import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

const RTP_HEADER_BYTE_COUNT = 12;
const PACKET_DURATION_MS = 20;
/** Longer than a pause within the speech, and shorter than the pause between its repeats. */
const MIN_PAUSE_MS = 800;

/** An RTP header with payload type 101, then the RFC 4733 event for key 1. */
const KEY_1_PACKET = Buffer.from('80e5000100000000000000ff' + '010a00a0', 'hex');

/** The low seven bits of a G.711 μ-law sample fall from 127 as its amplitude rises. */
function isAudible(packet: Buffer) {
  return packet.subarray(RTP_HEADER_BYTE_COUNT).some(sample => (sample & 0x7f) < 80);
}

/** Receives the call's audio, as the contact's phone would. */
export async function startAudioEndpoint() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => void socket.close());

  let utteranceCount = 0;
  let silenceMs = Infinity;
  let callerPort = 0;
  socket.on('message', (packet, sender) => {
    callerPort = sender.port;
    if (isAudible(packet)) {
      utteranceCount += silenceMs >= MIN_PAUSE_MS ? 1 : 0;
      silenceMs = 0;
    } else {
      silenceMs += PACKET_DURATION_MS;
    }
  });
  return {
    port: socket.address().port,
    /** Returns how many stretches of speech have started so far. */
    getUtteranceCount: () => utteranceCount,
    sendKey1: () => socket.send(KEY_1_PACKET, callerPort, '127.0.0.1'),
  };
}
