// The rounds of Swiss and of rotating partners: each is a stored pairing, adjusted to what was played.
import type { Pairing } from '../records/championship';
import type { Match } from '../records/match';
import { getHolderId, type Entrants } from './entrants';
import { createFixtureResolver } from './fixtureResolver';
import {
  compareFirstFinished,
  isRoundFinished,
  listLineupIds,
  type Fixture,
  type FixtureRound,
} from './fixtures';
import type { DrawState, FormatContext } from './formats/formatModule';

interface Table {
  /** The first side, then the second. Empty once its entrants are unseated. */
  ids: string[];
  matches: Match[];
}

interface Seating {
  tables: Table[];
  byeIds: string[];
}

function getFixtureIdPrefix(roundNumber: number): string {
  return `round-${roundNumber}-`;
}

/** Returns the `getFixtureIdPrefix` of a drawn fixture's id, and `undefined` for any other id. */
export function getDrawnRoundPrefix(fixtureId: string): string | undefined {
  return /^round-\d+-/.exec(fixtureId)?.[0];
}

/** Puts `id` on a seat of `table`. The entrant on that seat moves to the previous seat of `id`. */
function swapIntoSeat(seating: Seating, table: Table, seat: number, id: string): void {
  const sourceIds = seating.tables.find(({ ids }) => ids.includes(id))?.ids ?? seating.byeIds;
  // Empty if `table` is new.
  const displacedIds = table.ids.slice(seat, seat + 1);
  if (sourceIds.includes(id)) sourceIds.splice(sourceIds.indexOf(id), 1, ...displacedIds);
  else seating.byeIds.push(...displacedIds);
  table.ids[seat] = id;
}

/**
 * A match keeps counting when it was played under another device's draw of the same round: its
 * entrants move to one table, and those they displace take their seats.
 */
function seatMatch(seating: Seating, match: Match, ids: string[], seatCount: number): void {
  const countCommonIds = (table: Table): number =>
    table.ids.filter((id) => ids.includes(id)).length;
  const overlappingTables = seating.tables
    .filter((table) => countCommonIds(table) > 0)
    .sort((first, second) => countCommonIds(second) - countCommonIds(first));
  const playedTable = overlappingTables.find(({ matches }) => matches.length > 0);
  const table = playedTable ?? overlappingTables[0] ?? { ids: [], matches: [] };
  table.matches.push(match);
  if (playedTable || new Set(ids).size !== seatCount) return;

  if (!seating.tables.includes(table)) seating.tables.push(table);
  for (const [seat, id] of ids.entries()) swapIntoSeat(seating, table, seat, id);
}

/** A player who sits out takes a withdrawn player's seat. Without one, the whole table sits out. */
function reseatWithdrawn(seating: Seating, { withdrawnIds }: Entrants): void {
  const isPresent = (id: string): boolean => !withdrawnIds.includes(id);
  seating.byeIds = seating.byeIds.filter(isPresent);
  for (const table of seating.tables.filter(({ matches }) => matches.length === 0)) {
    const presentIds = table.ids.filter(isPresent);
    if (presentIds.length + seating.byeIds.length >= table.ids.length) {
      table.ids = table.ids.flatMap((id) => (isPresent(id) ? id : seating.byeIds.splice(0, 1)));
    } else {
      seating.byeIds.push(...presentIds);
      table.ids = [];
    }
  }
}

/** A merge can turn a late entrant into a replacement, who is then drawn twice and keeps one seat. */
function createSeating(entrants: Entrants, pairing: Pairing, seatCount: number): Seating {
  const unseatedIds = new Set(listDrawnIds(entrants, pairing));
  const tables = pairing.tables.map(({ firstIds, secondIds }): Table => {
    const holderIds = [...firstIds, ...secondIds].map((id) => getHolderId(entrants, id));
    const ids = [...new Set(holderIds)].filter((id) => unseatedIds.has(id));
    if (ids.length < seatCount) return { ids: [], matches: [] };
    for (const id of ids) unseatedIds.delete(id);
    return { ids, matches: [] };
  });
  return { tables, byeIds: [...unseatedIds] };
}

