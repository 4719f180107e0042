import { memo, type ReactElement } from 'react';
import { AvatarStack } from '../../components/Avatar';
import { GameCoverTile } from '../../components/covers/GameCover';
import { IconTile } from '../../components/IconTile';
import { useLocale } from '../../components/LocaleContext';
import type { HistoryIdFilter } from '../../domain/history';
import { sortByName } from '../../domain/names';
import type { Player } from '../../domain/records/player';
import type { Team } from '../../domain/records/team';
import { getProfile } from '../../domain/roster/profiles';
import type { ArchivableRecord } from '../../domain/roster/usage';
import { getGameName } from '../../formatters/gameText';
import type { PickerOption } from '../../modals/PickerSheet';
import { selectAllChampionships, selectRoster } from '../../store/records/recordSelectors';
import { selectListedRecords } from '../../store/roster/rosterSelectors';
import { translate } from '../../translations/translate';
import { FilterChip } from '../../containers/FilterChip';
import { useFocusedSelector } from '../../containers/useFocusedSelector';

interface HistoryFiltersProps {
  filter: HistoryIdFilter;
  onChange: (filter: HistoryIdFilter) => void;
}

/** One chip each for game, player, team and championship, where the account has any. */
export const HistoryFilters = memo(function HistoryFilters({
  filter,
  onChange,
}: HistoryFiltersProps): ReactElement {
  useLocale();
  const roster = useFocusedSelector(selectRoster);
  const { games, players, teams } = useFocusedSelector(selectListedRecords);
  const championships = useFocusedSelector(selectAllChampionships);

  // The archive opens History filtered by an archived record.
  const isOffered = ({ id, archived }: ArchivableRecord): boolean =>
    !archived || Object.values(filter).includes(id);

  const createCompetitorOption = ({ id, name }: Player | Team): PickerOption<string> => ({
    value: id,
    label: name,
    leading: <AvatarStack members={getProfile(roster, id).members} maxCount={3} />,
  });

  function renderChip(
    name: keyof HistoryIdFilter,
    options: PickerOption<string>[],
  ): ReactElement | null {
    if (options.length === 0) return null;
    return (
      <FilterChip
        title={translate(`history.filters.${name}.title`)}
        options={[{ value: null, label: translate(`history.filters.${name}.all`) }, ...options]}
        value={filter[name] ?? null}
        isCompact
        onChange={(id) => onChange({ ...filter, [name]: id ?? undefined })}
      />
    );
  }

  return (
    <>
      {renderChip(
        'gameId',
        games.filter(isOffered).map((game) => ({
          value: game.id,
          label: getGameName(game),
          leading: <GameCoverTile game={game} />,
        })),
      )}
      {renderChip('playerId', players.filter(isOffered).map(createCompetitorOption))}
      {renderChip('teamId', teams.filter(isOffered).map(createCompetitorOption))}
      {renderChip(
        'championshipId',
        sortByName(championships.filter(({ deleted }) => !deleted)).map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <IconTile name="trophy-outline" />,
        })),
      )}
    </>
  );
});
