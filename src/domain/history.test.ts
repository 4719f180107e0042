import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { setTimeZone } from '../../tests/support/timeZone';
import { listHistoryMonths } from './history';
import { compareNewestFirst } from './match/results';
import { createDayRange } from './periods';
import { createRoster } from './roster/roster';

let builder, game, ana, ben, carla, diego;

beforeEach(() => {
  // UTC-8 in winter, so a late evening is already the next day in UTC.
  setTimeZone('America/Los_Angeles');
  builder = new RecordBuilder();
  game = builder.addGame('dominoes');
  [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
});

const getLocalTime = (text) => new Date(text).getTime();
const addMatch = (options = {}) => builder.addMatch({ game, competitors: [ana, ben], ...options });
const addTeams = () => [builder.addTeam([ana, ben]), builder.addTeam([carla, diego])];

function listMonths(filter = {}, range = null) {
  const { players, teams, matches } = builder.records;
  const sortedMatches = [...matches].sort(compareNewestFirst);
  return listHistoryMonths(sortedMatches, createRoster(players, teams), filter, range);
}

const listMatches = (filter, range?) => listMonths(filter, range).flatMap(({ matches }) => matches);

test('groups by the local month of the start', () => {
  const december = addMatch({ startedAt: getLocalTime('2026-12-01T00:00') });
  const lateNovember = addMatch({ startedAt: getLocalTime('2026-11-30T23:30') });
  const earlyNovember = addMatch({ startedAt: getLocalTime('2026-11-01T00:00') });

  expect(listMonths()).toEqual([
    { start: december.startedAt, matches: [december] },
    { start: earlyNovember.startedAt, matches: [lateNovember, earlyNovember] },
  ]);
});

test("the player filter includes that player's team matches", () => {
  const individualMatch = addMatch({ startedAt: 2_000 });
  const teamMatch = addMatch({ competitors: addTeams(), startedAt: 1_000 });
  addMatch({ competitors: [ben, carla] });

  expect(listMatches({ playerId: ana.id })).toEqual([individualMatch, teamMatch]);
});

test('the player filter follows a merge', () => {
  const match = addMatch();
  ana.mergedIntoId = carla.id;

  expect(listMatches({ playerId: carla.id })).toEqual([match]);
});

test("the team filter leaves out its members' individual matches", () => {
  const competitors = addTeams();
  const teamMatch = addMatch({ competitors });
  addMatch();

  expect(listMatches({ teamId: competitors[0].id })).toEqual([teamMatch]);
});

test('a date range includes its first and last days whole', () => {
  const [, lastMatch, firstMatch] = ['13T00:00', '12T23:59', '10T00:00', '09T23:59'].map((time) =>
    addMatch({ startedAt: getLocalTime(`2026-06-${time}`) }),
  );
  const range = createDayRange(getLocalTime('2026-06-10T12:00'), getLocalTime('2026-06-12T12:00'));

  expect(listMatches({}, range)).toEqual([lastMatch, firstMatch]);
});

test('a match must satisfy every filter', () => {
  const match = addMatch({ championshipId: 'championship' });
  addMatch();
  addMatch({ championshipId: 'championship', game: builder.addGame('uno') });
  addMatch({ championshipId: 'championship', competitors: [ben, carla] });

  expect(
    listMatches({ gameId: game.id, playerId: ana.id, championshipId: 'championship' }),
  ).toEqual([match]);
});

test('combined filters visit each match once', () => {
  const visitedIndexes = [];
  const matches = new Proxy([addMatch(), addMatch(), addMatch()], {
    get(target, key) {
      if (typeof key === 'string' && /^\d+$/.test(key)) visitedIndexes.push(Number(key));
      return target[key];
    },
  });
  const filter = { gameId: game.id, playerId: ana.id };

  listHistoryMonths(matches, createRoster([ana], []), filter, { start: 0, end: Infinity });

  expect(visitedIndexes).toEqual([0, 1, 2]);
});
