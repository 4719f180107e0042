import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../roster/roster';
import { findChampionshipOverlap } from './overlap';

const builder = new RecordBuilder();
const [ana, ben, carla, diego, eva, femi, gus] = builder.addPlayers(
  ...'Ana Ben Carla Diego Eva Femi Gus'.split(' '),
);
const teams = [
  builder.addTeam([ana, ben]),
  builder.addTeam([carla, diego]),
  builder.addTeam([eva, femi]),
];
const roster = createRoster(builder.records.players, teams);

describe('adding a player to a team of a championship', () => {
  const championship = builder.addChampionship({
    game: builder.addGame('dominoes'),
    entrants: teams,
  });
  const findOverlap = ({ id }) =>
    findChampionshipOverlap([championship], roster, teams[0].id, [ana.id, ben.id, id]);

  test('overlaps if the player is in another of its teams', () => {
    expect(findOverlap(carla)).toEqual({
      championship,
      playerId: carla.id,
      otherTeamId: teams[1].id,
    });
  });

  test('does not overlap if the player is in none of its teams', () => {
    expect(findOverlap(gus)).toBeNull();
  });
});
