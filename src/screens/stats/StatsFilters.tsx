import { useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { getGameIcon } from '../../components/gameIcons';
import { IconTile } from '../../components/IconTile';
import { CONTENT_PADDING } from '../../components/ScrollContent';
import type { SegmentOption } from '../../components/SegmentedControl';
import { sortByName } from '../../domain/names';
import { shortenGameName } from '../../formatters/statsText';
import { translate } from '../../translations/translate';
import { FilterChip } from '../../containers/FilterChip';
import { PeriodChip } from '../../containers/PeriodChip';
import { CompetitorChip } from './CompetitorChip';
import { chooseCompetitor, type ChangeSelection } from './selection';
import type { Stats } from './useStats';

function listModeOptions(): SegmentOption<'individual' | 'teams'>[] {
  return [
    { value: 'individual', label: translate('stats.rankings.individual') },
    { value: 'teams', label: translate('stats.rankings.teams') },
  ];
}

// The row scrolls from edge to edge of the screen.
const { paddingHorizontal } = CONTENT_PADDING;
const ROW_STYLE = { marginHorizontal: -paddingHorizontal };
const CONTENT_STYLE = { paddingHorizontal, gap: 6 };

interface StatsFiltersProps {
  stats: Stats;
  onChange: ChangeSelection;
}

export function StatsFilters({ stats, onChange }: StatsFiltersProps): ReactElement {
  const { source, selection, profile, now, getGameName } = stats;
  const { matches, gamesById, championships, roster } = source;
  const playedGameIds = useMemo(() => [...new Set(matches.map(({ gameId }) => gameId))], [matches]);
  const games = sortByName(playedGameIds.map((id) => ({ id, name: getGameName(id) })));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={ROW_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      {selection.view === 'overview' ? (
        <CompetitorChip
          source={source}
          profile={profile}
          onChange={(id) => onChange(chooseCompetitor(roster, id))}
        />
      ) : (
        <FilterChip
          title={translate('stats.rankings.show')}
          options={listModeOptions()}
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
            leading: <IconTile name={getGameIcon(gamesById.get(id))} />,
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
          onChange={(championshipId) => onChange({ championshipId })}
        />
      )}
    </ScrollView>
  );
}
