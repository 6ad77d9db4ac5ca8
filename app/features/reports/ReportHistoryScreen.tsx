export function ReportHistoryScreen() {
  return null;
}
