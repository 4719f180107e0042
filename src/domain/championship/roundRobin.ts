interface RoundRobinRound {
  pairs: [string, string][];
  /** The entrant that sits out, when the count is odd. */
  byeId: string | null;
}

/** The circle method: slot 0 is fixed, the others rotate, and opposite slots meet. */
function createRound(slots: readonly (string | null)[], roundIndex: number): RoundRobinRound {
  const rotatingCount = slots.length - 1;
  function getSlot(position: number): string | null {
    if (position === 0) return slots[0] ?? null;
    const rotatedIndex = (position - 1 - roundIndex + rotatingCount) % rotatingCount;
    return slots[1 + rotatedIndex] ?? null;
  }

  const round: RoundRobinRound = { pairs: [], byeId: null };
  for (let position = 0; position < slots.length / 2; position++) {
    const first = getSlot(position);
    const second = getSlot(rotatingCount - position);
    // Seat 0 deals first, so the fixed slot alternates seats.
    const isSwapped = position === 0 && roundIndex % 2 === 1;
    if (first === null || second === null) round.byeId = first ?? second;
    else round.pairs.push(isSwapped ? [second, first] : [first, second]);
  }
  return round;
}

/** Stored matches refer to fixtures by position in this schedule, so its order must never change. */
export function scheduleRoundRobin(
  entrantIds: readonly string[],
  isDouble: boolean,
): RoundRobinRound[] {
  const slots = entrantIds.length % 2 === 0 ? entrantIds : [...entrantIds, null];
  const firstLeg = slots.slice(1).map((_, roundIndex) => createRound(slots, roundIndex));
  if (!isDouble) return firstLeg;
  const secondLeg = firstLeg.map(({ pairs, byeId }) => ({
    pairs: pairs.map(([first, second]): [string, string] => [second, first]),
    byeId,
  }));
  return [...firstLeg, ...secondLeg];
}

export function countPairs(entrantCount: number): number {
  return (entrantCount * (entrantCount - 1)) / 2;
}
