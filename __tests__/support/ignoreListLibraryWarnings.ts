/** Logged by the drag and swipe libraries whenever the contact list renders. */
const IGNORED_MESSAGES = [
  // react-native-draggable-flatlist calls these deprecated APIs.
  '[Reanimated] Dependencies should only be used on the web',
  'InteractionManager has been deprecated',
  // Jest loads the libraries' precompiled CommonJS, whereas Metro compiles their sources.
  'is using an outdated JSX transform',
  'Some of the callbacks in the gesture are worklets and some are not',
];

/** Drops `IGNORED_MESSAGES` from the console for the rest of the test file. */
export function ignoreListLibraryWarnings() {
  for (const method of ['warn', 'error'] as const) {
    const logMessage = console[method].bind(console);
    console[method] = (...args: unknown[]) => {
      if (!IGNORED_MESSAGES.some(message => String(args[0]).includes(message))) {
        logMessage(...args);
      }
    };
  }
}
