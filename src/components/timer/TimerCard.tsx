export function TimerCard(): null {
  return null;
}
