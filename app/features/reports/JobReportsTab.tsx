export function JobReportsTab() {
  return null;
}
