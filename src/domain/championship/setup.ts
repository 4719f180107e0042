import * as z from 'zod';
import { cleanName } from '../names';
import {
  MAX_CHAMPIONSHIP_NAME_LENGTH,
  MAX_DRAWN_ROUND_COUNT,
  MAX_ENTRANT_COUNT,
  MAX_GROUP_COUNT,
  MAX_QUALIFIERS_PER_GROUP,
  MAX_STORED_ENTRANT_COUNT,
  MIN_ENTRANT_COUNT,
  TIE_BREAKS,
  type ChampionshipFormat,
  type ChampionshipScoring,
  type TieBreak,
} from '../records/championship';
import { limitLength } from '../textLength';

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
  /** `null` follows the format and the entrant count. */
  roundCount: number | null;
}

export const DEFAULT_FORMAT_OPTIONS: FormatOptions = {
  kind: 'round_robin',
  isDouble: false,
  hasThirdPlaceMatch: false,
  groupCount: null,
  qualifiersPerGroup: 2,
  roundCount: null,
};

export interface IntegerRange {
  minimum: number;
  maximum: number;
}

/** For the formats whose fixtures all follow from the draw, and for a series. */
export const SCHEDULED_ENTRANT_RANGE = { minimum: MIN_ENTRANT_COUNT, maximum: MAX_ENTRANT_COUNT };
/** For the formats that draw one round at a time. */
export const DRAWN_ENTRANT_RANGE = { minimum: 4, maximum: MAX_STORED_ENTRANT_COUNT };

export function clampToRange(value: number, { minimum, maximum }: IntegerRange): number {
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

/** With as many rounds as entrants, some would have to meet again. */
export function getRoundCountRange(entrantCount: number): IntegerRange {
  return { minimum: 1, maximum: Math.max(1, Math.min(MAX_DRAWN_ROUND_COUNT, entrantCount - 1)) };
}

/** Buchholz is for Swiss alone: in a round robin, tied entrants have the same opponents. */
export function listAvailableTieBreaks({ kind }: Pick<ChampionshipFormat, 'kind'>): TieBreak[] {
  return TIE_BREAKS.filter((tieBreak) => kind === 'swiss' || tieBreak !== 'buchholz');
}

/** Returns `scoring` for a form whose format changes to `kind`. */
export function adaptScoring(
  scoring: ChampionshipScoring,
  kind: ChampionshipFormat['kind'],
): ChampionshipScoring {
  const tieBreaks = scoring.tieBreaks.filter((tieBreak) => tieBreak !== 'buchholz');
  return { ...scoring, tieBreaks: kind === 'swiss' ? ['buchholz', ...tieBreaks] : tieBreaks };
}

/** Returns the number of entrants in the bracket, or 0 for a format without one. */
export function countBracketEntrants(format: ChampionshipFormat, entrantCount: number): number {
  if (format.kind === 'groups_knockout') return format.groupCount * format.qualifiersPerGroup;
  return format.kind === 'knockout' ? entrantCount : 0;
}

/** Orders by descending weight. Equal weights keep their listed order. */
export function sortByWeight(ids: readonly string[], getWeight: (id: string) => number): string[] {
  return ids
    .map((id) => ({ id, weight: getWeight(id) }))
    .sort((first, second) => second.weight - first.weight)
    .map(({ id }) => id);
}
