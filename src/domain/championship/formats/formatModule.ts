import type { Championship, ChampionshipFormat, Pairing } from '../../records/championship';
import type { Match } from '../../records/match';
import type { Task } from '../../task';
import type { Bracket, RankedEntrant } from '../bracket';
import type { Entrants } from '../entrants';
import type { FixtureResolver, FixtureRound } from '../fixtures';
import type { League } from '../league';
import type { RotationRow } from '../rotationStandings';
import type { Series } from '../series';
import type { FormatOptions, IntegerRange } from '../setup';

export interface FormatContext {
  championship: Championship;
  entrants: Entrants;
  /** The championship's matches, without deleted or abandoned ones. */
  matches: readonly Match[];
  resolveFixture: FixtureResolver;
}

/** The state of a format that draws one round at a time. */
export interface DrawState {
  roundCount: number;
  /** The round that can be drawn now. `null` while a round is being played, and after the last. */
  dueRoundNumber: number | null;
  isComplete: boolean;
}

/** What a format derives from the settings and the matches. */
export interface Stages {
  /** In playing order. */
  rounds: FixtureRound[];
  league?: League;
  bracket?: Bracket;
  series?: Series;
  rotationRows?: RotationRow[];
  draw?: DrawState;
  /** `changed` means that the top of a group changed after the organiser confirmed. */
  qualifierStatus?: 'undecided' | 'due' | 'confirmed' | 'changed';
  qualifierChangeCause?: 'result' | 'scoring' | 'entrants';
  /** Ranks 1 to 3, empty until there is a champion. Several entrants can share rank 1. */
  podium: RankedEntrant[];
}

export type FormatOf<Kind extends ChampionshipFormat['kind']> = Extract<
  ChampionshipFormat,
  { kind: Kind }
>;

export interface FormatModule<Format extends ChampionshipFormat = ChampionshipFormat> {
  entrantRange: IntegerRange;
  allowsLateEntry: boolean;
  /** Returns the nearest format to `options` that is valid for `entrantCount`. */
  createFormat(options: FormatOptions, entrantCount: number): Format;
  countFixtures(format: Format, entrantIds: readonly string[]): number;
  resolveStages(format: Format, context: FormatContext): Stages;
  /** Draws `stages.draw.dueRoundNumber` among the active entrants. */
  drawRound?(stages: Stages, entrants: Entrants): Task<Pairing>;
}
