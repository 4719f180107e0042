import { groupByKey } from '../groupByKey';
import type { Match, Participant } from '../records/match';
import { getSideKey, type Entrants } from './entrants';
import {
  compareFirstFinished,
  getKnownEntrantIds,
  isElimination,
  listLineupIds,
  listSideIds,
  type Fixture,
  type FixtureResolver,
} from './fixtures';

/** Returns the participants in the order of `lineups`, or `null` if they are other entrants. */
function alignParticipants(
  entrants: Entrants,
  { participants }: Match,
  { lineups, status }: Fixture,
): [Participant, Participant] | null {
  const [first, second] = participants;
  if (!first || !second || participants.length > 2 || status === 'waiting') return null;
  const getKey = (ids: readonly string[]): string => getSideKey(entrants, ids);
  const playedKeys = [getKey(listLineupIds(first)), getKey(listLineupIds(second))];
  const [firstKey, secondKey] = lineups.map(getKey);
  if (playedKeys[0] === firstKey && playedKeys[1] === secondKey) return [first, second];
  if (playedKeys[0] === secondKey && playedKeys[1] === firstKey) return [second, first];
  return null;
}

/** Copies the state of the match that counts. `participants` are in the order of `entrantIds`. */
function applyMatch(
  fixture: Fixture,
  match: Match,
  [first, second]: [Participant, Participant],
): void {
  const { winnerParticipantIds, isForfeit } = match;
  fixture.status = match.status === 'active' ? 'active' : 'finished';
  fixture.lineups = [listLineupIds(first), listLineupIds(second)];
  fixture.seats = [first.seat, second.seat];
  fixture.isForfeit = isForfeit;
  if (!isForfeit) fixture.totals = [first.finalTotal, second.finalTotal];
  fixture.winnerIds = getKnownEntrantIds(fixture).filter((_entrantId, index) =>
    winnerParticipantIds.includes(index === 0 ? first.id : second.id),
  );
}

function applyWithdrawals(fixture: Fixture, { withdrawnIds }: Entrants): void {
  const entrantIds = getKnownEntrantIds(fixture);
  const presentIds = entrantIds.filter((id) => !withdrawnIds.includes(id));
  if (presentIds.length === entrantIds.length) return;
  fixture.status = 'finished';
  fixture.isForfeit = true;
  // A bracket needs a winner even if both withdrew. It then forfeits the next round.
  fixture.winnerIds =
    presentIds.length === 0 && isElimination(fixture) ? entrantIds.slice(0, 1) : presentIds;
}

/** `matches` are one championship's, without deleted or abandoned ones. */
export function createFixtureResolver(
  matches: readonly Match[],
  entrants: Entrants,
): FixtureResolver {
  const matchesByFixtureId = groupByKey(matches, ({ fixtureId }) => fixtureId);

  return (scheduled, fixtureMatches = matchesByFixtureId.get(scheduled.id) ?? []) => {
    const { id, stage, groupIndex, tableNumber, entrantIds, partnerIds, candidateIds } = scheduled;
    const fixture: Fixture = {
      id,
      stage,
      groupIndex,
      tableNumber,
      entrantIds,
      partnerIds,
      candidateIds,
      status: entrantIds.includes(null) ? 'waiting' : 'ready',
      lineups: [listSideIds(scheduled, 0), listSideIds(scheduled, 1)],
      matches: [],
      staleMatches: [],
      totals: [null, null],
      seats: [0, 1],
      winnerIds: [],
      isForfeit: false,
    };
    for (const match of [...fixtureMatches].sort(compareFirstFinished)) {
      const participants = alignParticipants(entrants, match, fixture);
      if (!participants) {
        fixture.staleMatches.push(match);
        continue;
      }
      if (fixture.matches.length === 0) applyMatch(fixture, match, participants);
      fixture.matches.push(match);
    }
    if (fixture.status === 'ready') applyWithdrawals(fixture, entrants);
    return fixture;
  };
}
