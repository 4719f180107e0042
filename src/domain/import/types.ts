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
  /** By round index, if the file has rounds. */
  roundPoints?: (number | null)[];
  /** The finishing position, if the file states one. */
  rank?: number;
  isWinner: boolean;
}

export interface ImportedMatch extends Pick<
  Match,
  'id' | 'startedAt' | 'endedAt' | 'status' | 'notes'
> {
  /** The id that version 1 gave the same row, where that differs. */
  formerId?: string;
  /** `game` and `rules` are `null` while a question about the game is open. */
  game: ImportedGame | null;
  rules: GameRules | null;
  participants: ImportedParticipant[];
  /** The whole match of a Tallycup export, with the file's ids. */
  record: Match | null;
}

export type WinDirection = 'highest' | 'lowest';

export const COLUMN_ROLES = [
  'playerScores',
  'seatName',
  'seatScore',
  'seatWin',
  'winner',
  'rank',
  'team',
  'date',
  'time',
  'game',
  'match',
  'round',
  'notes',
  'ignored',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface SheetColumn {
  index: number;
  header: string;
  samples: string[];
  role: ColumnRole;
}

/** What the numbers in a sheet's score cells are. */
export type ScoreMeaning = 'points' | 'ranks' | 'runningTotals';

export type CorrectionAnswer = 'skip' | 'add';

/** A question is open while its `answer` is `null`. A question that does not arise is `null`. */
export interface ImportQuestions {
  /** Which of these columns is the score, or what they hold. Answered once each has a chosen role. */
  columns: { kind: 'score' | 'roles'; indexes: number[]; answer: true | null } | null;
  /** Who played, in a sheet that only names the winners. */
  players: { choices: string[]; answer: string[] | null } | null;
  scoreMeaning: {
    alternative: Exclude<ScoreMeaning, 'points'>;
    answer: ScoreMeaning | null;
  } | null;
  /** A time on the day of a sheet without dates. */
  date: { answer: number | null } | null;
  /** The year of `example`, the first date that has none. */
  year: { example: string; answer: number | null } | null;
  dateOrder: ReadingQuestion<DateOrder> | null;
  decimalSeparator: ReadingQuestion<DecimalSeparator> | null;
  /** The game of the matches that name none. */
  game: { answer: PlayableGame | null } | null;
  winDirections: { gameId: string; gameName: string; answer: WinDirection | null }[];
  /** Whether to skip these matches as corrections of stored ones, or to add them. */
  corrections: { matches: ImportedMatch[]; answer: CorrectionAnswer | null } | null;
}

export interface ImportAnswers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  gameId?: string;
  winDirectionByGameId?: Record<string, WinDirection>;
  roleByColumnIndex?: Record<number, ColumnRole>;
  playerNames?: string[];
  scoreMeaning?: ScoreMeaning;
  date?: number;
  year?: number;
  corrections?: CorrectionAnswer;
}

export interface KnownGame extends PlayableGame {
  /** A ready-made game's name in the app's language, which a file can use too. */
  displayName?: string;
}

export interface ImportOptions extends ImportAnswers {
  /** The games that a name in the file can refer to. */
  knownGames: readonly KnownGame[];
  knownPlayerNames: readonly string[];
}

/** While a question is open, `matches` is provisional and must not be stored. */
export interface ImportFile {
  format: 'bgStats' | 'spreadsheet' | 'tallycup';
  matches: ImportedMatch[];
  skippedRows: SkippedRow[];
  adjustments: Adjustment[];
  /** A spreadsheet's columns that have content. */
  columns: SheetColumn[];
  questions: ImportQuestions;
}

export const NO_QUESTIONS: ImportQuestions = {
  dateOrder: null,
  decimalSeparator: null,
  game: null,
  winDirections: [],
  columns: null,
  players: null,
  scoreMeaning: null,
  date: null,
  year: null,
  corrections: null,
};

export function countOpenQuestions({ winDirections, ...questions }: ImportQuestions): number {
  return [...Object.values(questions), ...winDirections].filter(
    (question) => question?.answer === null,
  ).length;
}

/** False while an open question can still change the dates of the matches. */
export function areDatesKnown({ date, year, dateOrder }: ImportQuestions): boolean {
  return [date, year, dateOrder].every((question) => question?.answer !== null);
}
