export function SyncStatusCard(): null {
  return null;
}
