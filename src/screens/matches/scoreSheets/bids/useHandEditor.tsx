import isEqual from 'fast-deep-equal';
import { useCallback, useState, type ReactElement } from 'react';
import type { Round } from '../../../../domain/records/round';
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

interface KeptDraft {
  draft: HandDraft;
  /** The hand's tricks when its sheet closed. The draft is stale once they differ. */
  savedTricks: Round['tricks'];
}

/** Keeps the draft of each hand, so that a sheet that was dismissed by accident loses nothing. */
export function useHandEditor(
  view: MatchView,
  history: HandHistory,
  actions: ScoreActions,
): HandEditor {
  const [target, setTarget] = useState<HandTarget | null>(null);
  const [drafts, setDrafts] = useState<Record<number, KeptDraft>>({});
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
  const savedTricks = hand?.round?.tricks ?? {};
  const kept = hand && drafts[hand.index];
  const handSheet = hand && (
    <HandSheet
      view={view}
      hand={hand}
      target={target}
      actions={actions}
      initialDraft={kept && isEqual(kept.savedTricks, savedTricks) ? kept.draft : EMPTY_DRAFT}
      onClose={(draft) => {
        setDrafts({ ...drafts, [hand.index]: { draft, savedTricks } });
        setTarget(null);
      }}
    />
  );
  const pointsSheet = pointsTarget && (
    <RoundEditor view={view} target={pointsTarget} actions={actions} onClose={closeRound} />
  );
  return { openHand: setTarget, openRound, sheet: handSheet ?? pointsSheet };
}
