import { getPlayedRounds, type Match } from '../records/match';
import type { RoundsSettings } from '../records/scoreSheet';
import { getPresentParticipants, isGameRuleMet } from './shared';
import type { ScoreSheetModule } from './types';

/** Empty for a match on another kind of score sheet. */
export function getRoundsSettings({
  ruleSnapshot: { scoreSheet },
}: Match): Partial<RoundsSettings> {
  return scoreSheet.kind === 'rounds' ? scoreSheet : {};
}

/** Returns the indexes of the played rounds in which the participant made a phase. */
export function listPhaseRoundIndexes(match: Match, key: string): number[] {
  return getPlayedRounds(match).flatMap(({ scores }, index) =>
    scores[key]?.isPhaseMade ? [index] : [],
  );
}

/** More phases rank first, and among those who made them all, the earlier round does. */
function getRankPriorities(match: Match): number[] | null {
  const { phaseCount } = getRoundsSettings(match);
  if (phaseCount === undefined) return null;
  return match.participants.map(({ key }) => {
    const roundIndexes = listPhaseRoundIndexes(match, key);
    const lastPhaseIndex = roundIndexes[phaseCount - 1];
    if (lastPhaseIndex === undefined) return roundIndexes.length;
    const laterRoundCount = match.rounds.length - lastPhaseIndex;
    return phaseCount + laterRoundCount;
  });
}

function countCompletedRounds(match: Match): number {
  return getPlayedRounds(match).length;
}

function isEndRuleMet(match: Match): boolean {
  const { phaseCount } = getRoundsSettings(match);
  const isLastPhaseMade =
    phaseCount !== undefined &&
    getPresentParticipants(match).some(
      ({ key }) => listPhaseRoundIndexes(match, key).length >= phaseCount,
    );
  return isLastPhaseMade || isGameRuleMet(match, countCompletedRounds(match));
}

/** The sums that a round of `participantCount` scores can have, the usual one first. */
export function getExpectedSums(match: Match, participantCount: number): number[] {
  const { moonPoints } = getRoundsSettings(match);
  const moonSums = moonPoints ? [moonPoints, moonPoints * (participantCount - 1), -moonPoints] : [];
  return [...new Set([...moonSums, ...match.ruleSnapshot.expectedRoundSums])];
}

export const roundsModule: ScoreSheetModule = {
  countCompletedRounds,
  isEndRuleMet,
  getRankPriorities,
};
