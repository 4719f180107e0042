import { useState } from 'react';
import { announceMessage, playSuccessHaptic } from '../../../components/feedback';
import { useShowToast } from '../../../components/Toast';
import { useConfirmSaved } from '../../../containers/useConfirmSaved';
import { editRound } from '../../../domain/match/roundEdits';
import {
  listRoundEdits,
  undoRoundEdits,
  type RoundVersions,
} from '../../../domain/match/roundUndo';
import type { EditContext } from '../../../domain/records/base';
import type { Match } from '../../../domain/records/match';
import { describeMatch } from '../../../formatters/matchText';
import { useAppDispatch } from '../../../store/hooks';
import { updateMatch, updateScores, type ScoreUpdate } from '../../../store/matches/matchThunks';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';

/** Receives the current match, which may hold entries that the screen has not shown yet. */
type ScoreEdit = (match: Match, context: EditContext) => Match;

interface UndoStep {
  status: Match['status'];
  edits: RoundVersions[];
}

export interface ScoreActions {
  /**
   * Applies `edit` to the rounds as one undo step, and once it is stored, plays a haptic and
   * announces `describe(result)`, where `result` is a sentence such as "Ana leads by 24". A full
   * match gets a toast instead, and the call returns false.
   */
  saveScores: (edit: ScoreEdit, describe: (result: string, match: Match) => string) => boolean;
  /** Shows `message` in a toast with Undo. */
  deleteRound: (roundId: string, message: string) => void;
  /** Absent while there is nothing to undo. */
  undoChange: (() => void) | undefined;
}

/** Every score sheet writes through this hook, in Live Match and in Match Detail. */
export function useScoreActions({ match, profiles }: MatchView): ScoreActions {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  const [undoSteps, setUndoSteps] = useState<UndoStep[]>([]);
  const lastStep = undoSteps.at(-1);

  function applyEdit(edit: ScoreEdit): ScoreUpdate | null {
    const update = dispatch(updateScores(match.id, edit));
    if (!update) showToast({ message: translate('matches.live.full') });
    return update;
  }

  function applyUndoStep(step: UndoStep): void {
    showToast(null);
    setUndoSteps((steps) => steps.filter((other) => other !== step));
    // Not through `updateScores`, since a full match accepts an undo.
    const revertedMatch = dispatch(
      updateMatch(match.id, (current, { now }) =>
        // A step from before the match ended must not change the confirmed result.
        current.status === step.status ? undoRoundEdits(current, step.edits, now) : current,
      ),
    );
    announceMessage(
      translate('matches.live.undone', { result: describeMatch(revertedMatch, profiles) }),
    );
  }

  function recordUndoStep({ previousMatch, match: editedMatch }: ScoreUpdate): UndoStep {
    const step = { status: editedMatch.status, edits: listRoundEdits(previousMatch, editedMatch) };
    if (step.edits.length > 0) setUndoSteps((steps) => [...steps, step]);
    return step;
  }

  function offerUndo(message: string, step: UndoStep): void {
    showToast({
      message,
      action: { label: translate('common.undo'), onPress: () => applyUndoStep(step) },
    });
  }

  return {
    saveScores(edit, describe) {
      const update = applyEdit(edit);
      if (!update) return false;
      const step = recordUndoStep(update);
      confirmSaved(() => {
        const message = describe(describeMatch(update.match, profiles), update.match);
        playSuccessHaptic();
        // Match Detail has no undo button in its header.
        if (step.status === 'active' || step.edits.length === 0) announceMessage(message);
        else offerUndo(message, step);
      });
      return true;
    },
    deleteRound(roundId, message) {
      const update = applyEdit((current, { now }) =>
        editRound(current, roundId, { deleted: true }, now),
      );
      if (update) offerUndo(message, recordUndoStep(update));
    },
    undoChange: lastStep && (() => applyUndoStep(lastStep)),
  };
}
