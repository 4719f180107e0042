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
  ImportedParticipant,
  ImportedPlayer,
  ImportedTeam,
  WinDirection,
  KnownGame,
} from './types';

/** One player's result as a file states it. */
export interface PlayerResult extends Pick<ImportedParticipant, 'roundPoints' | 'rank'> {
  player: ImportedPlayer;
  score: number | null;
  isWinner: boolean;
  /** Empty outside a team. */
  teamKey: string;
  teamName?: string;
}

interface DraftParticipant extends Pick<ImportedParticipant, 'roundPoints' | 'rank'> {
  players: ImportedPlayer[];
  team: ImportedTeam | null;
  /** Not yet rounded, so that rounding creates no tie. */
  score: number | null;
  isWinner: boolean;
}

/** A match whose game may still be unknown. */
export interface MatchDraft extends Pick<
  ImportedMatch,
  'id' | 'formerId' | 'startedAt' | 'endedAt' | 'status' | 'notes'
> {
  participants: DraftParticipant[];
  /** If false, the game's rule decides the winners. */
  statesWinners: boolean;
}

export function createOpenEndedRules(direction: WinDirection): GameRules {
  return { ...DEFAULT_RULES, winRule: `${direction}_open_ended`, allowNegative: true };
}

/** By name key. A stored name wins over a displayed one, and an earlier game over a later one. */
export function indexGamesByName(games: readonly KnownGame[]): Map<string, PlayableGame> {
  const reversedGames = [...games].reverse();
  return new Map([
    ...reversedGames.map((game) => [getNameKey(game.displayName ?? game.name), game] as const),
    ...reversedGames.map((game) => [getNameKey(game.name), game] as const),
  ]);
}

/** Finds the game that an earlier import created under `id`, or else one of the same name. */
export function createGameFinder(
  games: readonly KnownGame[],
): (game: { id: string; name: string }) => PlayableGame | undefined {
  const gamesById = new Map(games.map((game) => [game.id, game]));
  const gamesByName = indexGamesByName(games);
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

/** Files repeat a team's score for each member. Scores that differ are the members' shares. */
function createTeamParticipant(members: PlayerResult[], report: ImportReport): DraftParticipant {
  const scores = members.map(({ score }) => score).filter((score) => score !== null);
  const hasShares = new Set(scores).size > 1;
  const combineScores = (values: (number | null | undefined)[]): number | null => {
    const numbers = values.filter((value) => typeof value === 'number');
    return numbers.length > 0 ? numbers.reduce((sum, share) => sum + share) : null;
  };
  const scorers = hasShares ? members : members.filter(({ score }) => score !== null).slice(0, 1);
  const score = combineScores(scorers.map((member) => member.score));
  if (hasShares)
    report.addRowAdjustment('teamScoresAdded', scores.join(' + '), String(roundScore(score ?? 0)));
  return {
    players: members.map(({ player }) => player),
    team: { name: members[0]?.teamName },
    score,
    roundPoints: members[0]?.roundPoints?.map((_, round) =>
      combineScores(scorers.map(({ roundPoints }) => roundPoints?.[round])),
    ),
    rank: members.find(({ rank }) => rank !== undefined)?.rank,
    isWinner: members.some(({ isWinner }) => isWinner),
  };
}

function checkScore(score: number | null, report: ImportReport): void {
  if (score === null) return;
  if (!(Math.abs(score) <= MAX_RECORDED_TOTAL)) throw new RowError('scoreTooLarge', String(score));
  if (!Number.isInteger(score))
    report.addRowAdjustment('scoreRounded', String(+score.toFixed(6)), String(roundScore(score)));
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
      : results.map(({ player, score, roundPoints, rank, isWinner }) => ({
          players: [player],
          team: null,
          score,
          roundPoints,
          rank,
          isWinner,
        }));
  checkParticipantCount(participants.length);
  for (const { score, roundPoints } of participants)
    for (const points of roundPoints ?? [score]) checkScore(points, report);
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
  const { id, formerId, startedAt, endedAt, status, notes, statesWinners } = draft;
  const leaderSeats = rules && !statesWinners ? getLeadingSeats(draft, rules) : [];
  const participants = draft.participants.map((participant, seat): ImportedParticipant => {
    const { players, team, score, rank, isWinner } = participant;
    const roundPoints = participant.roundPoints?.map((points) => points && roundScore(points));
    const total = roundPoints?.reduce<number>((sum, points) => sum + (points ?? 0), 0) ?? score;
    return {
      id: deriveChildId(id, 'participant', seat),
      players,
      playerNames: players.map(({ name }) => name),
      team,
      total: score === null ? null : roundScore(total ?? 0),
      roundPoints,
      rank,
      isWinner: status === 'finished' && (isWinner || leaderSeats.includes(seat)),
    };
  });
  return {
    id,
    formerId,
    startedAt,
    endedAt,
    status,
    notes,
    game,
    rules,
    participants,
    record: null,
  };
}
