import { useCallback, useState } from 'react';

export interface OpenRound {
  /** `null` for a new round. */
  roundId: string | null;
  seat: number;
}

interface OpenRoundState {
  target: OpenRound | null;
  /** Keeps its identity, as `RoundTable` needs. */
  openRound: (roundId: string | null, seat: number) => void;
  closeRound: () => void;
}

/** Which round's entry sheet is open, and at which seat. */
export function useOpenRound(): OpenRoundState {
  const [target, setTarget] = useState<OpenRound | null>(null);
  return {
    target,
    openRound: useCallback((roundId, seat) => setTarget({ roundId, seat }), []),
    closeRound: () => setTarget(null),
  };
}
