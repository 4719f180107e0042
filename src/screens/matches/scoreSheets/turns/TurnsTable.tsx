import type { ReactElement } from 'react';
import { getPlayedRounds } from '../../../../domain/records/match';
import type { Round, Score } from '../../../../domain/records/round';
import type { TurnPosition } from '../../../../domain/scoreSheets/turns';
import { formatNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { RoundTable } from '../../scoring/RoundTable';
import type { TableCell } from '../../scoring/tableRows';

/** A placeholder for the row that the next turn starts. No stored round has its id. */
const NEXT_ROW: Round = { id: '', createdAt: 0, scores: {} };

function describeTurn(score: Score | undefined): Partial<TableCell> {
  if (score?.isPass) return { text: translate('matches.turns.pass'), tone: 'muted' };
  if (score?.value === undefined) return {};
  const caption = translate('matches.turns.notOpened');
  return { text: formatNumber(score.value), caption, tone: 'muted' };
}

interface TurnsTableProps {
  view: MatchView;
  nextTurn?: TurnPosition | null;
  minRowCount?: number;
  onPressRound: ((roundId: string, seat: number) => void) | undefined;
}

export function TurnsTable({
  view: { match, profiles },
  nextTurn,
  ...props
}: TurnsTableProps): ReactElement {
  const nextRow = nextTurn && (getPlayedRounds(match)[nextTurn.rowIndex] ?? NEXT_ROW);
  const rounds = nextRow === NEXT_ROW ? [...match.rounds, NEXT_ROW] : match.rounds;
  return (
    <RoundTable
      {...props}
      match={{ ...match, rounds }}
      profiles={profiles}
      focusedSeat={match.participants.find(({ key }) => key === nextTurn?.key)?.seat}
      title={translate('matches.turns.column')}
      describeCell={(round, { key }) =>
        round === nextRow && key === nextTurn?.key
          ? { tone: 'next' }
          : describeTurn(round.scores[key])
      }
      describeRound={(values, isEditable) =>
        translate(isEditable ? 'matches.turns.editRow' : 'matches.turns.row', values)
      }
    />
  );
}
