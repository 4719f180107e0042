import type { ReactElement } from 'react';
import { MAX_RECORDED_TOTAL } from '../../../domain/limits';
import { createEntryScores, getSavedEntries } from '../../../domain/match/roundDraft';
import { editRound } from '../../../domain/match/roundEdits';
import type { Round } from '../../../domain/records/round';
import { translate } from '../../../translations/translate';
import type { ScoreActions } from '../live/useScoreActions';
import type { MatchView } from '../MatchLoader';
import { RowSheet } from './RowSheet';

// The game's limits apply to played rounds only.
const LIMITS = { allowNegative: true, roundMin: -MAX_RECORDED_TOTAL, roundMax: MAX_RECORDED_TOTAL };
const MAX_DIGIT_COUNT = String(MAX_RECORDED_TOTAL).length + 1;

interface LabelledRowEditorProps {
  view: MatchView;
  /** A round with a `kind`. */
  round: Round;
  seat: number;
  actions: ScoreActions;
  onClose: () => void;
}

/** Edits a starting score, a recorded total or a bonus, on any score sheet. */
export function LabelledRowEditor(props: LabelledRowEditorProps): ReactElement {
  const { round, actions } = props;
  const title = translate(`matches.live.kindTitles.${round.kind ?? 'total'}`);
  return (
    <RowSheet
      {...props}
      title={title}
      savedEntries={getSavedEntries(round)}
      limits={LIMITS}
      maxDigitCount={MAX_DIGIT_COUNT}
      deletedMessage={translate('matches.live.rowDeleted', { title })}
      onSave={(entries) => {
        const changes = { scores: createEntryScores(entries), deleted: false };
        actions.saveScores(
          (match, { now }) => editRound(match, round.id, changes, now),
          (result) => translate('matches.live.rowSaved', { title, result }),
        );
      }}
    />
  );
}
