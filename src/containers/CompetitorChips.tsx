import { useState, type ReactElement, type ReactNode } from 'react';
import { AvatarStack } from '../components/Avatar';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { WrappingRow } from '../components/layout';
import type { MatchMode } from '../domain/records/match';
import { getProfile } from '../domain/roster/profiles';
import { PickerSheet } from '../modals/PickerSheet';
import { PlayerFormSheet } from '../modals/PlayerFormSheet';
import { TeamFormSheet } from '../modals/TeamFormSheet';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectResolvedRoster } from '../store/roster/rosterSelectors';
import { addPlayer, addTeam, ensureTeam } from '../store/roster/rosterThunks';
import { translate } from '../translations/translate';
import { createCompetitorOption } from './competitorOption';
import { useSelectableCompetitors } from './useSelectableCompetitors';

const MAX_CHIP_COUNT = 12;

interface CompetitorChipsProps {
  mode: MatchMode;
  isCandidate: (id: string) => boolean;
  /** Shows the chip that creates a player or a team. */
  canCreate?: boolean;
  /** The form for a new player can stay open for the next one. */
  canAddAnother?: boolean;
  /** Further chips, shown first. */
  children?: ReactNode;
  onPick: (id: string) => void;
}

/** Offers the players or the teams as chips, with a search for the rest and a form for a new one. */
export function CompetitorChips({
  mode,
  isCandidate,
  canCreate = true,
  canAddAnother,
  children,
  onPick,
}: CompetitorChipsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const roster = useAppSelector(selectResolvedRoster);
  const isTeams = mode === 'teams';
  const competitors = useSelectableCompetitors(mode);
  const [sheet, setSheet] = useState<'create' | 'search' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const candidates = competitors
    .filter(({ id }) => isCandidate(id))
    .map(({ id }) => getProfile(roster, id));
  if (!canCreate && candidates.length === 0) return null;

  return (
    <>
      <WrappingRow>
        {children}
        {canCreate && (
          <Chip
            isHighlighted
            label={translate(isTeams ? 'matches.new.pickPlayers' : 'roster.newPlayer')}
            leading={<Icon name="plus" color="accent" />}
            onPress={() => setSheet('create')}
          />
        )}
        {candidates.slice(0, MAX_CHIP_COUNT).map(({ id, name, members }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={translate('matches.new.add', { name })}
            leading={<AvatarStack members={members} size={24} maxCount={3} />}
            onPress={() => onPick(id)}
          />
        ))}
        {candidates.length > MAX_CHIP_COUNT && (
          <Chip
            label={translate(`matches.new.showAll.${mode}`)}
            leading={<Icon name="magnify" />}
            onPress={() => setSheet('search')}
          />
        )}
      </WrappingRow>
      {sheet === 'search' && (
        <PickerSheet
          title={translate(`matches.new.showAll.${mode}`)}
          options={candidates.map(createCompetitorOption)}
          onSelect={onPick}
          onClose={closeSheet}
        />
      )}
      {sheet === 'create' && !isTeams && (
        <PlayerFormSheet
          roster={roster}
          canAddAnother={canAddAnother}
          onSave={(fields) => onPick(dispatch(addPlayer(fields)).id)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'create' && isTeams && (
        <TeamFormSheet
          roster={roster}
          onCreatePlayer={(fields) => dispatch(addPlayer(fields))}
          onSave={(fields) => onPick(dispatch(addTeam(fields)).id)}
          onReuse={({ memberIds }) => onPick(dispatch(ensureTeam(memberIds)))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
