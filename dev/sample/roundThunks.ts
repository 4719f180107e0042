// The edits that Live Match passes to `updateScores`, for tests and benchmarks without a screen.
import { addRound, editRound, type RoundChanges } from '../../src/domain/match/roundEdits';
import { updateScores, type ScoreUpdate } from '../../src/store/matches/matchThunks';
import type { AppThunk } from '../../src/store/types';

export function saveRound(matchId: string, points: number[]): AppThunk<ScoreUpdate | null> {
  return updateScores(matchId, (match, context) => addRound(match, points, context));
}

export function updateRound(
  matchId: string,
  roundId: string,
  changes: RoundChanges,
): AppThunk<ScoreUpdate | null> {
  return updateScores(matchId, (match, { now }) => editRound(match, roundId, changes, now));
}
