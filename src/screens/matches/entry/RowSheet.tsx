import type { ReactElement } from 'react';
import type { Round } from '../../../domain/records/round';
import { translate } from '../../../translations/translate';
import type { ScoreActions } from '../live/useScoreActions';
import type { MatchView } from '../MatchLoader';
import { listEntryRows } from './entryRows';
import { EntrySheet, type EntrySheetProps } from './EntrySheet';

interface RowSheetProps extends Pick<
  EntrySheetProps,
  'title' | 'hint' | 'savedEntries' | 'limits' | 'maxDigitCount' | 'computePoints' | 'onSave'
> {
  view: MatchView;
  /** Absent for a row that is not stored yet, which has no delete button. */
  round: Round | undefined;
  /** The seat that is selected first. */
  seat: number;
  actions: ScoreActions;
  deletedMessage: string;
  /** Also called before `onSave`. */
  onClose: () => void;
}

/** An `EntrySheet` for every participant's score in one row of a table. */
export function RowSheet({
  view,
  round,
  seat,
  actions,
  deletedMessage,
  onSave,
  onClose,
  ...sheetProps
}: RowSheetProps): ReactElement {
  function deleteRow({ id }: Round): void {
    onClose();
    actions.deleteRound(id, deletedMessage);
  }

  return (
    <EntrySheet
      {...sheetProps}
      rows={listEntryRows(view, round)}
      initialKey={view.match.participants[seat]?.key}
      saveLabel={translate('matches.entry.saveRow')}
      deleteAction={
        round && { label: translate('matches.entry.deleteRow'), onPress: () => deleteRow(round) }
      }
      onSave={(entries) => {
        onClose();
        onSave(entries);
      }}
      onCancel={onClose}
    />
  );
}
