export function LastAlertCard(): null {
  return null;
}
