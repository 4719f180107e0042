import { useState } from 'react';
import { announceMessage } from '../../../../components/feedback';
import type { KeypadKey } from '../../../../components/Keypad';
import {
  applyFieldKey,
  evaluateEntry,
  type EntryField,
} from '../../../../domain/match/keypadEntry';
import {
  findHandError,
  listChangedInputs,
  listPlayerInputs,
  type HandDraft,
  type HandError,
  type PlayerInputs,
} from '../../../../domain/scoreSheets/bidsDraft';
import {
  parseHandDraft,
  serializeHandDraft,
} from '../../../../domain/scoreSheets/bidsDraftStorage';
import { saveHandInputs } from '../../../../domain/scoreSheets/bidsEdits';
import { isTrickSumExpected } from '../../../../domain/scoreSheets/bidsFormulas';
import { getHandId, type Hand } from '../../../../domain/scoreSheets/bidsHands';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import { listHandPlayers } from '../../../../domain/scoreSheets/bidsPlayers';
import { sumBy } from '../../../../domain/sumBy';
import { translate } from '../../../../translations/translate';
import type { DraftStore } from '../../entry/useRoundDrafts';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { describeBid, getHandTerm, getPlayerName, type Bid } from './bidText';
import {
  getFirstPendingSelection,
  getInitialSelection,
  isPending,
  type HandStep,
  type HandTarget,
} from './handSelection';

export interface HandEntryProps {
  view: MatchView;
  hand: Hand;
  target: HandTarget;
  actions: ScoreActions;
  drafts: DraftStore;
  onClose: () => void;
}

export interface HandEntry {
  draft: HandDraft;
  /** In bidding order. */
  players: PlayerInputs[];
  /** Absent if everyone has left. */
  selectedPlayer: PlayerInputs | undefined;
  step: HandStep;
  /** Shown once the user has tried to save. */
  error: HandError | null;
  /** The sum of the tricks, while the user is warned of it. */
  unexpectedSum: number | null;
  selectStep: (step: HandStep) => void;
  selectPlayer: (memberKey: string) => void;
  enterBid: (bid: Bid) => void;
  enterTricks: (tricks: number) => void;
  pressBonusKey: (key: KeypadKey) => void;
  saveHand: () => void;
  removeHand: () => void;
  /** Also closes the sheet. */
  discardDraft: () => void;
}

const ERROR_STEPS: Record<HandError['kind'], HandStep> = {
  missingBid: 'bids',
  bidTooHigh: 'bids',
  missingTricks: 'tricks',
  tricksTooHigh: 'tricks',
  bonusTooLarge: 'bonus',
};

