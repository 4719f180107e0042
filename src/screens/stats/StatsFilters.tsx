import { useMemo, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { GameCoverTile } from '../../components/covers/GameCover';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { WrappingRow } from '../../components/layout';
import type { SegmentOption } from '../../components/SegmentedControl';
import { FilterChip } from '../../containers/FilterChip';
import { PeriodChip } from '../../containers/PeriodChip';
import { sortByName } from '../../domain/names';
import { shortenGameName } from '../../formatters/statsText';
import { translate } from '../../translations/translate';
import { CompetitorChip } from './CompetitorChip';
import { getCompetitorSelection, type ChangeSelection } from './selection';
import type { Stats } from './useStats';

function listRankingModeOptions(): SegmentOption<'individual' | 'teams'>[] {
  return [
    { value: 'individual', label: translate('stats.rankings.individual') },
    { value: 'teams', label: translate('stats.rankings.teams') },
  ];
}

interface StatsFiltersProps {
  stats: Stats;
  onChange: ChangeSelection;
}

export function StatsFilters({ stats, onChange }: StatsFiltersProps): ReactElement {
  const { source, selection, profile, now, getGameName } = stats;
  const { matches, gamesById, championships, roster } = source;
  const { includesTeamMatches } = selection;
  const playedGameIds = useMemo(() => [...new Set(matches.map(({ gameId }) => gameId))], [matches]);
  const games = sortByName(playedGameIds.map((id) => ({ id, name: getGameName(id) })));

  return (
    <WrappingRow $gap={6}>
      {selection.view === 'overview' ? (
        <CompetitorChip
          source={source}
          profile={profile}
          onChange={(id) => onChange(getCompetitorSelection(roster, id))}
        />
      ) : (
        <FilterChip
          title={translate('stats.rankings.show')}
          options={listRankingModeOptions()}
          value={selection.mode}
          onChange={(mode) => onChange({ mode })}
        />
      )}
      <FilterChip
        title={translate('stats.filters.game')}
        options={[
          {
            value: null,
            label: translate('stats.filters.allGames'),
            leading: <IconTile name="shape-outline" />,
          },
          ...games.map(({ id, name }) => ({
            value: id,
            label: name,
            leading: <GameCoverTile game={gamesById.get(id)} size={40} />,
          })),
        ]}
        value={selection.gameId}
        label={
          selection.gameId === null ? undefined : shortenGameName(getGameName(selection.gameId))
        }
        onChange={(gameId) => onChange({ gameId })}
      />
      <PeriodChip value={selection.period} now={now} onChange={(period) => onChange({ period })} />
      {championships.length > 0 && (
        <FilterChip
          title={translate('stats.filters.championship')}
          options={[
            { value: null, label: translate('stats.filters.anyChampionship') },
            ...championships.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={selection.championshipId}
          isCompact
          onChange={(championshipId) => onChange({ championshipId })}
        />
      )}
      {selection.view === 'rankings' && selection.mode === 'individual' && (
        <Chip
          role="checkbox"
          aria-checked={includesTeamMatches}
          label={translate('stats.rankings.includeTeams')}
          leading={
            <Icon
              name={
                includesTeamMatches ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'
              }
              size={20}
              color={includesTeamMatches ? 'accent' : 'textSecondary'}
            />
          }
          isHighlighted={includesTeamMatches}
          onPress={() => onChange({ includesTeamMatches: !includesTeamMatches })}
        />
      )}
    </WrappingRow>
  );
}
