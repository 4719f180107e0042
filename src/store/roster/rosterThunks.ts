import type { RecordByCollection } from '../../domain/records/collections';
import { editRecord } from '../../domain/records/parts';
import { createPlayer, type Player, type PlayerFields } from '../../domain/records/player';
import { createTeam, type Team, type TeamFields } from '../../domain/records/team';
import { resolveId } from '../../domain/roster/roster';
import { findTeamByMembers, suggestTeamName } from '../../domain/roster/teamLineup';
import type { ArchivableCollection } from '../../domain/roster/usage';
import type { Table } from '../../storage/recordTables';
import { recordsEdited } from '../records/recordsReducer';
import { selectAllTeams, selectRoster } from '../records/recordSelectors';
import { createEditContext } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectResolvedRoster } from './rosterSelectors';

export function addPlayer(fields: PlayerFields): AppThunk<Player> {
  return (dispatch) => {
    const player = createPlayer(fields, dispatch(createEditContext()));
    dispatch(recordsEdited({ players: [player] }));
    return player;
  };
}

export function addTeam(fields: TeamFields): AppThunk<Team> {
  return (dispatch) => {
    const team = createTeam(fields, dispatch(createEditContext()));
    dispatch(recordsEdited({ teams: [team] }));
    return team;
  };
}

/** Returns the id of the team with `memberIds`, which is created or unarchived if necessary. */
export function ensureTeam(memberIds: string[]): AppThunk<string> {
  return (dispatch, getState) => {
    const roster = selectResolvedRoster(getState());
    const team = findTeamByMembers(roster, memberIds);
    if (!team) {
      const name = suggestTeamName(roster, memberIds);
      return dispatch(addTeam({ name, hasSuggestedName: true, memberIds })).id;
    }
    if (team.archived)
      dispatch(updateRecord('teams', team.id, { archived: false, deleted: false }));
    return team.id;
  };
}

/** Applies `changes` to the current version, which may be newer than the one the caller has seen. */
export function updateRecord<Name extends ArchivableCollection>(
  collection: Name,
  id: string,
  changes: Partial<RecordByCollection[Name]>,
): AppThunk {
  return (dispatch, getState) => {
    const tables: { [Key in ArchivableCollection]: Table<RecordByCollection[Key]> } =
      getState().records.tables;
    const record = tables[collection][id]?.record;
    if (!record) throw new Error(`No record of collection "${collection}" has id "${id}"`);
    const { now } = dispatch(createEditContext());
    dispatch(recordsEdited({ [collection]: [editRecord(record, changes, now)] }));
  };
}

/**
 * Like `updateRecord`. A team without `hasSuggestedName` is recognized only while its name fits its
 * members, so the flag is stored before `changes` can rename, merge or replace one.
 */
export function updateCompetitor<Name extends 'players' | 'teams'>(
  collection: Name,
  id: string,
  changes: Partial<RecordByCollection[Name]>,
): AppThunk {
  return (dispatch, getState) => {
    const roster = selectRoster(getState());
    const affectsTeamNames = ['name', 'memberIds', 'mergedIntoId'].some((key) => key in changes);
    const unflaggedTeams = selectAllTeams(getState()).filter(
      (team) =>
        affectsTeamNames &&
        team.hasSuggestedName === undefined &&
        roster.suggestedNameTeamIds.has(team.id) &&
        [team.id, ...team.memberIds].some((otherId) => resolveId(roster, otherId) === id),
    );
    for (const team of unflaggedTeams)
      dispatch(updateRecord('teams', team.id, { hasSuggestedName: true }));
    dispatch(updateRecord(collection, id, changes));
  };
}
