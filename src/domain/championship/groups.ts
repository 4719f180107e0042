import type { Championship } from '../records/championship';
import { rotateItems } from '../rotateItems';
import { getSeedOrder, type RankedEntrant } from './bracket';
import type { LeagueTable } from './league';

/** Distributes the seeds back and forth (A, B, B, A, …), so that the groups are equally strong. */
export function assignGroups(entrantIds: readonly string[], groupCount: number): string[][] {
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    entrantIds.filter((_entrantId, seed) => {
      const position = seed % (2 * groupCount);
      return Math.min(position, 2 * groupCount - 1 - position) === groupIndex;
    }),
  );
}

export interface Qualification {
  /** Entrants that advance on their results. */
  qualifiedIds: string[];
  /** Entrants that share the last qualifying rank, and outnumber the remaining slots. */
  tiedIds: string[];
  /** How many of `tiedIds` the organiser must pick. */
  openSlotCount: number;
}

export function getQualification({ rows }: LeagueTable, qualifierCount: number): Qualification {
  const firstEliminatedRank = rows[qualifierCount]?.rank ?? Infinity;
  const qualifiedIds = rows
    .filter(({ rank }) => rank < firstEliminatedRank)
    .map(({ entrantId }) => entrantId);
  const openSlotCount = qualifierCount - qualifiedIds.length;
  const tiedIds = rows
    .filter(({ rank }) => openSlotCount > 0 && rank === firstEliminatedRank)
    .map(({ entrantId }) => entrantId);
  return { qualifiedIds, tiedIds, openSlotCount };
}

export function getQualifyingRanks(
  tables: readonly LeagueTable[],
  qualifiersPerGroup: number,
): RankedEntrant[] {
  return tables.flatMap(({ rows }) =>
    rows
      .filter(({ rank }) => rank <= qualifiersPerGroup)
      .map(({ entrantId, rank }) => ({ entrantId, rank })),
  );
}

interface Qualifier {
  entrantId: string;
  groupIndex: number;
}

/** The cost of a rematch, divided by that of a rematch one round later. */
const REMATCH_COST_RATIO = 100;

/** Sums a cost per pair from one group. A meeting one round earlier costs more than any later ones. */
function computeRematchCost(seeds: readonly Qualifier[], seedOrder: readonly number[]): number {
  let cost = 0;
  for (const [seed, { groupIndex }] of seeds.entries()) {
    for (const [otherSeed, other] of seeds.slice(0, seed).entries()) {
      if (other.groupIndex !== groupIndex) continue;
      // Two slots meet in the round given by the highest bit in which their indexes differ.
      const roundIndex = Math.floor(
        Math.log2(seedOrder.indexOf(seed) ^ seedOrder.indexOf(otherSeed)),
      );
      cost += REMATCH_COST_RATIO ** -roundIndex;
    }
  }
  return cost;
}

/**
 * Seeds the group winners first, then the runners-up, and so on. Each rank is rotated so that
 * entrants of one group meet again as late as possible.
 */
export function seedQualifiers(qualifierIdsByGroup: readonly (readonly string[])[]): string[] {
  const seedOrder = getSeedOrder(qualifierIdsByGroup.flat().length);
  let seeds: Qualifier[] = [];
  for (const rankIndex of qualifierIdsByGroup[0]?.keys() ?? []) {
    const qualifiers = qualifierIdsByGroup.flatMap((ids, groupIndex) =>
      ids.slice(rankIndex, rankIndex + 1).map((entrantId) => ({ entrantId, groupIndex })),
    );
    const candidates = qualifiers.map((_, offset) => [
      ...seeds,
      ...rotateItems(qualifiers, offset),
    ]);
    seeds = candidates.reduce((best, candidate) =>
      computeRematchCost(candidate, seedOrder) < computeRematchCost(best, seedOrder)
        ? candidate
        : best,
    );
  }
  return seeds.map(({ entrantId }) => entrantId);
}

type Review = Pick<Championship['decisions'], 'reviewedRanks' | 'reviewedScoring'>;

/** Returns the decisions that accept the groups as they stand. */
export function acceptGroups(tables: readonly LeagueTable[], qualifiersPerGroup: number): Review {
  return { reviewedRanks: getQualifyingRanks(tables, qualifiersPerGroup), reviewedScoring: null };
}

/**
 * Returns the decisions that fill the bracket. `pickedIds` settles the ties of `getQualification`.
 * Its order has no effect: tied entrants are seeded in the order of the draw.
 */
export function decideQualifiers(
  tables: readonly LeagueTable[],
  qualifiersPerGroup: number,
  pickedIds: readonly string[],
): Review & { qualifierIds: string[] } {
  const qualifierIdsByGroup = tables.map((table) => {
    const { qualifiedIds, tiedIds, openSlotCount } = getQualification(table, qualifiersPerGroup);
    const pickedTiedIds = tiedIds.filter((id) => pickedIds.includes(id));
    if (pickedTiedIds.length !== openSlotCount) {
      throw new Error(`pickedIds must hold ${openSlotCount} of the tied ids ${tiedIds.join(', ')}`);
    }
    return [...qualifiedIds, ...pickedTiedIds];
  });
  return {
    qualifierIds: seedQualifiers(qualifierIdsByGroup),
    ...acceptGroups(tables, qualifiersPerGroup),
  };
}
