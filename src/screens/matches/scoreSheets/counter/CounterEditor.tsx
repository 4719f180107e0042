import { useState, type ReactElement } from 'react';
import {
  createEntryScores,
  getSavedEntries,
  type Entries,
} from '../../../../domain/match/roundDraft';
import { editRound } from '../../../../domain/match/roundEdits';
import { getCounterSettings } from '../../../../domain/scoreSheets/counter';
import { addCounterEntry } from '../../../../domain/scoreSheets/counterEdits';
import { translate } from '../../../../translations/translate';
import { listEntryRows } from '../../entry/entryRows';
import { EntrySheet } from '../../entry/EntrySheet';
import { LabelledRowEditor } from '../../entry/LabelledRowEditor';
import type { OpenRound } from '../../entry/useOpenRound';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { describeCounterTotal } from './counterText';

interface CounterEditorProps {
  view: MatchView;
  /** Without a `roundId`, it takes an amount that no step offers. */
  target: OpenRound;
  actions: ScoreActions;
  onClose: () => void;
}

export function CounterEditor({ target, ...props }: CounterEditorProps): ReactElement {
  const { view, actions, onClose } = props;
  const { match } = view;
  // A sync can reorder the seats while the sheet is open.
  const [key = ''] = useState(match.participants[target.seat]?.key);
  const round = match.rounds.find(({ id }) => id === target.roundId);
  if (round?.kind) return <LabelledRowEditor {...props} round={round} seat={target.seat} />;

  const rows = listEntryRows(view, round, getCounterSettings(match).startingScore).filter((row) =>
    round ? round.scores[row.key] : row.key === key,
  );

  function saveEntries(entries: Entries): void {
    const scores = createEntryScores(entries);
    const score = scores[key];
    onClose();
    if (round) {
      actions.saveScores(
        (current, { now }) => editRound(current, round.id, { scores, deleted: false }, now),
        (result) => translate('matches.counter.corrected', { result }),
      );
    } else if (score?.points) {
      actions.saveScores(
        (current, context) => addCounterEntry(current, key, score, context),
        (result, editedMatch) => describeCounterTotal({ ...view, match: editedMatch }, key, result),
      );
    }
  }

  return (
    <EntrySheet
      title={translate(round ? 'matches.counter.editTitle' : 'matches.counter.otherAmountTitle')}
      rows={rows}
      initialKey={key}
      savedEntries={round && getSavedEntries(round)}
      limits={match.ruleSnapshot}
      saveLabel={translate('matches.entry.saveRow')}
      deleteAction={
        round && {
          label: translate('matches.counter.delete'),
          onPress: () => {
            onClose();
            actions.deleteRound(round.id, translate('matches.counter.deleted'));
          },
        }
      }
      onSave={saveEntries}
      onCancel={onClose}
    />
  );
}
