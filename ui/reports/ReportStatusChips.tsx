export function ReportStatusChips() {
  return null;
}
