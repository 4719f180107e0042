import type { GameRules } from '../records/game';
import type { Match } from '../records/match';
import type { Round } from '../records/round';

export type ScoreSheetKind = GameRules['scoreSheet']['kind'];

/**
 * The rules of one kind of score sheet. `recomputeMatch` calls them, so a module only reads: its
 * edits, which import `editMatch`, belong in a separate file.
 */
export interface ScoreSheetModule {
  /**
   * Returns every item of `match.rounds`, with the `scores` that follow from the inputs. An
   * unchanged round must keep its identity. Seats are current here, and totals are not yet.
   */
  deriveRounds?: (match: Match) => Round[];
  /** The rows that count toward a round limit. */
  countCompletedRounds: (match: Match) => number;
  isEndRuleMet: (match: Match) => boolean;
  /** By seat, a value that ranks before the total, highest first. `null` if totals alone rank. */
  getRankPriorities?: (match: Match) => number[] | null;
}
