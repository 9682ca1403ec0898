import { expect, it, onTestFinished } from 'vitest';
import { startHttpServer } from '../../src/http-server.js';
import { createKannelAdapter } from '../../src/messaging/kannel/kannel-adapter.js';
import { POLL_OPTIONS } from '../operations/support/programs.js';
import { decodeUcs2, startFakeSmsc } from './support/fakesmsc.js';
import {
  KANNEL_CALLBACK_SECRET,
  KANNEL_FROM,
  KANNEL_PASSWORD,
  startKannel,
} from './support/kannel.js';

const MESSAGE = {
  messageId: '0b0e7c52-6d0a-4c1b-9a53-0d6f4b1f7a10',
  to: '+447700900123',
  text: 'Maya needs help. At Fox & Hound #2, 100% + £5\nhttps://maps.google.com/?q=51.5007%2C-0.1246',
};

/** Starts Kannel, and a server that records its callbacks. */
async function startGateway(password = KANNEL_PASSWORD) {
  const callbacks: Record<string, string>[] = [];
  const callbackServer = await startHttpServer(
    (request, response) => {
      const url = new URL(request.url ?? '', 'http://127.0.0.1');
      callbacks.push({ path: url.pathname, ...Object.fromEntries(url.searchParams) });
      response.setHeader('Content-Type', 'text/plain').end();
    },
    '127.0.0.1',
    0,
  );
  onTestFinished(callbackServer.stop);
  const callbackUrl = `http://127.0.0.1:${callbackServer.port}`;
  const { sendUrl, carrierPort } = await startKannel(callbackUrl);
  const sendText = createKannelAdapter({
    sendUrl,
    username: 'holdfast',
    password,
    from: KANNEL_FROM,
    callbackUrl,
    callbackSecret: KANNEL_CALLBACK_SECRET,
  });
  return { sendText, carrierPort, callbacks };
}

it('sends a text in the GSM alphabet unchanged, as one part', async () => {
  const { sendText, carrierPort } = await startGateway();
  const carrier = await startFakeSmsc(carrierPort);

  await sendText(MESSAGE);

  await expect
    .poll(carrier.listParts, POLL_OPTIONS)
    .toEqual([
      { from: '+447700900000', to: '+447700900123', header: [], body: Buffer.from(MESSAGE.text) },
    ]);
});

it('sends a long text with every GSM character whole', async () => {
  const { sendText, carrierPort } = await startGateway();
  const carrier = await startFakeSmsc(carrierPort);
  const text = '@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./:;<=>?¡ÄÖÑÜ§¿äöñüà^{}\\[~]|€'.repeat(
    5,
  );

  await sendText({ ...MESSAGE, text });

  await expect.poll(carrier.listParts, POLL_OPTIONS).toHaveLength(3);
  expect(Buffer.concat(carrier.listParts().map(part => part.body)).toString()).toBe(text);
});

it('sends a long Unicode text whole, with no emoji cut in two', async () => {
  const { sendText, carrierPort } = await startGateway();
  const carrier = await startFakeSmsc(carrierPort);
  const text = '😨'.repeat(400);

  await sendText({ ...MESSAGE, text });

  await expect.poll(carrier.listParts, POLL_OPTIONS).toHaveLength(13);
  expect(
    carrier
      .listParts()
      .map(part => decodeUcs2(part.body))
      .join(''),
  ).toBe(text);
});

it('numbers the parts of a text under one reference', async () => {
  const { sendText, carrierPort } = await startGateway();
  const carrier = await startFakeSmsc(carrierPort);

  await sendText({ ...MESSAGE, text: 'a'.repeat(161) });

  await expect.poll(carrier.listParts, POLL_OPTIONS).toHaveLength(2);
  const headers = carrier.listParts().map(part => part.header);
  const reference = headers[0]?.[3];
  expect(headers).toEqual([
    [5, 0, 3, reference, 2, 1],
    [5, 0, 3, reference, 2, 2],
  ]);
});

it('sends a text of 12 parts as one message of 10 and one of 2', async () => {
  const { sendText, carrierPort } = await startGateway();
  const carrier = await startFakeSmsc(carrierPort);

  await sendText({ ...MESSAGE, text: 'Ж'.repeat(12 * 67) });

  await expect.poll(carrier.listParts, POLL_OPTIONS).toHaveLength(12);
  const headers = carrier.listParts().map(part => part.header);
  const reference = headers[0]?.[3] ?? 0;
  const nextReference = (reference + 1) % 256;
  expect(headers.slice(-3)).toEqual([
    [5, 0, 3, reference, 10, 10],
    [5, 0, 3, nextReference, 2, 1],
    [5, 0, 3, nextReference, 2, 2],
  ]);
});

it('gets a delivery report with the message id and the secret', async () => {
  const { sendText, carrierPort, callbacks } = await startGateway();
  await startFakeSmsc(carrierPort);

  await sendText(MESSAGE);

  await expect
    .poll(() => callbacks, POLL_OPTIONS)
    .toEqual([
      {
        path: '/kannel/delivery-reports',
        secret: KANNEL_CALLBACK_SECRET,
        messageId: MESSAGE.messageId,
        type: '1',
      },
    ]);
});

it('reports a text as sent while the carrier is down, and delivers it on reconnection', async () => {
  const { sendText, carrierPort } = await startGateway();

  const result = await sendText(MESSAGE);
  const carrier = await startFakeSmsc(carrierPort);

  expect(result.state).toBe('sent');
  await expect.poll(carrier.listParts, POLL_OPTIONS).toHaveLength(1);
});

it('fails temporarily with a wrong password', async () => {
  const { sendText } = await startGateway('wrong');

  await expect(sendText(MESSAGE)).rejects.toMatchObject({
    code: 'provider_unavailable',
    message: 'Kannel sendsms failed: status=403',
  });
});

it.each([
  ['text Stop & wait', 'Stop & wait'],
  ['ucs2 %00%31%00%20%D8%3D%DC%4D', '1 👍'],
  ['ucs2 %06%61', '١'],
])('passes on the reply `%s` as %s', async (body, text) => {
  const { carrierPort, callbacks } = await startGateway();

  await startFakeSmsc(carrierPort, { from: '+447700900123', body });

  await expect
    .poll(() => callbacks, POLL_OPTIONS)
    .toEqual([
      { path: '/kannel/replies', secret: KANNEL_CALLBACK_SECRET, from: '+447700900123', text },
    ]);
});
