import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../roster/roster';
import { hasTeamLine, parseEntrantLines } from './entrantLines';

const builder = new RecordBuilder();
const [ana, ben] = builder.addPlayers('Ana', 'Ben');
const team = builder.addTeam([ana, ben], 'The Aces');
const roster = createRoster(builder.records.players, [team]);

const parseLines = (text, mode, enteredIds = []) =>
  parseEntrantLines(text, mode, roster, enteredIds);

test('reuses a known player in any letter case', () => {
  expect(parseLines('ANA', 'individual').map(({ id }) => id)).toEqual([ana.id]);
});

test('gives a new player no id', () => {
  expect(parseLines('Zoe', 'individual').map(({ id }) => id)).toEqual([undefined]);
});

test('reuses a known player whose stored name has repeated whitespace', () => {
  const player = { ...ana, name: 'Ana  Lee' };

  const [line] = parseEntrantLines('Ana Lee', 'individual', createRoster([player], []), []);

  expect(line.id).toBe(player.id);
});

test.each([
  ['blank lines', 'Ana\r\n\r\nZoe Lee\n'],
  ['list markers', '1. Ana\n- Zoe Lee'],
  ['extra spaces', ' Ana\nZoe   Lee '],
])('ignores %s', (_title, input) => {
  expect(parseLines(input, 'individual').map(({ text }) => text)).toEqual(['Ana', 'Zoe Lee']);
});

test.each(['the aces', 'Ben&Ana'])('reuses the team that "%s" names', (text) => {
  expect(parseLines(text, 'teams')).toMatchObject([{ id: team.id, problem: undefined }]);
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
])('rejects %j for %s as %s', (text, mode, expectedError) => {
  expect(parseLines(text, mode, [team.id]).at(-1).problem).toBe(expectedError);
});

test.each([
  ['Zoe & Yan', true],
  ['The Aces', true],
  ['Ana\nZoe', false],
])('hasTeamLine of %j is %s', (text, expected) => {
  expect(hasTeamLine(text, roster)).toBe(expected);
});
