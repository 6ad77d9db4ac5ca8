export function TimeClockScreen() {
  return null;
}
