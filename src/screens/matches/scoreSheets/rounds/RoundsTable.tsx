import type { ReactElement } from 'react';
import { getPlayedRounds } from '../../../../domain/records/match';
import { listPhaseRoundIndexes } from '../../../../domain/scoreSheets/rounds';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { RoundTable } from '../../scoring/RoundTable';
import { getRoundLabel } from './roundText';

interface RoundsTableProps {
  view: MatchView;
  minRowCount?: number;
  onPressRound: ((roundId: string, seat: number) => void) | undefined;
}

export function RoundsTable({
  view: { match, profiles },
  ...props
}: RoundsTableProps): ReactElement {
  return (
    <RoundTable
      {...props}
      match={match}
      profiles={profiles}
      getRoundCaption={(number) => getRoundLabel(match, number)}
      describeCell={(round, { key }) => {
        if (!round.scores[key]?.isPhaseMade) return {};
        const roundIndex = getPlayedRounds(match).indexOf(round);
        const number = listPhaseRoundIndexes(match, key).indexOf(roundIndex) + 1;
        return { caption: translate('matches.entry.phase', { number }) };
      }}
    />
  );
}
