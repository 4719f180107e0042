import type { ReactNode } from 'react';

export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
