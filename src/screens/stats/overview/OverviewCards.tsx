import type { ReactElement } from 'react';
import { Column } from '../../../components/layout';
import { SectionHeader } from '../../../components/Section';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { GameMetricsCard } from './GameMetricsCard';
import { HeadlineCard } from './HeadlineCard';
import { HeadToHeadCard } from './HeadToHeadCard';
import { InputStatisticsCards } from './InputStatisticsCards';
import { RecentResultsCard } from './RecentResultsCard';
import { ScoresCard } from './ScoresCard';
import { TeamPlayCard } from './TeamPlayCard';
import { WinsByGameCard } from './WinsByGameCard';

interface OverviewCardsProps {
  stats: Stats;
  onSelectGame: (gameId: string) => void;
  onOpenOverview: (competitorId: string) => void;
}

export function OverviewCards({
  stats,
  onSelectGame,
  onOpenOverview,
}: OverviewCardsProps): ReactElement {
  const { overview, selection, teamPlay } = stats;
  const isAllGames = selection.gameId === null;
  const teamPlayCard = teamPlay.playedCount > 0 && (
    <TeamPlayCard stats={stats} onOpenOverview={onOpenOverview} />
  );
  const inputCards = !isAllGames && <InputStatisticsCards stats={stats} />;
  if (overview.playedCount === 0)
    return (
      <Column $gap={12}>
        {teamPlayCard}
        {inputCards}
      </Column>
    );

  return (
    <Column $gap={12}>
      <HeadlineCard stats={stats} />
      <ScoresCard stats={stats} />
      {inputCards}
      <WinsByGameCard stats={stats} />
      {isAllGames && <GameMetricsCard stats={stats} onSelectGame={onSelectGame} />}
      <SectionHeader title={translate('stats.beyond')} />
      <RecentResultsCard stats={stats} />
      <HeadToHeadCard stats={stats} onOpenOverview={onOpenOverview} />
      {teamPlayCard}
    </Column>
  );
}
