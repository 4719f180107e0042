import { parseImportFile } from '..';
import { listOpenQuestions, listResults } from '../../../../tests/support/importFiles';

/** The third column's values are as plausible as those of the two players. */
function parseWithHeader(header, options) {
  const rows = ['30,20,41', '25,45,14', '47,36,38'].map((scores) => `2025-03-04,Uno,${scores}\n`);
  return parseImportFile(`Date,Game,Mia,Noé,${header}\n${rows.join('')}`, options);
}

function listPlayerNames({ matches }) {
  return matches[0].participants.flatMap(({ playerNames }) => playerNames);
}

describe.each([
  ['an empty account', []],
  ['an account with the other players', ['Mia', 'Noé']],
])('in %s', (_account, knownPlayerNames) => {
  test.each(['Minutes played', 'Tisch', 'Pot'])('ignores the quantity %j', (header) => {
    const file = parseWithHeader(header, { knownPlayerNames });
    expect(file.matches).toEqual(
      parseWithHeader(header, { roleByColumnIndex: { 4: 'ignored' } }).matches,
    );
    expect(listOpenQuestions(file)).toEqual([]);
  });

  test.each(['Kasse', 'Kitty', 'Bill', 'Buchholz', 'Max Boete', 'Стол', 'Xochitl', 'JB'])(
    'asks about %j, which is no common name',
    (header) => {
      const { questions } = parseWithHeader(header, { knownPlayerNames });
      expect(questions.columns).toEqual({ kind: 'roles', indexes: [4], answer: null });
    },
  );

  test.each(['Omar', 'JOSÉ', 'Ana B.', 'Mary Ann', 'Jean-Paul', 'Grandma', 'Player 3'])(
    'does not ask about the name %j',
    (header) => {
      expect(listOpenQuestions(parseWithHeader(header, { knownPlayerNames }))).toEqual([]);
    },
  );
});

test.each(['Xochitl', 'Price'])('accepts %j if the account has that player', (name) => {
  const file = parseWithHeader(name, { knownPlayerNames: [name] });
  expect(listPlayerNames(file)).toEqual(['Mia', 'Noé', name]);
  expect(listOpenQuestions(file)).toEqual([]);
});

test.each([
  ['playerScores', ['Mia', 'Noé', 'Kasse']],
  ['ignored', ['Mia', 'Noé']],
])('the role %s answers the question about a column', (role, expectedNames) => {
  const file = parseWithHeader('Kasse', { roleByColumnIndex: { 4: role } });
  expect(listPlayerNames(file)).toEqual(expectedNames);
  expect(listOpenQuestions(file)).toEqual([]);
});

test('does not ask about an uncommon name that the sheet states as a winner', () => {
  const file = parseImportFile('Date,Game,Mia,Xochitl,Winner\n2025-03-04,Uno,20,30,Xochitl\n');
  expect(listOpenQuestions(file)).toEqual([]);
});

test('does not ask about full names', () => {
  const file = parseImportFile('Date,Game,Mia Okafor,Noé Blanc\n2025-03-04,Uno,20,30\n');
  expect(listOpenQuestions(file)).toEqual([]);
});

test('asks about a full name whose surname is a quantity, also among given names', () => {
  expect(parseWithHeader('Tom Price').questions.columns.indexes).toEqual([4]);
});

test('asks about columns of wins and losses whose headers are no names', () => {
  const file = parseImportFile('Date,Game,Morning,Evening\n2025-03-04,Uno,W,L\n');
  expect(file.questions.columns.indexes).toEqual([2, 3]);
});

test('asks about a column whose values are all outside those of the known players', () => {
  const text = 'Date,Game,Mia,Noé,Zenith\n2025-03-04,Uno,30,20,71\n,,25,45,64\n,,47,36,68\n';
  const file = parseImportFile(text, { knownPlayerNames: ['Mia', 'Noé'] });
  expect(listOpenQuestions(file)).toEqual(['columns']);
});

test('asks about a common name whose column is computed from the others', () => {
  const file = parseImportFile('Date,Game,Mia,Noé,Max\n2025-03-04,Uno,30,20,30\n,,25,45,45\n');
  expect(listResults(file)).toEqual(['Mia 30*, Noé 20', 'Mia 25, Noé 45*']);
  expect(listOpenQuestions(file)).toEqual(['columns']);
});
