import type {
  CallResult,
  MessageGateway,
  SendResult,
  TextMessage,
  VoiceCall,
} from '../../src/messaging/message-gateway.js';
import { SendError, type SendErrorCode } from '../../src/messaging/send-error.js';

type TextOutcome = SendResult['state'] | SendErrorCode;
type CallOutcome = 'answered' | 'acknowledged' | SendErrorCode;

/** Records every attempt. Texts are delivered and calls answered, unless a test sets an outcome. */
export class FakeMessageGateway implements MessageGateway {
  private readonly texts: TextMessage[] = [];
  private readonly calls: VoiceCall[] = [];
  private readonly textOutcomeByPhone = new Map<string, TextOutcome>();
  private readonly callOutcomeByPhone = new Map<string, CallOutcome>();

  sendText = (message: TextMessage): Promise<SendResult> => {
    this.texts.push(message);
    const outcome = this.textOutcomeByPhone.get(message.to) ?? 'delivered';
    return outcome === 'sent' || outcome === 'delivered'
      ? Promise.resolve({ state: outcome, providerId: null })
      : Promise.reject(new SendError(outcome, `Text outcome is ${outcome}`));
  };

  placeCall = (call: VoiceCall): Promise<CallResult> => {
    this.calls.push(call);
    const outcome = this.callOutcomeByPhone.get(call.to) ?? 'answered';
    return outcome === 'answered' || outcome === 'acknowledged'
      ? Promise.resolve({
          state: 'delivered',
          providerId: null,
          isAcknowledged: outcome === 'acknowledged',
        })
      : Promise.reject(new SendError(outcome, `Call outcome is ${outcome}`));
  };

  setTextOutcome(phone: string, outcome: TextOutcome) {
    this.textOutcomeByPhone.set(phone, outcome);
  }

  setCallOutcome(phone: string, outcome: CallOutcome) {
    this.callOutcomeByPhone.set(phone, outcome);
  }

  resetOutcomes() {
    this.textOutcomeByPhone.clear();
    this.callOutcomeByPhone.clear();
  }

  /** Returns the texts attempted since the last call. A text left untaken fails the test. */
  takeTexts() {
    return this.texts.splice(0);
  }

  /** Returns the calls attempted since the last call. A call left untaken fails the test. */
  takeCalls() {
    return this.calls.splice(0);
  }
}
