import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from './roster';
import { computeUsage, countMatchUsage, resolveDeletion } from './usage';

let builder, game, ana, ben, carla, diego;

beforeEach(() => {
  builder = new RecordBuilder();
  game = builder.addGame('dominoes');
  [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
});

function getUsage() {
  const { players, teams, matches, championships } = builder.records;
  return computeUsage(createRoster(players, teams), [countMatchUsage(matches)], championships);
}

const addTeams = () => [builder.addTeam([ana, ben]), builder.addTeam([carla, diego])];

describe('computeUsage', () => {
  test('has no entry for a record that nothing references', () => {
    expect(getUsage().size).toBe(0);
  });

  test("counts a player's team matches with the individual ones", () => {
    builder.addMatch({ game, competitors: addTeams() });
    builder.addMatch({ game, competitors: [ana, ben] });

    expect(getUsage().get(ana.id)).toMatchObject({ referencedBy: 'match', playedCount: 2 });
  });

  test("finds the start of a player's latest match", () => {
    builder.addMatch({ game, competitors: addTeams(), startedAt: 2_000 });
    builder.addMatch({ game, competitors: [ana, ben], startedAt: 1_000 });

    expect(getUsage().get(ana.id).lastPlayedAt).toBe(2_000);
  });

  test.each([{ status: 'active' }, { status: 'abandoned' }, { isForfeit: true }])(
    'a match with %j is an unplayed reference',
    (result) => {
      Object.assign(builder.addMatch({ game, competitors: [ana, ben] }), result);

      expect(getUsage().get(game.id)).toMatchObject({ referencedBy: 'match', playedCount: 0 });
    },
  );

  test("adds a merged player's matches to the canonical one", () => {
    builder.addMatch({ game, competitors: [ana, ben] });
    builder.addMatch({ game, competitors: [carla, ben] });
    carla.mergedIntoId = ana.id;

    expect(getUsage().get(ana.id).playedCount).toBe(2);
  });

  test('a former member stays referenced by the matches of the team', () => {
    const teams = addTeams();
    builder.addMatch({ game, competitors: teams });
    teams[0].memberIds = [ben.id, builder.addPlayer('Eva').id];

    expect(getUsage().get(ana.id).referencedBy).toBe('match');
  });

  test('a team references its members', () => {
    addTeams();

    expect(getUsage().get(ana.id).referencedBy).toBe('team');
  });

  test('a deleted team releases its members', () => {
    builder.addTeam([ana, ben]).deleted = true;

    expect(getUsage().has(ana.id)).toBe(false);
  });

  test('a championship references its game and entrants', () => {
    builder.addChampionship({ game, entrants: [ana, ben, carla] });

    expect([...getUsage().keys()]).toEqual([game.id, ana.id, ben.id, carla.id]);
  });

  test('a deleted championship references nothing', () => {
    builder.addChampionship({ game, entrants: [ana, ben, carla] }).deleted = true;

    expect(getUsage().size).toBe(0);
  });
});

describe('resolveDeletion', () => {
  test('a deleted record that a match references counts as archived', () => {
    builder.addMatch({ game, competitors: [ana, ben] });

    expect(resolveDeletion({ ...ana, deleted: true }, getUsage())).toMatchObject({
      deleted: false,
      archived: true,
    });
  });

  test('an unreferenced record stays deleted', () => {
    expect(resolveDeletion({ ...ana, deleted: true }, getUsage()).deleted).toBe(true);
  });
});
