import { getEveningTally, isFromThisEvening } from '../../../domain/match/eveningTally';
import { sumBy } from '../../../domain/sumBy';
import { describeEveningTally } from '../../../formatters/matchText';
import { listResultRows } from '../../../formatters/resultRows';
import { selectDistinctMatches } from '../../../store/championships/duplicateSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectRoster } from '../../../store/records/recordSelectors';
import { type MatchView } from '../MatchLoader';

/** The evening's tally in the order of the result's rows, if the match is part of it. */
export function useTallyText({ match, profiles }: MatchView, now: number): string | undefined {
  const historyMatches = useAppSelector(selectDistinctMatches);
  const roster = useAppSelector(selectRoster);
  if (!isFromThisEvening(match, now)) return undefined;
  const rows = listResultRows(match, profiles);
  const participants = rows.flatMap((row) =>
    match.participants.filter(({ key }) => key === row.key),
  );
  const tally = getEveningTally(
    { gameId: match.gameId, participants },
    historyMatches,
    roster,
    now,
  );
  if (!tally) return undefined;
  const winCount = sumBy(tally.winCounts, (count) => count);
  // A tally of this match alone repeats the headline.
  if (winCount <= match.winnerParticipantIds.length) return undefined;
  return describeEveningTally(
    tally,
    rows.map(({ profile }) => profile),
  );
}
