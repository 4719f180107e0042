import type { ReactElement } from 'react';
import { getPlayedRounds, getRoundPoints } from '../../../domain/records/match';
import { RoundEntrySheet } from './RoundEntrySheet';
import type { MatchView } from '../MatchLoader';
import type { RoundActions } from './useRoundActions';

interface RoundEditorProps {
  view: MatchView;
  /** `null` for a new round. */
  roundId: string | null;
  seat: number;
  /** Entries that were typed for this round before the sheet was dismissed. */
  draft: readonly string[] | undefined;
  actions: RoundActions;
  onClose: (draft?: readonly string[]) => void;
}

export function RoundEditor({
  view: { match, profiles },
  roundId,
  seat,
  draft,
  actions,
  onClose,
}: RoundEditorProps): ReactElement {
  const round = match.rounds.find(({ id }) => id === roundId);
  const earlierRounds = round ? match.rounds.slice(0, match.rounds.indexOf(round)) : match.rounds;
  const roundPoints = round && getRoundPoints(match, round);
  const countedPoints = round?.deleted ? undefined : roundPoints;

  return (
    <RoundEntrySheet
      roundNumber={getPlayedRounds({ rounds: earlierRounds }).length + 1}
      rules={match.ruleSnapshot}
      profiles={profiles}
      baseTotals={match.participants.map(
        (participant) => (participant.finalTotal ?? 0) - (countedPoints?.[participant.seat] ?? 0),
      )}
      initialEntries={draft ?? profiles.map((_, index) => String(roundPoints?.[index] ?? ''))}
      initialSeat={seat}
      onCancel={() => onClose()}
      onDismiss={onClose}
      onSave={(points) => {
        onClose();
        if (round) actions.editRound(round, points);
        else actions.addRound(points);
      }}
      onDelete={
        round &&
        (() => {
          onClose();
          actions.deleteRound(round);
        })
      }
    />
  );
}
