import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../roster/roster';
import { hasTeamLine, parseEntrantLines } from './entrantLines';
import { findChampionshipOverlap } from './overlap';

const builder = new RecordBuilder();
const [ana, ben, carla, diego, eva, femi, gus] = builder.addPlayers(
  ...'Ana Ben Carla Diego Eva Femi Gus'.split(' '),
);
const teams = [
  builder.addTeam([ana, ben], 'The Aces'),
  builder.addTeam([carla, diego]),
  builder.addTeam([eva, femi]),
];
const roster = createRoster(builder.records.players, teams);

const parseLines = (text, mode, enteredIds = []) =>
  parseEntrantLines(text, mode, roster, enteredIds);

test('reuses known players in any letter case, and leaves new ones without an id', () => {
  expect(parseLines('ANA\nZoe', 'individual').map(({ id }) => id)).toEqual([ana.id, undefined]);
});

test('reuses a known player whose stored name has repeated whitespace', () => {
  const player = { ...ana, name: 'Ana  Lee' };

  const [line] = parseEntrantLines('Ana Lee', 'individual', createRoster([player], []), []);

  expect(line.id).toBe(player.id);
});

test('ignores blank lines, list markers and extra spaces', () => {
  expect(parseLines('1. Ana\r\n\r\n-  Zoe   Lee \n', 'individual').map(({ text }) => text)).toEqual(
    ['Ana', 'Zoe Lee'],
  );
});

test.each(['the aces', 'Ben&Ana'])('reuses the team that "%s" names', (text) => {
  expect(parseLines(text, 'teams')).toMatchObject([{ id: teams[0].id, problem: undefined }]);
});

test('marks a line that names an entrant as entered', () => {
  expect(parseLines('Ana', 'individual', [ana.id])).toMatchObject([{ isEntered: true }]);
});

test.each([
  ['Zoe\nzoe', 'individual', 'repeated'],
  ['Zoe & Zoe', 'teams', 'repeated'],
  ['Zoe & Ana', 'teams', 'repeated'],
  ['Zoe', 'teams', 'needsPair'],
  ['&', 'teams', 'needsPair'],
  ['Zoe & Yan', 'individual', 'needsPlayer'],
  ['a & b & c & d & e & f & g', 'teams', 'teamTooLarge'],
  ['z'.repeat(31), 'individual', 'nameTooLong'],
])('rejects %j for %s as %s', (text, mode, expectedProblem) => {
  expect(parseLines(text, mode, [teams[0].id]).at(-1).problem).toBe(expectedProblem);
});

test('recognises a list of teams', () => {
  expect(['Zoe & Yan', 'The Aces', 'Ana\nZoe'].map((text) => hasTeamLine(text, roster))).toEqual([
    true,
    true,
    false,
  ]);
});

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

  test('does not overlap otherwise', () => {
    expect(findOverlap(gus)).toBeNull();
  });
});
