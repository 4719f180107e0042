import { useState, type ReactElement } from 'react';
import { AvatarStack } from '../components/Avatar';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { WrappingRow } from '../components/layout';
import { SearchField } from '../components/SearchField';
import { matchesSearch, sortByName } from '../domain/names';
import { getProfile } from '../domain/roster/profiles';
import { listCanonicalRecords, type Roster } from '../domain/roster/roster';
import { toggleId } from '../domain/toggleId';
import { translate } from '../translations/translate';

const MAX_PLAYER_CHIP_COUNT = 16;

interface MemberChipsProps {
  roster: Roster;
  memberIds: readonly string[];
  onChange: (memberIds: string[]) => void;
  onAddPlayer: () => void;
}

/** A checkbox chip for each player. A long list gets a search field, which never hides a member. */
export function MemberChips({
  roster,
  memberIds,
  onChange,
  onAddPlayer,
}: MemberChipsProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const players = sortByName(
    listCanonicalRecords(roster.playersById).filter(
      ({ id, deleted, archived }) => memberIds.includes(id) || (!deleted && !archived),
    ),
  );
  const visiblePlayers = players
    .filter(({ id, name }) => memberIds.includes(id) || matchesSearch(name, searchText))
    .filter(({ id }, index) => memberIds.includes(id) || index < MAX_PLAYER_CHIP_COUNT);

  return (
    <>
      {players.length > MAX_PLAYER_CHIP_COUNT && (
        <SearchField
          label={translate('roster.searchPlayers')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <WrappingRow>
        {visiblePlayers.map(({ id, name }) => {
          const isMember = memberIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              aria-checked={isMember}
              label={name}
              leading={<AvatarStack members={getProfile(roster, id).members} size={24} />}
              trailingIcon={isMember ? 'check' : undefined}
              isHighlighted={isMember}
              onPress={() => onChange(toggleId(memberIds, id))}
            />
          );
        })}
        <Chip
          label={translate('roster.newPlayer')}
          leading={<Icon name="plus" color="accent" />}
          onPress={onAddPlayer}
        />
      </WrappingRow>
    </>
  );
}
