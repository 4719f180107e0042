import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { getMatchProfiles, getProfile } from './profiles';
import { createRoster } from './roster';

let builder;

beforeEach(() => {
  builder = new RecordBuilder();
});

const getRoster = () => createRoster(builder.records.players, builder.records.teams);

describe('initials', () => {
  function listPlayerInitials(...names) {
    const players = names.map((name, index) =>
      Object.assign(builder.addPlayer(name), { createdAt: index }),
    );
    return players.map(({ id }) => getProfile(getRoster(), id).initials);
  }

  test.each([
    [
      ['Abel', 'Alba', 'Ana'],
      ['Ab', 'Al', 'An'],
    ],
    [
      ['Ana', 'Andy', 'Anna'],
      ['An', 'Ad', 'Aa'],
    ],
    [
      ['Grandpa Bartholomew', 'Grandma Wilhelmina'],
      ['GB', 'GW'],
    ],
    [
      ['J', 'élise', 'O’Neil', '🎲', '...'],
      ['J', 'Él', 'On', '🎲', '?'],
    ],
  ])('of %j are %j', (names, expectedInitials) => {
    expect(listPlayerInitials(...names)).toEqual(expectedInitials);
  });

  test('of a deleted player are available to another', () => {
    Object.assign(builder.addPlayer('Ana'), { deleted: true, createdAt: -1 });

    expect(listPlayerInitials('Andy')).toEqual(['An']);
  });
});

describe('a team name', () => {
  let ana, ben, carla, eva, team;

  beforeEach(() => {
    [ana, ben, carla, eva] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Eva');
    team = Object.assign(builder.addTeam([ana, ben]), { hasSuggestedName: true });
  });

  const getTeamName = () => getProfile(getRoster(), team.id).name;

  test('that was suggested follows a rename', () => {
    ana.name = 'Anita';

    expect(getTeamName()).toBe('Anita & Ben');
  });

  test('that was suggested follows a merge', () => {
    ana.mergedIntoId = eva.id;

    expect(getTeamName()).toBe('Eva & Ben');
  });

  test('that was typed stays after a rename', () => {
    team.hasSuggestedName = false;
    ana.name = 'Anita';

    expect(getTeamName()).toBe('Ana & Ben');
  });

  test('gets a number if another team has it', () => {
    builder.addTeam([carla, eva], 'Anita & Ben');
    ana.name = 'Anita';

    expect(getTeamName()).toBe('Anita & Ben 2');
  });

  test('stays while a member has not been pulled', () => {
    builder.records.players.shift();

    expect(getTeamName()).toBe('Ana & Ben');
  });

  test.each([
    ['Carla & Eva', true],
    ['Eva & Carla', true],
    ['Carla & Eva 2', true],
    ['Aces', false],
  ])('%j without the flag counts as suggested: %s', (name, expected) => {
    const { id } = builder.addTeam([carla, eva], name);

    expect(getRoster().suggestedNameTeamIds.has(id)).toBe(expected);
  });

  test('in a match lists the members who played it', () => {
    const competitors = [team, { memberIds: [carla.id] }];
    const match = builder.addMatch({ game: builder.addGame('dominoes'), competitors });
    team.memberIds = [ana.id, eva.id];

    expect(getMatchProfiles(getRoster(), match)[0].name).toBe('Ana & Ben');
  });
});

describe('unnamed sides', () => {
  function getSideProfiles() {
    const competitors = ['us', 'them'].map((key) => ({ memberIds: [], label: { key } }));
    const match = builder.addMatch({ game: builder.addGame('dominoes'), competitors });
    return getMatchProfiles(getRoster(), match, ({ key }) => ({ us: 'Nós', them: 'Eles' })[key]);
  }

  test('take the translation of their labels', () => {
    expect(getSideProfiles().map(({ name }) => name)).toEqual(['Nós', 'Eles']);
  });

  test('have avatars in different colors', () => {
    expect(new Set(getSideProfiles().map(({ members }) => members[0].color)).size).toBe(2);
  });
});

test('a player without a record takes the missingPlayerName of the roster', () => {
  expect(getProfile(createRoster([], [], 'Desconocido'), 'unsynced').name).toBe('Desconocido');
});
