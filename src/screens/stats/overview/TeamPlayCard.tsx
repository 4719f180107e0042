import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AvatarStack } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Divider } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import {
  describeBestPartners,
  describeTally,
  listMetrics,
  TALLY_METRICS,
} from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import { useCollapsedRows } from '../useCollapsedRows';
import type { Stats } from '../useStats';
import { MetricRow } from './MetricRow';
import { StatsCard } from './StatsCard';

// Cancels the card's padding, because each row has its own.
const Rows = styled.View`
  margin: 0 -16px -12px;
`;

interface TeamPlayCardProps {
  stats: Stats;
  onOpenOverview: (competitorId: string) => void;
}

export function TeamPlayCard({
  stats: { teamPlay, overview, profile },
  onOpenOverview,
}: TeamPlayCardProps): ReactElement {
  const title = translate('stats.inTeams.title');
  const { bestPartners } = teamPlay;
  const [teams, showMoreButton] = useCollapsedRows(teamPlay.teams, title);
  const captionKey = overview.playedCount > 0 ? 'caption' : 'onlyTeams';
  return (
    <StatsCard
      title={title}
      caption={translate(`stats.inTeams.${captionKey}`, { name: profile.name })}
    >
      <MetricRow
        metrics={listMetrics(TALLY_METRICS, teamPlay)}
        describeLabel={(metric) => translate('stats.inTeams.metric', { metric })}
      />
      <Rows>
        <Divider />
        {bestPartners[0] && (
          <ListRow
            title={describeBestPartners(bestPartners)}
            subtitle={describeTally(bestPartners[0])}
            leading={<AvatarStack members={bestPartners} maxCount={3} />}
            trailing={<Icon name="handshake-outline" color="accent" />}
          />
        )}
        {teams.map((team) => (
          <ListRow
            key={team.id}
            title={team.name}
            subtitle={describeTally(team)}
            leading={<AvatarStack members={team.members} size={24} maxCount={3} />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => onOpenOverview(team.id)}
          />
        ))}
      </Rows>
      {showMoreButton}
    </StatsCard>
  );
}
