import { PODIUM_RANK_COUNT } from '../ranks';
import type { Fixture, FixtureResolver, FixtureRound, FixtureStage } from './fixtures';

/** Fewer entrants leave at most one losing semi-finalist. */
export const MIN_THIRD_PLACE_ENTRANT_COUNT = 4;

export type BracketNode =
  | { kind: 'fixture'; fixture: Fixture }
  /** A top seed that skips the first round. */
  | { kind: 'bye'; entrantId: string | null };

export interface BracketColumn {
  stage: FixtureStage;
  /** Nodes 2i and 2i + 1 lead to node i of the next column. */
  nodes: BracketNode[];
}

export interface RankedEntrant {
  entrantId: string;
  rank: number;
}

export interface Bracket {
  seedIds: readonly (string | null)[];
  columns: BracketColumn[];
  thirdPlaceFixture: Fixture | null;
  /** In playing order, without byes. */
  rounds: FixtureRound[];
  /** Empty until the final has a winner. */
  podium: RankedEntrant[];
}

/** Returns the zero-based seed of each first-round slot: 0, 7, 3, 4, 1, 6, 2, 5 for 5 to 8 entrants. */
export function getSeedOrder(entrantCount: number): number[] {
  let seeds = [0];
  while (seeds.length < entrantCount) {
    const lastSeed = seeds.length * 2 - 1;
    seeds = seeds.flatMap((seed) => [seed, lastSeed - seed]);
  }
  return seeds;
}

function getWinnerId(node: BracketNode | undefined): string | null {
  if (node?.kind !== 'fixture') return node?.entrantId ?? null;
  const { winnerIds } = node.fixture;
  return winnerIds.length === 1 ? (winnerIds[0] ?? null) : null;
}

function getLoserId(node: BracketNode | undefined): string | null {
  const winnerId = getWinnerId(node);
  if (node?.kind !== 'fixture' || winnerId === null) return null;
  return node.fixture.entrantIds.find((id) => id !== winnerId) ?? null;
}

/** The entrants that can still come out of `node` as `decidedId`, its winner or its loser. */
function listCandidateIds(node: BracketNode | undefined, decidedId: string | null): string[] {
  if (decidedId !== null) return [decidedId];
  return node?.kind === 'fixture' ? (node.fixture.candidateIds?.flat() ?? []) : [];
}

function resolveColumns(
  seedIds: Bracket['seedIds'],
  resolveFixture: FixtureResolver,
): BracketColumn[] {
  const seedOrder = getSeedOrder(seedIds.length);
  const columns: BracketColumn[] = [];
  let slotIds = seedOrder.map((seed) => seedIds[seed] ?? null);

  while (slotIds.length > 1) {
    const stage = { kind: 'bracket', slotCount: slotIds.length } as const;
    const previousNodes = columns.at(-1)?.nodes ?? [];
    let tableCount = 0;
    const nodes = Array.from({ length: slotIds.length / 2 }, (_, index): BracketNode => {
      const [firstId = null, secondId = null] = slotIds.slice(2 * index);
      const isBye = columns.length === 0 && (seedOrder[2 * index + 1] ?? 0) >= seedIds.length;
      if (isBye) return { kind: 'bye', entrantId: firstId };
      tableCount++;
      const fixture = resolveFixture({
        id: `bracket-${stage.slotCount}-${index}`,
        stage,
        groupIndex: null,
        tableNumber: tableCount,
        entrantIds: [firstId, secondId],
        candidateIds: [
          listCandidateIds(previousNodes[2 * index], firstId),
          listCandidateIds(previousNodes[2 * index + 1], secondId),
        ],
      });
      return { kind: 'fixture', fixture };
    });
    columns.push({ stage, nodes });
    slotIds = nodes.map(getWinnerId);
  }
  return columns;
}

function createFixtureRound({ stage, nodes }: BracketColumn): FixtureRound {
  return {
    stage,
    fixtures: nodes.flatMap((node) => (node.kind === 'fixture' ? [node.fixture] : [])),
    byeIds: nodes.flatMap((node) => (node.kind === 'bye' ? (node.entrantId ?? []) : [])),
  };
}

function getPodium(
  final: BracketNode | undefined,
  thirdPlaceIds: (string | null)[],
): RankedEntrant[] {
  if (getWinnerId(final) === null) return [];
  return [getWinnerId(final), getLoserId(final), ...thirdPlaceIds].flatMap((entrantId, index) =>
    entrantId === null ? [] : [{ entrantId, rank: Math.min(index + 1, PODIUM_RANK_COUNT) }],
  );
}

/** `seedIds` holds `null` for each entrant while the groups have not been confirmed. */
export function resolveBracket(
  seedIds: Bracket['seedIds'],
  hasThirdPlaceMatch: boolean,
  resolveFixture: FixtureResolver,
): Bracket {
  const columns = resolveColumns(seedIds, resolveFixture);
  const rounds = columns.map(createFixtureRound);
  const final = columns.at(-1)?.nodes[0];
  const semiFinals = columns.at(-2)?.nodes ?? [];
  const [firstLoserId = null, secondLoserId = null] = semiFinals.map(getLoserId);

  if (!hasThirdPlaceMatch || seedIds.length < MIN_THIRD_PLACE_ENTRANT_COUNT) {
    const podium = getPodium(final, [firstLoserId, secondLoserId]);
    return { seedIds, columns, rounds, thirdPlaceFixture: null, podium };
  }

  const stage = { kind: 'third_place' } as const;
  const fixture = resolveFixture({
    id: 'third-place',
    stage,
    groupIndex: null,
    // The final is at table 1.
    tableNumber: 2,
    entrantIds: [firstLoserId, secondLoserId],
    candidateIds: [
      listCandidateIds(semiFinals[0], firstLoserId),
      listCandidateIds(semiFinals[1], secondLoserId),
    ],
  });
  // It is played before the final.
  rounds.splice(-1, 0, { stage, fixtures: [fixture], byeIds: [] });
  const podium = getPodium(final, [getWinnerId({ kind: 'fixture', fixture })]);
  return { seedIds, columns, rounds, thirdPlaceFixture: fixture, podium };
}

export function countBracketFixtures(entrantCount: number, hasThirdPlaceMatch: boolean): number {
  const isThirdPlacePlayed = hasThirdPlaceMatch && entrantCount >= MIN_THIRD_PLACE_ENTRANT_COUNT;
  return entrantCount - 1 + (isThirdPlacePlayed ? 1 : 0);
}
