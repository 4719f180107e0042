import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { compareNewestFirst } from '../match/results';
import { listReplays } from './replays';
import { createRoster } from './roster';

let builder, game, ana, ben, carla, diego;

beforeEach(() => {
  builder = new RecordBuilder();
  game = builder.addGame('dominoes');
  [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
});

const addMatch = (options = {}) => builder.addMatch({ game, competitors: [ana, ben], ...options });

function listLineups() {
  const { players, teams, games, matches } = builder.records;
  return listReplays([...matches].sort(compareNewestFirst), {
    roster: createRoster(players, teams),
    gamesById: new Map(games.map((record) => [record.id, record])),
    activeMatches: matches.filter(({ status }) => status === 'active'),
  }).map(({ competitors }) => competitors);
}

test('offers the latest line-up of a game, in seat order', () => {
  addMatch({ startedAt: 1_000 });
  addMatch({ startedAt: 2_000, competitors: [carla, ana] });

  expect(listLineups()).toEqual([[{ id: carla.id }, { id: ana.id }]]);
});

test('repeats sides that have no record', () => {
  const competitors = [{ memberIds: [ana.id, ben.id] }, { memberIds: [], label: { key: 'them' } }];
  addMatch({ competitors });

  expect(listLineups()).toEqual([competitors]);
});

test('repeats unnamed individuals without making them teams', () => {
  const competitors = [{ label: { key: 'us' } }, { label: { key: 'them' } }];
  addMatch({ competitors });

  expect(listLineups()).toEqual([competitors]);
});

test('omits a participant who left', () => {
  addMatch({ competitors: [ana, ben, carla] }).participants[1].leftAt = 1;

  expect(listLineups()).toEqual([[{ id: ana.id }, { id: carla.id }]]);
});

test.each([
  ['an archived player', () => (ana.archived = true)],
  ['an archived game', () => (game.archived = true)],
  ['a line-up that is in play', () => addMatch({ competitors: [ben, ana], status: 'active' })],
  ['a player on both sides after a merge', () => (ana.mergedIntoId = ben.id)],
  ['a championship match', () => (builder.records.matches[0].championshipId = 'id')],
])('offers nothing for %s', (_title, arrange) => {
  addMatch();
  arrange();

  expect(listLineups()).toEqual([]);
});

test('offers no teams once the game forbids them', () => {
  addMatch({ competitors: [builder.addTeam([ana, ben]), builder.addTeam([carla, diego])] });
  game.teamsAllowed = false;

  expect(listLineups()).toEqual([]);
});
