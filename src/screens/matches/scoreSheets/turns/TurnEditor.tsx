import type { ReactElement } from 'react';
import { createEntryScore } from '../../../../domain/match/keypadEntry';
import { getSavedEntries, type Entries } from '../../../../domain/match/roundDraft';
import { getPlayedRounds } from '../../../../domain/records/match';
import { saveTurns } from '../../../../domain/scoreSheets/turnEdits';
import { translate } from '../../../../translations/translate';
import { LabelledRowEditor } from '../../entry/LabelledRowEditor';
import { RowSheet } from '../../entry/RowSheet';
import type { OpenRound } from '../../entry/useOpenRound';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { ClosingEditor } from './ClosingEditor';

interface TurnEditorProps {
  view: MatchView;
  /** A `roundId` that the match lacks means the next row. */
  target: OpenRound;
  actions: ScoreActions;
  onClose: () => void;
}

/** Corrects the turns of one row, or enters one out of order. Erasing a score clears its turn. */
export function TurnEditor({ target, ...props }: TurnEditorProps): ReactElement {
  const { view, actions } = props;
  const { rounds, ruleSnapshot } = view.match;
  const round = rounds.find(({ id }) => id === target.roundId);
  // An imported closing adjustment holds points, and not the leftovers that they came from.
  const hasLeftovers = Object.values(round?.scores ?? {}).some(({ value }) => value !== undefined);
  if (round?.kind === 'closing' && hasLeftovers)
    return <ClosingEditor {...props} seat={target.seat} />;
  if (round?.kind) return <LabelledRowEditor {...props} round={round} seat={target.seat} />;

  const earlierRounds = round ? rounds.slice(0, rounds.indexOf(round)) : rounds;
  const number = getPlayedRounds({ rounds: earlierRounds }).length + 1;

  function saveEntries(entries: Entries): void {
    const scores = Object.entries(entries).map(
      ([key, { text }]) => [key, text === '' ? undefined : createEntryScore(text)] as const,
    );
    if (scores.length === 0) return;
    actions.saveScores(
      (match, { now }) => saveTurns(match, round?.id ?? null, Object.fromEntries(scores), now),
      (result) => translate('matches.turns.corrected', { number, result }),
    );
  }

  return (
    <RowSheet
      {...props}
      round={round}
      seat={target.seat}
      title={translate('matches.turns.number', { number })}
      savedEntries={getSavedEntries(round)}
      limits={ruleSnapshot}
      deletedMessage={translate('matches.turns.deleted', { number })}
      onSave={saveEntries}
    />
  );
}
