import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { Channel } from '../../db/schema.generated.js';
import type { Email, Mailer } from '../../messaging/mailer.js';
import type { MessageGateway } from '../../messaging/message-gateway.js';
import { recordResponse } from '../contact-responses.js';
import { composeAlertEmail } from '../messages/compose-email.js';
import { composeAlertSpeech } from '../messages/compose-speech.js';
import { composeAlertText } from '../messages/compose-text.js';
import type { AlertMessageInput } from '../messages/message-input.js';
import type { LoadedDelivery } from './load-delivery.js';
import type { Sender } from './send-delivery.js';

function createMessageInput(
  { publicUrl }: Context,
  delivery: LoadedDelivery,
  channels = [delivery.channel],
): AlertMessageInput {
  return { ...delivery, channels, publicUrl, now: new Date() };
}

/** Returns the channels on which the SOS has gone or is going to the recipient without an error. */
async function listSosChannels(db: Database, recipientId: string): Promise<Channel[]> {
  const deliveries = await db
    .selectFrom('deliveries')
    .select('channel')
    .distinct()
    .where('recipientId', '=', recipientId)
    .where('kind', '=', 'sos')
    .where('error', 'is', null)
    .execute();
  return deliveries.map(delivery => delivery.channel);
}

export function composeDeliveryEmail(context: Context, delivery: LoadedDelivery): Email {
  return { ...composeAlertEmail(createMessageInput(context, delivery)), to: delivery.address };
}

export function createEmailSender(context: Context, mailer: Mailer): Sender {
  return async delivery => ({
    state: 'sent',
    providerId: await mailer.sendEmail(composeDeliveryEmail(context, delivery)),
  });
}

export function createTextSender(context: Context, gateway: MessageGateway): Sender {
  return delivery => {
    const text = composeAlertText(createMessageInput(context, delivery));
    return gateway.sendText({ messageId: delivery.id, to: delivery.address, text });
  };
}

export function createCallSender(context: Context, gateway: MessageGateway): Sender {
  const { db, logger } = context;
  return async delivery => {
    const { id: deliveryId, recipientId, address } = delivery;
    const channels = await listSosChannels(db, recipientId);
    const speech = composeAlertSpeech(createMessageInput(context, delivery, channels));
    // A call goes on after the key press, and the user should not wait for it to end.
    const result = await gateway.placeCall({ to: address, speech }, () => {
      recordResponse(db, recipientId).catch((error: unknown) => {
        logger.error({ deliveryId, err: error }, 'Recording a response during a call failed');
      });
    });
    if (result.isAcknowledged) {
      await recordResponse(db, recipientId);
    }
    return result;
  };
}
