import type { Unsubscribe } from '../Unsubscribe';

export const EXTENSION_REASONS = ['voice', 'widget', 'message_ext'] as const;

export type ExtensionReason = (typeof EXTENSION_REASONS)[number];

export interface SharedFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Milliseconds since the epoch. */
  capturedAt: number;
}

/** What the iOS intents and extensions need, besides the token, to send an alert by themselves. */
export interface ExtensionContext {
  apiUrl: string;
  lastFix: SharedFix | null;
  isDiscreet: boolean;
}

/** An alert that an iOS intent or extension raised. Times are milliseconds since the epoch. */
export interface SavedAlert {
  id: string;
  reason: ExtensionReason;
  triggeredAt: number;
  /** The last known fix at the trigger. */
  location: SharedFix | null;
  /** What the user dictated to Siri. */
  message: string | null;
  /** The server's id, once it has confirmed the alert. It differs from `id` for a duplicate. */
  confirmedId: string | null;
  /** Set if the user pressed Cancel within the cancel window, whether or not the server knows. */
  cancelledAt: number | null;
}

/** A request that any app or web page can make, so the user must confirm it. */
export interface SosRequest {
  reason: ExtensionReason;
  text: string | null;
}

/** Triggers outside the app's screens. */
export interface ExtensionService {
  /** Until this is called, the iOS intents and extensions treat the user as signed out. */
  shareContext(context: ExtensionContext): Promise<void>;
  /** Removes the context and every saved alert. */
  clearContext(): Promise<void>;
  /** Lists the latest state of each saved alert, oldest trigger first. */
  listSavedAlerts(): Promise<SavedAlert[]>;
  /** If the alert is confirmed or cancelled after it was listed, it is listed again. */
  removeSavedAlert(alert: SavedAlert): Promise<void>;
  /** The iMessage extension has its own process, so its alerts raise no event. */
  onSavedAlertsChange(listener: () => void): Unsubscribe;
  /**
   * Receives Android's widget, tile and launcher shortcut. Call it once, while the bundle loads.
   * The app and its timers keep running until the handler settles, for 60 s at most.
   */
  registerTriggerHandler(handler: (reason: ExtensionReason) => Promise<void>): void;
  /** A request that arrived before the subscription is delivered too. Supports one listener. */
  onSosRequest(listener: (request: SosRequest) => void): Unsubscribe;
}
