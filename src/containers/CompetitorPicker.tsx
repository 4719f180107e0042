import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Column } from '../components/layout';
import { getCompetitor } from '../domain/match/seating';
import type { MatchMode } from '../domain/records/match';
import { getProfile } from '../domain/roster/profiles';
import { useAppSelector } from '../store/hooks';
import { selectResolvedRoster } from '../store/roster/rosterSelectors';
import { translate } from '../translations/translate';
import { CompetitorChips } from './CompetitorChips';
import { SeatList } from './SeatList';
import { useSeatConflicts } from './useSeatConflicts';

interface CompetitorPickerProps {
  mode: MatchMode;
  /** Player or team ids, in order. */
  selectedIds: readonly string[];
  maxCount: number;
  onChange: (selectedIds: string[]) => void;
}

/** Picks and orders players or teams, and creates them inline. Selected teams share no player. */
export function CompetitorPicker({
  mode,
  selectedIds,
  maxCount,
  onChange,
}: CompetitorPickerProps): ReactElement {
  const roster = useAppSelector(selectResolvedRoster);
  const resolveSeatConflicts = useSeatConflicts();

  function addCompetitor(addedId: string): void {
    if (selectedIds.includes(addedId)) return;
    const selected = selectedIds.map((id) => getCompetitor(roster, id));
    const { remaining } = resolveSeatConflicts(selected, addedId);
    onChange([...remaining.map(({ id }) => id), addedId]);
  }

  return (
    <Column>
      <SeatList
        items={selectedIds}
        profiles={selectedIds.map((id) => getProfile(roster, id))}
        onChange={onChange}
      />
      {selectedIds.length >= maxCount ? (
        <AppText variant="small" color="textSecondary">
          {translate('matches.new.full', { maxCount })}
        </AppText>
      ) : (
        <CompetitorChips
          mode={mode}
          isCandidate={(id) => !selectedIds.includes(id)}
          canAddAnother={selectedIds.length + 1 < maxCount}
          onPick={addCompetitor}
        />
      )}
    </Column>
  );
}
