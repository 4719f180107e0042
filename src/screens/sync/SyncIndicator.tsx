export function SyncIndicator(): null {
  return null;
}
