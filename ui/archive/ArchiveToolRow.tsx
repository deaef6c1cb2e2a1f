export function ArchiveToolRow() {
  return null;
}
