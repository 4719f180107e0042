// Forms the participants of a match, as individuals or teams, from its players' results.
import { groupByKey } from '../groupByKey';
import {
  MAX_PARTICIPANT_COUNT,
  MAX_RECORDED_TOTAL,
  MAX_TEAM_SIZE,
  MIN_PARTICIPANT_COUNT,
  MIN_TEAM_SIZE,
} from '../limits';
import { RowError, type ImportReport } from './importReport';
import { roundScore, sumScores } from './scores';
import type { ImportedParticipant, ImportedPlayer } from './types';

interface Result extends Pick<ImportedParticipant, 'roundPoints' | 'rank' | 'isWinner'> {
  /** Not yet rounded, so that rounding creates no tie. */
  score: number | null;
}

/** One player's result as a file states it. */
export interface PlayerResult extends Result {
  player: ImportedPlayer;
  /** Empty outside a team. */
  teamKey: string;
  teamName?: string;
}

export type DraftParticipant = Result & Pick<ImportedParticipant, 'players' | 'team'>;

export function isValidTeamSize(memberCount: number): boolean {
  return memberCount >= MIN_TEAM_SIZE && memberCount <= MAX_TEAM_SIZE;
}

function listScoredMembers(members: PlayerResult[]): PlayerResult[] {
  return members.filter(({ score }) => score !== null);
}

/** Files repeat a team's score for each member, unless they give each member's own score. */
function createTeamParticipants(teams: PlayerResult[][], report: ImportReport): DraftParticipant[] {
  const hasMemberScores = teams.some(
    (members) => new Set(listScoredMembers(members).map(({ score }) => score)).size > 1,
  );
  return teams.map((members) => {
    const scoredMembers = listScoredMembers(members);
    const countedMembers = hasMemberScores ? scoredMembers : scoredMembers.slice(0, 1);
    const scores = countedMembers.map(({ score }) => score);
    const score = sumScores(scores);
    if (score !== null && scores.length > 1)
      report.addRowAdjustment('teamScoresAdded', scores.join(' + '), String(roundScore(score)));
    return {
      players: members.map(({ player }) => player),
      team: { name: members[0]?.teamName },
      score,
      roundPoints: members[0]?.roundPoints?.map((_, roundIndex) =>
        sumScores(countedMembers.map(({ roundPoints }) => roundPoints?.[roundIndex])),
      ),
      rank: members.find(({ rank }) => rank !== undefined)?.rank,
      isWinner: members.some(({ isWinner }) => isWinner),
    };
  });
}

function createIndividualParticipant(result: PlayerResult): DraftParticipant {
  const { player, score, roundPoints, rank, isWinner } = result;
  return { players: [player], team: null, score, roundPoints, rank, isWinner };
}

function checkScore(score: number | null, report: ImportReport): void {
  if (score === null) return;
  if (Number.isNaN(score) || Math.abs(score) > MAX_RECORDED_TOTAL)
    throw new RowError('scoreTooLarge', String(score));
  if (Number.isInteger(score)) return;
  // Drops the floating-point error of a sum such as 0.1 + 0.2.
  const originalScore = Number(score.toFixed(6));
  report.addRowAdjustment('scoreRounded', String(originalScore), String(roundScore(score)));
}

/** Forms teams if there are at least two and each has a valid size; otherwise individuals. */
export function createParticipants(
  results: readonly PlayerResult[],
  report: ImportReport,
): DraftParticipant[] {
  const teams = [...groupByKey(results, ({ teamKey }) => teamKey).values()];
  const hasValidTeams =
    results.every(({ teamKey }) => teamKey !== '') &&
    teams.every((members) => isValidTeamSize(members.length));
  if (teams.length > 1 && !hasValidTeams) report.addRowAdjustment('teamsDropped');

  const participants =
    teams.length > 1 && hasValidTeams
      ? createTeamParticipants(teams, report)
      : results.map(createIndividualParticipant);
  if (participants.length < MIN_PARTICIPANT_COUNT) throw new RowError('tooFewParticipants');
  if (participants.length > MAX_PARTICIPANT_COUNT)
    throw new RowError('tooManyParticipants', String(participants.length));
  for (const { score, roundPoints } of participants)
    for (const points of roundPoints ?? [score]) checkScore(points, report);
  return participants;
}
