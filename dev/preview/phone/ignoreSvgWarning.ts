/**
 * Drops one React warning. The browser build of react-native-svg passes the progress ring's origin
 * as `transform-origin` instead of `transformOrigin`, and no prop of the ring prevents it.
 */
export function ignoreSvgWarning(): void {
  const logError = console.error.bind(console);
  console.error = (...args: unknown[]) => {
    const [message, propertyName] = args;
    const isSvgWarning =
      String(message).startsWith('Invalid DOM property') && propertyName === 'transform-origin';
    if (!isSvgWarning) {
      logError(...args);
    }
  };
}
