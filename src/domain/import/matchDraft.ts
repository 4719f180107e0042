import type { PlayableGame } from '../games/templates';
import { groupByKey } from '../groupByKey';
import {
  MAX_NOTES_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MAX_TEAM_SIZE,
  MIN_PARTICIPANT_COUNT,
  MIN_TEAM_SIZE,
  MAX_RECORDED_TOTAL,
} from '../limits';
import { getNameKey, truncateText } from '../names';
import { isWithinLength } from '../textLength';
import { DEFAULT_RULES, type GameRules } from '../records/game';
import { getLeaderSeats } from '../scoring';
import { deriveChildId } from './ids';
import { RowError, type ImportReport } from './importReport';
import { roundScore } from './scores';
import type {
  ImportedGame,
  ImportedMatch,
  ImportedPlayer,
  ImportedTeam,
  WinDirection,
} from './types';

/** One player's result as a file states it. */
export interface PlayerResult {
  player: ImportedPlayer;
  score: number | null;
  isWinner: boolean;
  /** Empty outside a team. */
  teamKey: string;
  teamName?: string;
}

interface DraftParticipant {
  players: ImportedPlayer[];
  team: ImportedTeam | null;
  /** Not yet rounded, so that rounding creates no tie. */
  score: number | null;
  isWinner: boolean;
}

/** A match of totals whose game may still be unknown. */
export interface MatchDraft extends Pick<
  ImportedMatch,
  'id' | 'startedAt' | 'endedAt' | 'status' | 'notes'
> {
  participants: DraftParticipant[];
  /** If false, the game's rule decides the winners. */
  statesWinners: boolean;
}

export function createOpenEndedRules(direction: WinDirection): GameRules {
  return { ...DEFAULT_RULES, winRule: `${direction}_open_ended`, allowNegative: true };
}

/** Finds the game that an earlier import created under `id`, or else one of the same name. */
export function createGameFinder(
  games: readonly PlayableGame[],
): (game: { id: string; name: string }) => PlayableGame | undefined {
  const gamesById = new Map(games.map((game) => [game.id, game]));
  const gamesByName = new Map([...games].reverse().map((game) => [getNameKey(game.name), game]));
  return ({ id, name }) => gamesById.get(id) ?? gamesByName.get(getNameKey(name));
}

function checkParticipantCount(count: number): void {
  if (count < MIN_PARTICIPANT_COUNT) throw new RowError('tooFewParticipants');
  if (count > MAX_PARTICIPANT_COUNT) throw new RowError('tooManyParticipants', String(count));
}

export function isValidTeamSize(memberCount: number): boolean {
  return memberCount >= MIN_TEAM_SIZE && memberCount <= MAX_TEAM_SIZE;
}

export function groupItems<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[][] {
  return [...groupByKey(items, getKey).values()];
}

function createTeamParticipant(members: PlayerResult[], report: ImportReport): DraftParticipant {
  const scores = members.map(({ score }) => score).filter((score) => score !== null);
  // Files repeat a team's score for each member. Scores that differ are the members' shares.
  let score = scores[0] ?? null;
  if (new Set(scores).size > 1) {
    score = scores.reduce((sum, share) => sum + share);
    report.addRowAdjustment('teamScoresAdded', scores.join(' + '), String(roundScore(score)));
  }
  return {
    players: members.map(({ player }) => player),
    team: { name: members[0]?.teamName },
    score,
    isWinner: members.some(({ isWinner }) => isWinner),
  };
}

/** Forms teams if there are at least two and each has a valid size; otherwise individuals. */
export function createParticipants(
  results: readonly PlayerResult[],
  report: ImportReport,
): DraftParticipant[] {
  const teams = groupItems(results, ({ teamKey }) => teamKey);
  const hasValidTeams =
    results.every(({ teamKey }) => teamKey !== '') &&
    teams.every((members) => isValidTeamSize(members.length));
  if (teams.length > 1 && !hasValidTeams) report.addRowAdjustment('teamsDropped');

  const participants =
    teams.length > 1 && hasValidTeams
      ? teams.map((members) => createTeamParticipant(members, report))
      : results.map(({ player, score, isWinner }) => ({
          players: [player],
          team: null,
          score,
          isWinner,
        }));
  checkParticipantCount(participants.length);
  for (const { score } of participants) {
    if (score === null) continue;
    if (!(Math.abs(score) <= MAX_RECORDED_TOTAL))
      throw new RowError('scoreTooLarge', String(score));
    if (!Number.isInteger(score))
      report.addRowAdjustment('scoreRounded', String(+score.toFixed(6)), String(roundScore(score)));
  }
  return participants;
}

export function limitNotes(notes: string, report: ImportReport): string {
  if (isWithinLength(notes, MAX_NOTES_LENGTH)) return notes;
  report.addRowAdjustment('notesShortened');
  return truncateText(notes, MAX_NOTES_LENGTH);
}

export function getLeadingSeats(draft: MatchDraft, rules: GameRules): number[] {
  return getLeaderSeats(
    rules,
    draft.participants.map(({ score }) => score),
  );
}

export function completeDraft(
  draft: MatchDraft,
  game: ImportedGame | null,
  rules: GameRules | null,
): ImportedMatch {
  const { statesWinners, ...fields } = draft;
  const leaderSeats = rules && !statesWinners ? getLeadingSeats(draft, rules) : [];
  const participants = draft.participants.map(({ players, team, score, isWinner }, seat) => ({
    id: deriveChildId(draft.id, 'participant', seat),
    players,
    playerNames: players.map(({ name }) => name),
    team,
    total: score === null ? null : roundScore(score),
    isWinner: draft.status === 'finished' && (isWinner || leaderSeats.includes(seat)),
  }));
  return {
    ...fields,
    game,
    rules,
    participants,
    record: null,
  };
}
