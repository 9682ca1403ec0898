export function ReadinessBanner(): null {
  return null;
}
