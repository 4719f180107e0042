import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { getProgressFraction } from '../../../domain/match/progress';
import { getFinalTotals, getMatchRanks } from '../../../domain/match/results';
import { getPlayedRounds, type Match, getRoundPoints } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { getEndLimits } from '../../../domain/scoring';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { getPanelLayout, PANEL_GAP } from './panelLayout';
import { ScorePanel } from './ScorePanel';

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${PANEL_GAP}px;
`;

function describeProgress(match: Match, total: number, roundCount: number): string {
  const { targetScore, roundLimit } = getEndLimits(match.ruleSnapshot);
  if (targetScore === null)
    return translate('matches.live.roundsPlayed', { played: roundCount, limit: roundLimit ?? 0 });
  if (total >= targetScore) return translate('matches.live.targetReached');
  return translate('matches.live.toGo', { points: formatNumber(targetScore - total) });
}

interface ScorePanelGridProps {
  match: Match;
  profiles: readonly Profile[];
  width: number;
  maxHeight: number;
  onPressSeat: (seat: number) => void;
}

export const ScorePanelGrid = memo(function ScorePanelGrid({
  match,
  profiles,
  width,
  maxHeight,
  onPressSeat,
}: ScorePanelGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rounds = getPlayedRounds(match);
  const totals = getFinalTotals(match).map((total) => total ?? 0);
  const lastRound = rounds.at(-1);
  const lastPoints = lastRound ? getRoundPoints(match, lastRound) : [];
  const ranks = getMatchRanks(match);
  const layout = getPanelLayout({
    participantCount: profiles.length,
    gridWidth: width,
    maxGridHeight: maxHeight,
    fontScale: Math.min(fontScale, 1.4),
    totalLength: Math.max(...totals.map((total) => formatNumber(total).length)),
  });

  return (
    <Grid>
      {profiles.map((profile, seat) => {
        const total = totals[seat] ?? 0;
        const fraction = getProgressFraction(match, seat);
        return (
          <ScorePanel
            key={seat}
            profile={profile}
            total={total}
            rank={rounds.length > 0 ? (ranks[seat] ?? null) : null}
            lastPoints={lastPoints[seat] ?? null}
            progress={
              fraction === null
                ? null
                : { fraction, label: describeProgress(match, total, rounds.length) }
            }
            layout={layout}
            onPress={() => onPressSeat(seat)}
          />
        );
      })}
    </Grid>
  );
});
