import type { ReactElement } from 'react';
import { createEntryScore } from '../../../../domain/match/keypadEntry';
import { getSavedEntries, type Entries } from '../../../../domain/match/roundDraft';
import { saveClosingAdjustment } from '../../../../domain/scoreSheets/turnEdits';
import { computeClosingPoints, findClosingRound } from '../../../../domain/scoreSheets/turns';
import { translate } from '../../../../translations/translate';
import { RowSheet } from '../../entry/RowSheet';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';

const LIMITS = { allowNegative: true, roundMin: 0, roundMax: null };

interface ClosingEditorProps {
  view: MatchView;
  seat: number;
  actions: ScoreActions;
  onClose: () => void;
}

/** Takes the points that each participant was left with, such as Scrabble's tiles. */
export function ClosingEditor(props: ClosingEditorProps): ReactElement {
  const { view, actions } = props;
  const round = findClosingRound(view.match);
  const title = translate('matches.live.kindTitles.closing');

  function saveEntries(entries: Entries): void {
    const leftovers = Object.entries(entries).map(([key, { text }]) => {
      const { points, ...typed } = createEntryScore(text);
      return [key, { ...typed, value: points }] as const;
    });
    actions.saveScores(
      (match, { now }) => saveClosingAdjustment(match, Object.fromEntries(leftovers), now),
      (result) => translate('matches.live.rowSaved', { title, result }),
    );
  }

  return (
    <RowSheet
      {...props}
      round={round}
      title={title}
      hint={translate('matches.turns.closingHint')}
      savedEntries={round && getSavedEntries(round)}
      limits={LIMITS}
      computePoints={computeClosingPoints}
      deletedMessage={translate('matches.live.rowDeleted', { title })}
      onSave={saveEntries}
    />
  );
}