function listDrawnIds(entrants: Entrants, { tables, byeIds }: Pairing): string[] {
  const seatedIds = tables.flatMap(({ firstIds, secondIds }) => [...firstIds, ...secondIds]);
  return [...seatedIds, ...byeIds].map((id) => getHolderId(entrants, id));
}

/**
 * Whoever is missing from `nextPairing` had withdrawn when it was drawn. They stay withdrawn from the
 * round before it, so that their return or replacement does not reopen that round.
 */
function getRoundEntrants(entrants: Entrants, nextPairing: Pairing | undefined): Entrants {
  if (!nextPairing) return entrants;
  const nextIds = new Set(listDrawnIds(entrants, nextPairing));
  const missingIds = entrants.activeIds.filter((id) => !nextIds.has(id));
  return { ...entrants, withdrawnIds: [...entrants.withdrawnIds, ...missingIds] };
}

function resolveRound(
  { championship, matches, entrants: currentEntrants }: FormatContext,
  roundNumber: number,
  pairing: Pairing,
  seatCount: number,
): FixtureRound {
  const entrants = getRoundEntrants(currentEntrants, championship.pairings[roundNumber + 1]);
  const resolveFixture = createFixtureResolver([], entrants);
  const seating = createSeating(entrants, pairing, seatCount);
  const idPrefix = getFixtureIdPrefix(roundNumber);
  const roundMatches = matches.filter(({ fixtureId }) => fixtureId?.startsWith(idPrefix));
  for (const match of roundMatches.sort(compareFirstFinished)) {
    // A replacement that a merge rejected holds no slot, and so takes no seat.
    const playedIds = match.participants
      .flatMap(listLineupIds)
      .map((id) => getHolderId(entrants, id))
      .filter((id) => entrants.allIds.includes(id));
    seatMatch(seating, match, playedIds, seatCount);
  }

  const hasPartners = seatCount > 2;
  if (hasPartners) reseatWithdrawn(seating, entrants);
  while (seating.byeIds.length >= seatCount)
    seating.tables.push({ ids: seating.byeIds.splice(0, seatCount), matches: [] });

  const stage = { kind: 'drawn', roundNumber } as const;
  const fixtures = seating.tables.flatMap(({ ids, matches: tableMatches }, index): Fixture[] => {
    const [firstId, firstPartnerId] = ids.slice(0, seatCount / 2);
    const [secondId, secondPartnerId] = ids.slice(seatCount / 2);
    if (!firstId || !secondId) return [];
    const fixture = resolveFixture(
      {
        // The same entrants get the same id on every device, whichever table each one gave them.
        id: idPrefix + ids.reduce((lowestId, id) => (id < lowestId ? id : lowestId)),
        stage,
        groupIndex: null,
        tableNumber: index + 1,
        entrantIds: [firstId, secondId],
        ...(firstPartnerId && secondPartnerId && { partnerIds: [firstPartnerId, secondPartnerId] }),
      },
      tableMatches,
    );
    return [fixture];
  });
  return { stage, fixtures, byeIds: seating.byeIds };
}

/** `seatCount` is the number of entrants at one table. */
export function resolveDrawnRounds(context: FormatContext, seatCount: number): FixtureRound[] {
  // Integer keys are listed in ascending order.
  return Object.entries(context.championship.pairings).map(([roundNumber, pairing]) =>
    resolveRound(context, Number(roundNumber), pairing, seatCount),
  );
}

/** The championship ends early if too few entrants remain for one table. */
export function getDrawState(
  rounds: readonly FixtureRound[],
  roundCount: number,
  { activeIds }: Entrants,
  seatCount: number,
): DrawState {
  const areRoundsFinished = rounds.every(isRoundFinished);
  const hasNextRound = rounds.length < roundCount && activeIds.length >= seatCount;
  return {
    roundCount: Math.max(roundCount, rounds.length),
    dueRoundNumber: areRoundsFinished && hasNextRound ? rounds.length + 1 : null,
    isComplete: areRoundsFinished && !hasNextRound,
  };
}
