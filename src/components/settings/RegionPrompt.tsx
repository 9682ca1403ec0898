export function RegionPrompt(): null {
  return null;
}
