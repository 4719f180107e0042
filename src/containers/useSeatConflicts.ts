import { useShowToast } from '../components/Toast';
import type { Competitor } from '../domain/match/create';
import { getCompetitor, hasPlayerOverlap } from '../domain/match/seating';
import { formatNameList } from '../formatters/format';
import { getCompetitorProfiles } from '../formatters/matchText';
import { useAppStore } from '../store/hooks';
import { selectRoster } from '../store/records/recordSelectors';
import { translate } from '../translations/translate';

interface SeatChange<Side> {
  added: Competitor & { id: string };
  /** The sides of `seated` that have no player in common with `added`. */
  remaining: Side[];
}

/** Returns a function that removes the sides sharing a player with `addedId`, and shows a toast. */
export function useSeatConflicts(): <Side extends Competitor>(
  seated: readonly Side[],
  addedId: string,
) => SeatChange<Side> {
  const store = useAppStore();
  const showToast = useShowToast();
  return (seated, addedId) => {
    // Read here, because `addedId` may have been created after the last render.
    const roster = selectRoster(store.getState());
    const added = getCompetitor(roster, addedId);
    const remaining = seated.filter((side) => !hasPlayerOverlap(roster, side, added));
    const replaced = seated.filter((side) => !remaining.includes(side) && side.id !== added.id);
    if (replaced.length > 0) {
      const names = formatNameList(getCompetitorProfiles(roster, replaced).map(({ name }) => name));
      showToast({ message: translate('matches.new.teamReplaced', { names }) });
    }
    return { added, remaining };
  };
}
