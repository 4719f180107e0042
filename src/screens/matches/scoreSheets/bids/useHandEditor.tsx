import { useCallback, useState, type ReactElement } from 'react';
import { parseHandIndex, type HandHistory } from '../../../../domain/scoreSheets/bidsHands';
import { useOpenRound } from '../../entry/useOpenRound';
import { useRoundDrafts } from '../../entry/useRoundDrafts';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { RoundEditor } from '../rounds/RoundEditor';
import type { HandTarget } from './handSelection';
import { HandSheet } from './HandSheet';

interface HandEditor {
  openHand: (target: HandTarget) => void;
  /** Opens a row of the table, which can also hold points alone, such as a starting score. */
  openRound: (roundId: string, seat: number) => void;
  /** `null` while no sheet is open. */
  sheet: ReactElement | null;
}

export function useHandEditor(
  view: MatchView,
  history: HandHistory,
  actions: ScoreActions,
): HandEditor {
  const [target, setTarget] = useState<HandTarget | null>(null);
  const drafts = useRoundDrafts(view.match);
  const { target: pointsTarget, openRound: openPoints, closeRound } = useOpenRound();

  const openRound = useCallback(
    (roundId: string, seat: number) => {
      const handIndex = parseHandIndex(roundId);
      if (handIndex === null) openPoints(roundId, seat);
      else setTarget({ handIndex, seat });
    },
    [openPoints],
  );

  const hand = target && history.getHand(target.handIndex);
  const handSheet = hand && (
    <HandSheet
      view={view}
      hand={hand}
      target={target}
      actions={actions}
      drafts={drafts}
      onClose={() => setTarget(null)}
    />
  );
  const pointsSheet = pointsTarget && (
    <RoundEditor view={view} target={pointsTarget} actions={actions} onClose={closeRound} />
  );
  return { openHand: setTarget, openRound, sheet: handSheet ?? pointsSheet };
}
