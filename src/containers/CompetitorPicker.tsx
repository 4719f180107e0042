import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Column, Fill, Row, WrappingRow } from '../components/layout';
import { ListCard } from '../components/ListCard';
import { useShowToast } from '../components/Toast';
import { hasCommonPlayer } from '../domain/match/seating';
import type { MatchMode } from '../domain/records/match';
import { getProfile } from '../domain/roster/profiles';
import { PickerSheet } from '../modals/PickerSheet';
import { PlayerFormSheet } from '../modals/PlayerFormSheet';
import { TeamFormSheet } from '../modals/TeamFormSheet';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import {
  selectRoster,
  selectSelectablePlayers,
  selectSelectableTeams,
} from '../store/records/recordSelectors';
import { selectResolvedRoster } from '../store/roster/rosterSelectors';
import { addPlayer, addTeam, ensureTeam } from '../store/roster/rosterThunks';
import { formatNameList } from '../formatters/format';
import { translate } from '../translations/translate';

const MAX_CHIP_COUNT = 12;

const SelectedRow = styled(Row)`
  padding: 4px 4px 4px 12px;
`;

const Position = styled(AppText)`
  min-width: 16px;
`;

interface CompetitorPickerProps {
  mode: MatchMode;
  /** Player or team ids, in order. */
  selectedIds: readonly string[];
  maxCount: number;
  onChange: (selectedIds: string[]) => void;
}

/** Picks and orders players or teams, and creates them inline. No player ends up on two teams. */
export function CompetitorPicker({
  mode,
  selectedIds,
  maxCount,
  onChange,
}: CompetitorPickerProps): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const roster = useAppSelector(selectResolvedRoster);
  const isTeams = mode === 'teams';
  const records = useAppSelector((state) =>
    isTeams ? selectSelectableTeams(state) : selectSelectablePlayers(state),
  );
  const [sheet, setSheet] = useState<'create' | 'all' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const candidates = records
    .filter(({ id }) => !selectedIds.includes(id))
    .map(({ id }) => getProfile(roster, id));

  function addCompetitor(addedId: string): void {
    if (selectedIds.includes(addedId)) return;
    // Read again, because `addedId` may have been created after this render.
    const currentRoster = selectRoster(store.getState());
    const replacedIds = selectedIds.filter((id) => hasCommonPlayer(currentRoster, id, addedId));
    onChange([...selectedIds.filter((id) => !replacedIds.includes(id)), addedId]);
    if (replacedIds.length === 0) return;
    const names = formatNameList(replacedIds.map((id) => getProfile(roster, id).name));
    showToast({ message: translate('matches.new.teamReplaced', { names }) });
  }

  function moveCompetitorUp(id: string, index: number): void {
    const reorderedIds = selectedIds.filter((other) => other !== id);
    reorderedIds.splice(index - 1, 0, id);
    onChange(reorderedIds);
  }

  return (
    <Column>
      {selectedIds.length > 0 && (
        <ListCard>
          {selectedIds.map((id, index) => {
            const { name, members } = getProfile(roster, id);
            return (
              <SelectedRow key={id}>
                <Position variant="small" color="textSecondary" align="center" isNumeric>
                  {index + 1}
                </Position>
                <AvatarStack members={members} size={28} maxCount={3} />
                <Fill>
                  <AppText variant="label" numberOfLines={2}>
                    {name}
                  </AppText>
                </Fill>
                <Row $gap={0}>
                  {index > 0 && (
                    <IconButton
                      icon="arrow-up"
                      accessibilityLabel={translate('matches.new.moveUp', { name })}
                      onPress={() => moveCompetitorUp(id, index)}
                    />
                  )}
                  <IconButton
                    icon="close"
                    accessibilityLabel={translate('matches.new.remove', { name })}
                    onPress={() => onChange(selectedIds.filter((other) => other !== id))}
                  />
                </Row>
              </SelectedRow>
            );
          })}
        </ListCard>
      )}
      {selectedIds.length >= maxCount ? (
        <AppText variant="small" color="textSecondary">
          {translate('matches.new.full', { maxCount })}
        </AppText>
      ) : (
        <WrappingRow>
          <Chip
            isHighlighted
            label={translate(isTeams ? 'matches.new.pickPlayers' : 'roster.newPlayer')}
            leading={<Icon name="plus" color="accent" />}
            onPress={() => setSheet('create')}
          />
          {candidates.slice(0, MAX_CHIP_COUNT).map(({ id, name, members }) => (
            <Chip
              key={id}
              label={name}
              accessibilityLabel={translate('matches.new.add', { name })}
              leading={<AvatarStack members={members} size={24} maxCount={3} />}
              onPress={() => addCompetitor(id)}
            />
          ))}
          {candidates.length > MAX_CHIP_COUNT && (
            <Chip
              label={translate(`matches.new.showAll.${mode}`)}
              leading={<Icon name="magnify" />}
              onPress={() => setSheet('all')}
            />
          )}
        </WrappingRow>
      )}
      {sheet === 'all' && (
        <PickerSheet
          title={translate(`matches.new.showAll.${mode}`)}
          options={candidates.map(({ id, name, members }) => ({
            value: id,
            label: name,
            leading: <AvatarStack members={members} maxCount={3} />,
          }))}
          onSelect={addCompetitor}
          onClose={closeSheet}
        />
      )}
      {sheet === 'create' && !isTeams && (
        <PlayerFormSheet
          roster={roster}
          canAddAnother={selectedIds.length + 1 < maxCount}
          onSave={(fields) => addCompetitor(dispatch(addPlayer(fields)).id)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'create' && isTeams && (
        <TeamFormSheet
          roster={roster}
          onCreatePlayer={(fields) => dispatch(addPlayer(fields))}
          onSave={(fields) => addCompetitor(dispatch(addTeam(fields)).id)}
          onReuse={({ memberIds }) => addCompetitor(dispatch(ensureTeam(memberIds)))}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
