import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { createSearchIndex, searchMatches } from './historySearch';
import { createRoster } from './roster/roster';

let builder, ana, ben, jose, team, dominoesMatch, unoMatch, teamMatch;

beforeEach(() => {
  builder = new RecordBuilder();
  [ana, ben, jose] = builder.addPlayers('Ana', 'Ben', 'José');
  const dominoes = builder.addGame('dominoes');
  const uno = builder.addGame('uno');
  const sides = builder.addPlayers('Carla', 'Diego', 'Eva', 'Femi');
  team = Object.assign(builder.addTeam(sides.slice(0, 2)), { hasSuggestedName: true });
  dominoesMatch = builder.addMatch({ game: dominoes, competitors: [ana, ben] });
  unoMatch = builder.addMatch({ game: uno, competitors: [ana, jose], notes: 'At the\nCafé' });
  teamMatch = builder.addMatch({
    game: dominoes,
    competitors: [team, builder.addTeam(sides.slice(2), 'Kings')],
  });
});

function findMatches(searchText) {
  const { players, teams, games, matches } = builder.records;
  const gamesById = new Map(games.map((game) => [game.id, game]));
  const index = createSearchIndex(createRoster(players, teams), gamesById);
  return searchMatches(matches, index, searchText);
}

test('finds a game by part of its name', () => {
  expect(findMatches('DOMI')).toEqual([dominoesMatch, teamMatch]);
});

test.each(['jose', 'cafe'])('%j finds its accented spelling', (searchText) => {
  expect(findMatches(searchText)).toEqual([unoMatch]);
});

test.each(['kings', 'femi'])('%j finds the match of that team or member', (searchText) => {
  expect(findMatches(searchText)).toEqual([teamMatch]);
});

test('requires every word', () => {
  expect(findMatches(' ana  dominoes ')).toEqual([dominoesMatch]);
});

test('finds the matches of a merged player under the canonical name', () => {
  jose.mergedIntoId = ben.id;

  expect(findMatches('ben')).toEqual([dominoesMatch, unoMatch]);
});

test('does not find a member in the matches from before they joined the team', () => {
  team.memberIds = [team.memberIds[0], ben.id];

  expect(findMatches('ben')).toEqual([dominoesMatch]);
});

test('returns every match for blank text', () => {
  expect(findMatches('  ')).toHaveLength(3);
});
