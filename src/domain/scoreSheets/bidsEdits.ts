import { upsertRound, type RoundChanges } from '../match/roundEdits';
import type { Match } from '../records/match';
import { getHandId } from './bidsHands';

export type HandInputs = Pick<RoundChanges, 'bids' | 'tricks'>;

function createRemovals(entries: object = {}): Record<string, undefined> {
  return Object.fromEntries(Object.keys(entries).map((key) => [key, undefined]));
}

/** `inputs` holds only the entries to change, by member key. A deleted hand starts again empty. */
export function saveHandInputs(
  match: Match,
  handIndex: number,
  { bids, tricks }: HandInputs,
  now: number,
): Match {
  const id = getHandId(handIndex);
  const deletedRound = match.rounds.find((round) => round.id === id && round.deleted);
  const changes = {
    bids: { ...createRemovals(deletedRound?.bids), ...bids },
    tricks: { ...createRemovals(deletedRound?.tricks), ...tricks },
  };
  return upsertRound(match, { id }, changes, now);
}
