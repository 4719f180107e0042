import { useCallback, useState, type ReactElement } from 'react';
import { EMPTY_DRAFT, type HandDraft } from '../../../../domain/scoreSheets/bidsDraft';
import { parseHandIndex, type HandHistory } from '../../../../domain/scoreSheets/bidsHands';
import { useOpenRound } from '../../entry/useOpenRound';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { RoundEditor } from '../rounds/RoundEditor';
import { HandSheet } from './HandSheet';
import type { HandTarget } from './useHandEntry';

interface HandEditor {
  openHand: (target: HandTarget) => void;
  /** Opens a row of the table, which can also hold points alone, such as a starting score. */
  openRound: (roundId: string, seat: number) => void;
  /** `null` while no sheet is open. */
  sheet: ReactElement | null;
}

/** Keeps the draft of each hand, so that a sheet that was dismissed by accident loses nothing. */
export function useHandEditor(
  view: MatchView,
  history: HandHistory,
  actions: ScoreActions,
): HandEditor {
  const [target, setTarget] = useState<HandTarget | null>(null);
  const [drafts, setDrafts] = useState<Record<number, HandDraft>>({});
  const { target: pointsTarget, openRound: openPoints, closeRound } = useOpenRound();

  const openRound = useCallback(
    (roundId: string, seat: number) => {
      const handIndex = parseHandIndex(roundId);
      if (handIndex === null) openPoints(roundId, seat);
      else setTarget({ handIndex, seat });
    },
    [openPoints],
  );

  const handSheet = target && (
    <HandSheet
      view={view}
      hand={history.getHand(target.handIndex)}
      target={target}
      actions={actions}
      draft={drafts[target.handIndex] ?? EMPTY_DRAFT}
      onChangeDraft={(draft) => setDrafts({ ...drafts, [target.handIndex]: draft })}
      onClose={() => setTarget(null)}
    />
  );
  const pointsSheet = pointsTarget && (
    <RoundEditor view={view} target={pointsTarget} actions={actions} onClose={closeRound} />
  );
  return { openHand: setTarget, openRound, sheet: handSheet ?? pointsSheet };
}
