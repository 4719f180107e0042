import type { ReactElement } from 'react';
import {
  createEntryScores,
  getCurrentEdits,
  getSavedEntries,
  type Entries,
} from '../../../../domain/match/roundDraft';
import { appendRound, editRound } from '../../../../domain/match/roundEdits';
import { getPlayedRounds } from '../../../../domain/records/match';
import {
  getExpectedSums,
  getRoundsSettings,
  listPhaseRoundIndexes,
} from '../../../../domain/scoreSheets/rounds';
import { joinDetails } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import { listEntryRows } from '../../entry/entryRows';
import { EntrySheet } from '../../entry/EntrySheet';
import { LabelledRowEditor } from '../../entry/LabelledRowEditor';
import type { OpenRound } from '../../entry/useOpenRound';
import type { DraftStore } from '../../entry/useRoundDrafts';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { getRoundLabel } from './roundText';

const NEW_ROUND_DRAFT_ID = 'new';

interface RoundEditorProps {
  view: MatchView;
  target: OpenRound;
  actions: ScoreActions;
  drafts?: DraftStore;
  onClose: () => void;
}

export function RoundEditor({
  view,
  target: { roundId, seat },
  actions,
  drafts,
  onClose,
}: RoundEditorProps): ReactElement {
  const { match } = view;
  const round = match.rounds.find(({ id }) => id === roundId);
  if (round?.kind)
    return (
      <LabelledRowEditor
        view={view}
        round={round}
        seat={seat}
        actions={actions}
        onClose={onClose}
      />
    );

  const earlierRounds = round ? match.rounds.slice(0, match.rounds.indexOf(round)) : match.rounds;
  const number = getPlayedRounds({ rounds: earlierRounds }).length + 1;
  const { phaseCount, moonPoints } = getRoundsSettings(match);
  const draftId = roundId ?? NEW_ROUND_DRAFT_ID;
  const savedEntries = getSavedEntries(round);
  const rows = listEntryRows(view, round).map((row) => {
    if (phaseCount === undefined) return row;
    const madeCount = listPhaseRoundIndexes({ ...match, rounds: earlierRounds }, row.key).length;
    return { ...row, phaseNumber: Math.min(phaseCount, madeCount + 1) };
  });

  function closeWithoutDraft(): void {
    drafts?.setDraft(draftId, undefined);
    onClose();
  }

  function saveEntries(entries: Entries): void {
    const scores = createEntryScores(entries);
    const isSaved = actions.saveScores(
      (current, { now, createId }) =>
        round
          ? // `deleted: false` keeps the edit if another device deleted the round while it was open.
            editRound(current, round.id, { scores, deleted: false }, now)
          : appendRound(current, { id: createId(), scores }, now),
      (result) => translate('matches.live.roundSaved', { number, result }),
    );
    if (isSaved) closeWithoutDraft();
    else onClose();
  }

  return (
    <EntrySheet
      title={joinDetails(
        translate('matches.roundNumber', { number }),
        getRoundLabel(match, number),
      )}
      rows={rows}
      initialKey={match.participants[seat]?.key}
      savedEntries={round && savedEntries}
      getInitialEdits={() => getCurrentEdits(drafts?.getDraft(draftId), savedEntries)}
      limits={match.ruleSnapshot}
      expectedSums={getExpectedSums(match, round ? Object.keys(round.scores).length : rows.length)}
      moonPoints={moonPoints}
      saveLabel={translate('matches.entry.save')}
      deleteAction={
        round && {
          label: translate('matches.entry.delete'),
          onPress: () => {
            closeWithoutDraft();
            actions.deleteRound(round.id, translate('matches.live.roundDeleted', { number }));
          },
        }
      }
      onChange={(edits) =>
        drafts?.setDraft(
          draftId,
          Object.keys(edits).length > 0 ? { edits, savedEntries } : undefined,
        )
      }
      onSave={saveEntries}
      onCancel={closeWithoutDraft}
      onDismiss={onClose}
    />
  );
}
