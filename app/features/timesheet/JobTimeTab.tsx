export function JobTimeTab() {
  return null;
}
