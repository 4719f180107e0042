import { createPlayer, type Player, type PlayerFields } from '../../domain/records/player';
import { createTeam, type Team, type TeamFields } from '../../domain/records/team';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext } from '../records/recordThunks';
import type { AppThunk } from '../types';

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
