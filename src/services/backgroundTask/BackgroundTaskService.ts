export interface BackgroundTaskOptions {
  usesLocation: boolean;
  usesBluetooth: boolean;
}

/**
 * Keeps JavaScript and its timers running in the background: a foreground service on Android, and
 * about 30 s on iOS, where location updates and Bluetooth events wake the app themselves. Calls
 * take effect in order and never reject.
 */
export interface BackgroundTaskService {
  /** Starts the task or replaces its options. Resolves with whether the task is running. */
  startTask: (options: BackgroundTaskOptions) => Promise<boolean>;
  stopTask: () => Promise<void>;
}
