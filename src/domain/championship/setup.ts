import * as z from 'zod';
import { cleanName } from '../names';
import {
  MAX_CHAMPIONSHIP_NAME_LENGTH,
  MAX_GROUP_COUNT,
  MAX_QUALIFIERS_PER_GROUP,
  type ChampionshipFormat,
} from '../records/championship';
import { limitLength } from '../textLength';
import { MIN_THIRD_PLACE_ENTRANT_COUNT } from './bracket';
import { assignGroups } from './groups';

const MIN_GROUP_SIZE = 3;

export type Seeding = 'listed' | 'shuffled' | 'rating';

// The messages are translation keys.
export const championshipNameSchema = z
  .string()
  .overwrite(cleanName)
  .min(1, 'validation.nameRequired')
  .check(limitLength(MAX_CHAMPIONSHIP_NAME_LENGTH, 'championships.form.nameTooLong'));

/** The options of every format, so that the form keeps them while the user compares formats. */
export interface FormatOptions {
  kind: ChampionshipFormat['kind'];
  isDouble: boolean;
  hasThirdPlaceMatch: boolean;
  /** `null` follows the entrant count. */
  groupCount: number | null;
  qualifiersPerGroup: number;
}

export const DEFAULT_FORMAT_OPTIONS: FormatOptions = {
  kind: 'round_robin',
  isDouble: false,
  hasThirdPlaceMatch: false,
  groupCount: null,
  qualifiersPerGroup: 2,
};

export interface IntegerRange {
  minimum: number;
  maximum: number;
}

function clampToRange(value: number, { minimum, maximum }: IntegerRange): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function getGroupCountRange(entrantCount: number): IntegerRange {
  const maximum = Math.min(MAX_GROUP_COUNT, Math.floor(entrantCount / MIN_GROUP_SIZE));
  return { minimum: 1, maximum: Math.max(1, maximum) };
}

/** The bracket needs two entrants, and every group eliminates at least one. */
export function getQualifierRange(entrantCount: number, groupCount: number): IntegerRange {
  const minimum = groupCount === 1 ? 2 : 1;
  const smallestGroupSize = Math.floor(entrantCount / groupCount);
  const maximum = Math.min(MAX_QUALIFIERS_PER_GROUP, smallestGroupSize - 1);
  return { minimum, maximum: Math.max(minimum, maximum) };
}

/** Returns the nearest format to `options` that is valid for `entrantCount`. */
export function createFormat(options: FormatOptions, entrantCount: number): ChampionshipFormat {
  const { kind, isDouble, hasThirdPlaceMatch } = options;
  switch (kind) {
    case 'round_robin':
      return { kind, isDouble };
    case 'knockout':
      return { kind, hasThirdPlaceMatch };
    case 'series':
      return { kind };
    case 'groups_knockout': {
      const groupCountRange = getGroupCountRange(entrantCount);
      // A power of two fills the bracket without byes.
      const defaultGroupCount = 2 ** Math.floor(Math.log2(groupCountRange.maximum));
      const groupCount = clampToRange(options.groupCount ?? defaultGroupCount, groupCountRange);
      const qualifiersPerGroup = clampToRange(
        options.qualifiersPerGroup,
        getQualifierRange(entrantCount, groupCount),
      );
      return { kind, groupCount, qualifiersPerGroup, hasThirdPlaceMatch };
    }
  }
}

/** Returns the number of entrants in the bracket, or 0 for a format without one. */
export function countBracketEntrants(format: ChampionshipFormat, entrantCount: number): number {
  if (format.kind === 'groups_knockout') return format.groupCount * format.qualifiersPerGroup;
  return format.kind === 'knockout' ? entrantCount : 0;
}

/** A series has no fixtures. */
export function countFixtures(format: ChampionshipFormat, entrantIds: readonly string[]): number {
  const countPairs = ({ length }: readonly string[]): number => (length * (length - 1)) / 2;
  if (format.kind === 'series') return 0;
  if (format.kind === 'round_robin') return countPairs(entrantIds) * (format.isDouble ? 2 : 1);

  const groups = format.kind === 'knockout' ? [] : assignGroups(entrantIds, format.groupCount);
  const bracketSize = countBracketEntrants(format, entrantIds.length);
  const thirdPlaceCount =
    format.hasThirdPlaceMatch && bracketSize >= MIN_THIRD_PLACE_ENTRANT_COUNT ? 1 : 0;
  return groups.reduce((sum, group) => sum + countPairs(group), bracketSize - 1 + thirdPlaceCount);
}

/** Orders by descending weight. Equal weights keep their listed order. */
export function sortByWeight(ids: readonly string[], getWeight: (id: string) => number): string[] {
  return ids
    .map((id) => ({ id, weight: getWeight(id) }))
    .sort((first, second) => second.weight - first.weight)
    .map(({ id }) => id);
}
