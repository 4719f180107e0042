import { useState } from 'react';
import { announceMessage, playSuccessHaptic } from '../../../components/feedback';
import { useShowToast } from '../../../components/Toast';
import { useConfirmSaved } from '../../../containers/useConfirmSaved';
import { type RoundChanges, createScores } from '../../../domain/match/roundEdits';
import { getPlayedRounds, type Match } from '../../../domain/records/match';
import type { Round } from '../../../domain/records/round';
import { useAppDispatch } from '../../../store/hooks';
import { saveRound, updateRound } from '../../../store/matches/matchThunks';
import { describeMatch } from '../../../formatters/matchText';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';

interface UndoStep {
  roundId: string;
  changes: RoundChanges;
}

export interface RoundActions {
  addRound: (points: number[]) => void;
  editRound: (round: Round, points: number[]) => void;
  deleteRound: (round: Round) => void;
  /** Absent while there is nothing to undo. */
  undoChange: (() => void) | undefined;
}

function getRoundNumber(match: Match, roundId: string): number {
  return getPlayedRounds(match).findIndex(({ id }) => id === roundId) + 1;
}

/** Changes the rounds of a live match, and remembers how to undo each change. */
export function useRoundActions({ match, profiles }: MatchView): RoundActions {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  const [undoSteps, setUndoSteps] = useState<UndoStep[]>([]);
  const lastStep = undoSteps.at(-1);

  function applyUndoStep(step: UndoStep): void {
    const editedMatch = dispatch(updateRound(match.id, step.roundId, step.changes));
    setUndoSteps((steps) => steps.filter((other) => other !== step));
    showToast(null);
    announceMessage(
      translate('matches.live.undone', { result: describeMatch(editedMatch, profiles) }),
    );
  }

  function confirmSave(editedMatch: Match, step: UndoStep): void {
    setUndoSteps([...undoSteps, step]);
    confirmSaved(() => {
      playSuccessHaptic();
      announceMessage(
        translate('matches.live.roundSaved', {
          number: getRoundNumber(editedMatch, step.roundId),
          result: describeMatch(editedMatch, profiles),
        }),
      );
    });
  }

  return {
    addRound(points) {
      const editedMatch = dispatch(saveRound(match.id, points));
      const round = editedMatch.rounds.at(-1);
      if (round) confirmSave(editedMatch, { roundId: round.id, changes: { deleted: true } });
    },
    editRound(round, points) {
      // `deleted: false` keeps the edit if another device deleted the round while it was open.
      const editedMatch = dispatch(
        updateRound(match.id, round.id, { scores: createScores(match, points), deleted: false }),
      );
      const scores = Object.fromEntries(
        match.participants.map(({ key }) => [key, round.scores[key]]),
      );
      confirmSave(editedMatch, { roundId: round.id, changes: { scores } });
    },
    deleteRound(round) {
      const step = { roundId: round.id, changes: { deleted: false } };
      dispatch(updateRound(match.id, round.id, { deleted: true }));
      setUndoSteps([...undoSteps, step]);
      showToast({
        message: translate('matches.live.roundDeleted', {
          number: getRoundNumber(match, round.id),
        }),
        action: { label: translate('common.undo'), onPress: () => applyUndoStep(step) },
      });
    },
    undoChange: lastStep && (() => applyUndoStep(lastStep)),
  };
}
