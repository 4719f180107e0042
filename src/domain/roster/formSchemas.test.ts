import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createPlayerFormSchema, createTeamFormSchema } from './formSchemas';
import { createRoster } from './roster';

const COMPOSED_JOSE = 'Jos\u00e9';
const DECOMPOSED_JOSE = 'Jose\u0301';

function findNameError(name, players, editedPlayer?) {
  const schema = createPlayerFormSchema(createRoster(players, []), editedPlayer);
  return schema.safeParse({ name, color: '#1D4ED8' }).error?.issues[0].message;
}

const createPlayers = (...names) => new RecordBuilder().addPlayers(...names);

describe('a player name', () => {
  test.each([
    ['Ana', 'Ana'],
    [' ana ', 'Ana'],
    ['ANA', 'Ana'],
    ['Mary  Ann', 'Mary Ann'],
    ['Mary Ann', 'Mary  Ann'],
    [DECOMPOSED_JOSE, COMPOSED_JOSE],
    [COMPOSED_JOSE, DECOMPOSED_JOSE],
  ])('%j collides with %j', (name, existingName) => {
    expect(findNameError(name, createPlayers(existingName))).toBe(
      'roster.validation.playerNameTaken',
    );
  });

  test('"Jose" differs from "José"', () => {
    expect(findNameError('Jose', createPlayers(COMPOSED_JOSE))).toBeUndefined();
  });

  test.each([
    ['  ', 'validation.nameRequired'],
    ['a'.repeat(30), undefined],
    ['a'.repeat(31), 'roster.validation.nameTooLong'],
  ])('%j gives the error %s', (name, expectedError) => {
    expect(findNameError(name, [])).toBe(expectedError);
  });

  test('stays taken by an archived player', () => {
    const [ana] = createPlayers('Ana');
    expect(findNameError('ana', [{ ...ana, archived: true }])).toBe(
      'roster.validation.playerNameArchived',
    );
  });

  test('is released by a deleted player', () => {
    const [ana] = createPlayers('Ana');
    expect(findNameError('Ana', [{ ...ana, deleted: true }])).toBeUndefined();
  });

  test('is released by a merged player', () => {
    const [ana, annie] = createPlayers('Ana', 'Annie');
    expect(findNameError('Annie', [ana, { ...annie, mergedIntoId: ana.id }])).toBeUndefined();
  });

  test('can stay unchanged while a duplicate from another device exists', () => {
    const players = createPlayers('Ana', 'ana');
    expect(findNameError('Ana', players, players[0])).toBeUndefined();
  });
});

test.each([
  [1, false],
  [2, true],
  [6, true],
  [7, false],
])('a team of %i members is valid: %s', (memberCount, isValid) => {
  const memberIds = Array.from({ length: memberCount }, (_, index) => `player-${index}`);
  const schema = createTeamFormSchema(createRoster([], []));
  expect(schema.safeParse({ name: 'Aces', memberIds }).success).toBe(isValid);
});
