import fc from 'fast-check';
import Papa from 'papaparse';
import { parseImportFile } from '..';
import { listOpenQuestions, listResults } from '../../../../tests/support/importFiles';

const PLAYER_NAMES = ['Mia', 'Noé', 'Omar', 'Pia'];
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const createRunningSum = (getValue) => (_scores, index, rows) =>
  sumValues(rows.slice(0, index + 1).map(getValue));

// The importer knows none of the single words, so only the values identify these columns.
const EXTRA_COLUMNS = {
  Together: sumValues,
  Abstand: ([first, second]) => Math.abs(first - second),
  Ahead: ([first, second]) => first - second,
  Quotient: ([first, second]) => (first / second).toFixed(2),
  Schnitt: (scores) => (sumValues(scores) / scores.length).toFixed(1),
  Best: (scores) => Math.max(...scores),
  Bilanz: createRunningSum(([first, second]) => first - second),
  Career: createRunningSum(([first]) => first),
  Evening: (_scores, index) => index + 1,
  Edition: () => 2019,
  Pizzas: (_scores, index) => 1 + (index % 3),
  Steps: (_scores, index) => 9_000 + ((index * 977) % 800),
  'Mia so far': createRunningSum(([first]) => first),
  'No. of players': (scores) => scores.length,
  playTimeMin: (_scores, index) => 40 + ((index * 17) % 50),
  Venue: (_scores, index) => ['Home', 'Pub'][index % 2],
  Host: (_scores, index) => PLAYER_NAMES[index % 2],
};

const scoreRows = fc.integer({ min: 2, max: 4 }).chain((playerCount) =>
  fc
    .uniqueArray(fc.noBias(fc.integer({ min: 20, max: 300 })), {
      minLength: 5 * playerCount,
      maxLength: 5 * playerCount,
    })
    .map((scores) =>
      [0, 1, 2, 3, 4].map((row) => scores.slice(row * playerCount, (row + 1) * playerCount)),
    ),
);

function parseSheet(rows, extraHeaders, insertionIndex) {
  const insertCells = (cells, extraCells) => [
    ...cells.slice(0, insertionIndex),
    ...extraCells,
    ...cells.slice(insertionIndex),
  ];
  const fields = insertCells(
    ['Date', 'Game', ...PLAYER_NAMES.slice(0, rows[0].length)],
    extraHeaders,
  );
  const data = rows.map((scores, index) =>
    insertCells(
      [`2025-03-1${index}`, 'Hearts', ...scores],
      extraHeaders.map((header) => EXTRA_COLUMNS[header](scores, index, rows)),
    ),
  );
  return parseImportFile(Papa.unparse({ fields, data }));
}

/** Leaves out the id under which version 1, which took extra columns for players, stored a match. */
const listMatches = ({ matches }) => matches.map(({ formerId, ...match }) => match);

const extraHeaders = fc.shuffledSubarray(Object.keys(EXTRA_COLUMNS), {
  minLength: 1,
  maxLength: 4,
});

test('extra columns give the same matches or a question', () => {
  const property = fc.property(
    scoreRows,
    extraHeaders,
    fc.constantFrom(0, 2, 9),
    (rows, headers, insertionIndex) => {
      const file = parseSheet(rows, headers, insertionIndex);
      if (listOpenQuestions(file).length === 0)
        expect(listMatches(file)).toEqual(listMatches(parseSheet(rows, [], 0)));
    },
  );
  fc.assert(property, { seed: 16, numRuns: 300 });
});

test('a column of plausible values under an unknown header raises a question', () => {
  const headers = fc.stringMatching(/^[A-Z][a-z]{2,8}qx$/);
  const property = fc.property(scoreRows, headers, (rows, header) => {
    const fields = ['Date', 'Game', ...PLAYER_NAMES.slice(0, rows[0].length - 1), header];
    const data = rows.map((scores) => ['2025-03-04', 'Hearts', ...scores]);
    const { questions } = parseImportFile(Papa.unparse({ fields, data }));
    expect(questions.columns.indexes).toContain(fields.length - 1);
  });
  fc.assert(property, { seed: 16, numRuns: 100 });
});

test('a column after the players is no player, even provisionally', () => {
  const property = fc.property(
    scoreRows,
    fc.constantFrom(...Object.keys(EXTRA_COLUMNS)),
    (rows, header) => {
      expect(listResults(parseSheet(rows, [header], 9))).toEqual(
        listResults(parseSheet(rows, [], 0)),
      );
    },
  );
  fc.assert(property, { seed: 16, numRuns: 150 });
});

test('a clean sheet raises no question', () => {
  const property = fc.property(scoreRows, (rows) => {
    expect(listOpenQuestions(parseSheet(rows, [], 0))).toEqual([]);
  });
  fc.assert(property, { seed: 16, numRuns: 150 });
});
