import {
  addLateEntrants,
  canEnter,
  countOpenSlots,
  listUnscoredMatches,
  reinstateEntrant,
  replaceEntrant,
  withdrawEntrant,
} from '../../domain/championship/entrantEdits';
import type { EntrantLine, LineMember } from '../../domain/championship/entrantLines';
import { getDuplicateKey } from '../../domain/names';
import type { Championship } from '../../domain/records/championship';
import { getLeastUsedColor } from '../../domain/roster/colors';
import { updateMatchFields } from '../matches/matchThunks';
import { selectRoster, selectSelectablePlayers } from '../records/recordSelectors';
import { createEditContext } from '../records/recordThunks';
import { addPlayer, ensureTeam, updateRecord } from '../roster/rosterThunks';
import type { AppThunk } from '../types';
import {
  requireChampionship,
  selectMatchesByChampionshipId,
  selectProgress,
} from './championshipSelectors';
import { updateChampionship } from './championshipThunks';

/** Returns the player or team of each line, which is created or unarchived if necessary. */
export function ensureEntrants(lines: readonly EntrantLine[]): AppThunk<string[]> {
  return (dispatch, getState) => {
    function ensurePlayer({ id, name }: LineMember): string {
      const players = selectSelectablePlayers(getState());
      if (id === undefined) {
        const color = getLeastUsedColor(players.map((player) => player.color));
        const player = players.find(
          (other) => getDuplicateKey(other.name) === getDuplicateKey(name),
        );
        return (player ?? dispatch(addPlayer({ name, color }))).id;
      }
      if (!players.some((player) => player.id === id))
        dispatch(updateRecord('players', id, { archived: false, deleted: false }));
      return id;
    }

    return lines.flatMap(({ id, members }) => {
      const memberIds = members.map(ensurePlayer);
      if (memberIds.length === 1) return memberIds;
      if (id === undefined) return dispatch(ensureTeam(memberIds));
      if (selectRoster(getState()).teamsById.get(id)?.archived)
        dispatch(updateRecord('teams', id, { archived: false }));
      return id;
    });
  };
}

/** Returns the ids that joined. A sync may have entered some of `ids` since they were picked. */
export function joinChampionship(
  championshipId: string,
  ids: readonly string[],
): AppThunk<string[]> {
  return (dispatch, getState) => {
    const championship = requireChampionship(getState(), championshipId);
    const progress = selectProgress(getState(), championship);
    const joinedIds = ids
      .filter((id) => canEnter(progress, id))
      .slice(0, countOpenSlots(championship, progress));
    const entrantChanges = addLateEntrants(
      championship,
      joinedIds,
      dispatch(createEditContext()).now,
    );
    dispatch(updateChampionship(championshipId, { entrantChanges }));
    return joinedIds;
  };
}

function cancelUnscoredMatches(championship: Championship, entrantId: string): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of listUnscoredMatches(selectProgress(getState(), championship), entrantId))
      dispatch(updateMatchFields(id, { deleted: true }));
  };
}

export function withdrawFromChampionship(championshipId: string, entrantId: string): AppThunk {
  return (dispatch, getState) => {
    const championship = requireChampionship(getState(), championshipId);
    dispatch(cancelUnscoredMatches(championship, entrantId));
    const changes = withdrawEntrant(championship, entrantId, {
      matches: selectMatchesByChampionshipId(getState()).get(championshipId) ?? [],
      roster: selectRoster(getState()),
      now: dispatch(createEditContext()).now,
    });
    dispatch(updateChampionship(championshipId, changes));
  };
}

export function reinstateInChampionship(championshipId: string, entrantId: string): AppThunk {
  return (dispatch, getState) => {
    const entrantChanges = reinstateEntrant(
      requireChampionship(getState(), championshipId),
      entrantId,
    );
    dispatch(updateChampionship(championshipId, { entrantChanges }));
  };
}

export function replaceInChampionship(
  championshipId: string,
  entrantId: string,
  replacementId: string,
): AppThunk {
  return (dispatch, getState) => {
    const championship = requireChampionship(getState(), championshipId);
    dispatch(cancelUnscoredMatches(championship, entrantId));
    const entrantChanges = replaceEntrant(championship, entrantId, replacementId);
    dispatch(updateChampionship(championshipId, { entrantChanges }));
  };
}

/** Undoes a change: gives `entrantIds` the entries that they have in `previous`, and no one else. */
export function restoreEntrants(previous: Championship, entrantIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const current = requireChampionship(getState(), previous.id);
    const entrantChanges = Object.fromEntries([
      ...Object.entries(current.entrantChanges).filter(([id]) => !entrantIds.includes(id)),
      ...Object.entries(previous.entrantChanges).filter(([id]) => entrantIds.includes(id)),
    ]);
    dispatch(updateChampionship(previous.id, { entrantChanges }));
  };
}
