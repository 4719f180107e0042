import type { PlayableGame } from '../games/templates';
import type { GameRules } from '../records/game';
import type { Match } from '../records/match';
import type { DateOrder } from './dates';
import type { Adjustment, SkippedRow } from './importReport';
import type { ReadingQuestion } from './readingQuestion';
import type { DecimalSeparator } from './scores';

export interface ImportedPlayer {
  id: string;
  name: string;
  color?: string;
  icon?: string;
  archived?: boolean;
}

export interface ImportedGame extends PlayableGame {
  archived?: boolean;
}

/** Only Tallycup's own export has an `id`, and only a CSV file has a `name`. */
export interface ImportedTeam {
  id?: string;
  name?: string;
  archived?: boolean;
}

export interface ImportedParticipant {
  id: string;
  players: ImportedPlayer[];
  playerNames: string[];
  team: ImportedTeam | null;
  total: number | null;
  isWinner: boolean;
}

export interface ImportedMatch extends Pick<
  Match,
  'id' | 'startedAt' | 'endedAt' | 'status' | 'notes'
> {
  /** `game` and `rules` are `null` while a question about the game is open. */
  game: ImportedGame | null;
  rules: GameRules | null;
  participants: ImportedParticipant[];
  /** The whole match of a Tallycup export, with the file's ids. Other files have only totals. */
  record: Match | null;
}

export type WinDirection = 'highest' | 'lowest';

/** A question is open while its `answer` is `null`. A question that does not arise is `null`. */
export interface ImportQuestions {
  dateOrder: ReadingQuestion<DateOrder> | null;
  decimalSeparator: ReadingQuestion<DecimalSeparator> | null;
  /** The game of the matches that name none. */
  game: { answer: PlayableGame | null } | null;
  winDirections: { gameId: string; gameName: string; answer: WinDirection | null }[];
  playerColumns: { index: number; header: string; isPlayer: boolean }[];
}

export interface ImportAnswers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  gameId?: string;
  winDirectionByGameId?: Record<string, WinDirection>;
  playerColumnIndexes?: number[];
}

export interface ImportOptions extends ImportAnswers {
  /** The games that a name in the file can refer to. */
  knownGames: readonly PlayableGame[];
}

/** While a question is open, `matches` is provisional and must not be stored. */
export interface ImportFile {
  format: 'bgStats' | 'matchRows' | 'participantRows' | 'tallycup';
  matches: ImportedMatch[];
  skippedRows: SkippedRow[];
  adjustments: Adjustment[];
  questions: ImportQuestions;
}

export const NO_QUESTIONS: ImportQuestions = {
  dateOrder: null,
  decimalSeparator: null,
  game: null,
  winDirections: [],
  playerColumns: [],
};

export function countOpenQuestions(questions: ImportQuestions): number {
  const { dateOrder, decimalSeparator, game, winDirections } = questions;
  return [dateOrder, decimalSeparator, game, ...winDirections].filter(
    (question) => question?.answer === null,
  ).length;
}