/** The bids of the hand in play are saved one by one. Everything else is saved with the hand. */
export function useHandEntry(props: HandEntryProps): HandEntry {
  const { view, hand, target, actions, drafts, onClose } = props;
  const handId = getHandId(hand.index);
  const [draft, setDraft] = useState(() => parseHandDraft(drafts.getDraft(handId), hand.round));
  const { match, profiles } = view;
  const { formula } = getBidsSettings(match.ruleSnapshot);
  const players = listPlayerInputs(hand, listHandPlayers(match, hand), draft);
  const [selection, setSelection] = useState(() => getInitialSelection(players, target));
  const [closesAfterBids] = useState(selection.step === 'bids');
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [warnedSum, setWarnedSum] = useState<number | null>(null);

  const { step } = selection;
  const selectedIndex = Math.max(
    0,
    players.findIndex(({ memberKey }) => memberKey === selection.memberKey),
  );
  const selectedPlayer = players[selectedIndex];
  const followingPlayers = [
    ...players.slice(selectedIndex + 1),
    ...players.slice(0, selectedIndex),
  ];
  const nextPending = followingPlayers.find((player) => isPending(player, step));
  const nextPlayer = nextPending ?? players[selectedIndex + 1];
  const error = findHandError(players, hand.size);
  const trickSum = sumBy(players, ({ tricks = 0 }) => tricks);
  const textValues = { number: hand.index + 1 };

  function updateDraft(changes: Partial<HandDraft>): void {
    const editedDraft = { ...draft, ...changes };
    setDraft(editedDraft);
    drafts.setDraft(handId, serializeHandDraft(editedDraft, hand.round));
  }

  function discardDraft(): void {
    drafts.setDraft(handId, undefined);
    onClose();
  }

  function selectPlayer(memberKey: string | undefined): void {
    setSelection({ step, memberKey: memberKey ?? selection.memberKey });
  }

  function enterBid(bid: Bid): void {
    if (!selectedPlayer) return;
    const bids = { [selectedPlayer.memberKey]: bid };
    if (hand.isComplete) {
      updateDraft({ bids: { ...draft.bids, ...bids } });
    } else {
      const message = translate(nextPending ? 'bids.nextBid' : 'bids.bidSaved', {
        name: getPlayerName(profiles, selectedPlayer),
        bid: describeBid(formula, bid),
        nextName: nextPending ? getPlayerName(profiles, nextPending) : '',
      });
      const isSaved = actions.saveScores(
        (current, { now }) => saveHandInputs(current, hand.index, { bids }, now),
        () => message,
      );
      if (!isSaved || (closesAfterBids && !nextPending)) onClose();
    }
    selectPlayer(nextPlayer?.memberKey);
  }

  function enterTricks(tricks: number): void {
    if (!selectedPlayer) return;
    updateDraft({ tricks: { ...draft.tricks, [selectedPlayer.memberKey]: tricks } });
    selectPlayer(nextPlayer?.memberKey);
    announceMessage(
      translate(nextPlayer ? 'bids.nextTricks' : 'bids.lastTricks', {
        name: getPlayerName(profiles, selectedPlayer),
        tricks,
        nextName: nextPlayer ? getPlayerName(profiles, nextPlayer) : '',
      }),
    );
  }

  function pressBonusKey(key: KeypadKey): void {
    if (!selectedPlayer) return;
    if (key === 'action') {
      selectPlayer((nextPending ?? followingPlayers[0])?.memberKey);
      return;
    }
    const { memberKey, bonus } = selectedPlayer;
    const storedField: EntryField = { text: String(bonus), selection: 'all' };
    const bonusField = applyFieldKey(selection.bonusField ?? storedField, key);
    setSelection({ step, memberKey, bonusField });
    const bonuses = { ...draft.bonuses, [memberKey]: evaluateEntry(bonusField.text) };
    updateDraft({ bonuses });
  }

  function saveHand(): void {
    setHasTriedToSave(true);
    if (error) {
      setSelection({ step: ERROR_STEPS[error.kind], memberKey: error.player.memberKey });
    } else if (!isTrickSumExpected(formula, trickSum, hand.size) && trickSum !== warnedSum) {
      setWarnedSum(trickSum);
    } else {
      const inputs = listChangedInputs(players, draft);
      const isSaved = actions.saveScores(
        (current, { now }) => saveHandInputs(current, hand.index, inputs, now),
        (result) => translate(`bids.${getHandTerm(match)}.saved`, { ...textValues, result }),
      );
      if (isSaved) discardDraft();
      else onClose();
    }
  }

  function removeHand(): void {
    actions.deleteRound(handId, translate(`bids.${getHandTerm(match)}.cleared`, textValues));
    discardDraft();
  }

  return {
    draft,
    players,
    selectedPlayer,
    step,
    error: hasTriedToSave ? error : null,
    unexpectedSum: !error && trickSum === warnedSum ? trickSum : null,
    selectStep(nextStep) {
      // A correction keeps the selected player.
      const isCorrection = hand.isComplete && nextStep !== 'bonus';
      const { memberKey } = isCorrection ? selection : getFirstPendingSelection(players, nextStep);
      setSelection({ step: nextStep, memberKey });
    },
    selectPlayer,
    enterBid,
    enterTricks,
    pressBonusKey,
    saveHand,
    removeHand,
    discardDraft,
  };
}
