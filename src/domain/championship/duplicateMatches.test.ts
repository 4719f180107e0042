import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../roster/roster';
import { findDuplicateMatches } from './duplicateMatches';

const builder = new RecordBuilder();
const players = builder.addPlayers('Ana', 'Ben', 'Carla');
const [ana, ben, carla] = players;
const game = builder.addGame('dominoes');
const championship = builder.addChampionship({ game, entrants: players });

function addMatch(options) {
  const link = { championshipId: championship.id, fixtureId: 'round-1-a' };
  return builder.addMatch({ game, competitors: [ana, ben], startedAt: 2_000, ...link, ...options });
}

const firstMatch = addMatch({ startedAt: 1_000 });
const findDuplicates = (laterMatch, championships = [championship]) =>
  findDuplicateMatches([laterMatch, firstMatch], championships, createRoster(players, []));

test.each([
  ['the same seats', {}],
  ['swapped seats', { competitors: [ben, ana] }],
  ['another id in the same drawn round', { fixtureId: 'round-1-b' }],
])('a later match with %s is a duplicate', (_title, options) => {
  const match = addMatch(options);

  expect(findDuplicates(match)).toEqual([match]);
});

test.each([
  ['another opponent', { competitors: [ana, carla] }],
  ['another round', { fixtureId: 'round-11-a' }],
  ['another championship', { championshipId: 'other' }],
  ['no result', { status: 'abandoned' }],
])('a later match with %s is no duplicate', (_title, options) => {
  expect(findDuplicates(addMatch(options))).toEqual([]);
});

test('a duplicate is found before its championship has been pulled', () => {
  const match = addMatch({});

  expect(findDuplicates(match, [])).toEqual([match]);
});
