import { parseImportFile } from '..';
import {
  listResults,
  MATCH_ROWS_CSV,
  PARTICIPANT_ROWS_CSV,
} from '../../../../tests/support/importFiles';
import { getTemplate } from '../../games/templates';
import { countOpenQuestions } from '../types';

const HEARTS = { gameId: getTemplate('hearts').id };

function parseLines(lines, answers) {
  return parseImportFile(`${lines.join('\n')}\n`, answers);
}

function listIds({ matches }) {
  return matches.map(({ id }) => id);
}

describe('one row per match', () => {
  test('reads a blank cell as an absent player', () => {
    expect(listResults(parseImportFile(MATCH_ROWS_CSV))).toEqual([
      'Mia 31, Noé -12',
      'Mia 40, Noé 40, Omar 7',
      'Noé 2150, Omar 860',
    ]);
  });

  test('reads the notes', () => {
    expect(parseImportFile(MATCH_ROWS_CSV).matches[1].notes).toBe('Tense, to the last card');
  });

  test('asks for the game', () => {
    expect(parseImportFile(MATCH_ROWS_CSV).questions.game).toEqual({ answer: null });
  });

  test('derives the winners from the rule of the chosen game', () => {
    expect(listResults(parseImportFile(MATCH_ROWS_CSV, HEARTS))[0]).toBe('Mia 31, Noé -12*');
  });

  test('derives the winner before it rounds the scores', () => {
    const file = parseLines(['Date,Mia,Noé', '2025-03-04,4.2,4.4'], HEARTS);
    expect(listResults(file)).toEqual(['Mia 4*, Noé 4']);
  });

  test('prefers a Winner column to the rule', () => {
    const file = parseLines(['Date,Mia,Noé,Omar,Winner', '2025-03-04,1,5,9,noé & Omar'], HEARTS);
    expect(listResults(file)).toEqual(['Mia 1, Noé 5*, Omar 9*']);
  });

  test.each([
    ['text', 'Date,Name,Mia,Noé', '2025-03-04,Cup,1,2'],
    ['totals', 'Date,Mia,Noé,Total', '2025-03-04,1,2,3'],
    ['durations', 'Date,Mia,Noé,Duration (min)', '2025-03-04,1,2,45'],
    [
      'text, totals and durations',
      'Date,Name,Mia,Noé,Total,Duration (min)',
      '2025-03-04,Cup,1,2,3,45',
    ],
  ])('does not read %s as a player', (_kind, header, row) => {
    expect(listResults(parseLines([header, row]))).toEqual(['Mia 1, Noé 2']);
  });

  test('does not read running wins as a player', () => {
    const file = parseLines(['Date,Mia,Noé,Mia wins,Noé wins', '2025-03-04,5,2,1,0']);
    expect(listResults(file)).toEqual(['Mia 5, Noé 2']);
  });

  test('ignores a leaderboard beside the matches', () => {
    const rows = ['1,2,,Noé,20', '3,4,,Mia,16', '5,6,,,', '7,8,,,'].map(
      (row) => `2025-03-04,${row}`,
    );
    const file = parseLines(['Date,Mia,Noé,,Player,Points', ...rows]);
    expect(listResults(file)).toEqual([
      'Mia 1, Noé 2',
      'Mia 3, Noé 4',
      'Mia 5, Noé 6',
      'Mia 7, Noé 8',
    ]);
  });

  test('leaves the word for a score out of a name', () => {
    const file = parseLines(["Date,Mia's score,Noé (pts)", '2025-03-04,5,2']);
    expect(listResults(file)).toEqual(['Mia 5, Noé 2']);
  });

  test('leaves out a column that the user ignores', () => {
    const file = parseImportFile(MATCH_ROWS_CSV, { roleByColumnIndex: { 1: 'ignored' } });
    expect(listResults(file)).toEqual(['Noé 40, Omar 7', 'Noé 2150, Omar 860']);
  });

  test('keeps two columns of one name apart', () => {
    expect(listResults(parseLines(['Date,Mia,mia', '2025-03-04,1,2']))).toEqual(['Mia 1, mia 2 2']);
  });

  test('reads a line break in a name as a space', () => {
    const file = parseLines(['Date,"Mia\nRose",Noé', '2025-03-04,1,2']);
    expect(listResults(file)).toEqual(['Mia Rose 1, Noé 2']);
  });

  test('reports a sum that it evaluates', () => {
    expect(parseLines(['Date,Mia,Noé', '2025-03-04,10-8,3']).adjustments).toMatchObject([
      { kind: 'scoreEvaluated', original: '10-8', result: '2' },
    ]);
  });

  test.each([
    ['invalidScore', '2025-03-05,#REF!,3,'],
    ['invalidScore', '2025-03-05,2025-12-05,3,'],
    ['scoreTooLarge', '2025-03-05,5000000,3,'],
    ['invalidDate', '2025-02-30,1,3,'],
    ['invalidWinner', '2025-03-05,1,3,Pia'],
    ['tooFewParticipants', '2025-03-05,1,,'],
  ])('skips with reason %s the row %s', (reason, row) => {
    const file = parseLines(['Scores', '', 'Date,Mia,Noé,Winner', '2025-03-04,1,2,', row]);
    expect(file.skippedRows).toMatchObject([{ reason, rowNumber: 5 }]);
  });

  test('skips a first row without a date', () => {
    const file = parseLines(['Date,Mia,Noé', ',1,3', '2025-03-04,1,2']);
    expect(file.skippedRows).toMatchObject([{ reason: 'missingDate', rowNumber: 2 }]);
  });

  test('reads every row of a file that is longer than one parser chunk', () => {
    const rows = Array.from(
      { length: 1_500 },
      (_, index) => `2025-03-04,${index},0,"${'a,\n'.repeat(40)}"`,
    );
    const { matches } = parseLines(['Date,Mia,Noé,Notes', ...rows]);
    expect(matches.map(({ participants }) => participants[0].total)).toEqual([...rows.keys()]);
  });
});

describe('one row per participant', () => {
  const HEADER = 'Match,Date,Game,Player,Score';

  test('reads the stated winners', () => {
    const file = parseImportFile(PARTICIPANT_ROWS_CSV);
    expect(listResults(file)).toEqual(['Mia 28*, Noé 103', 'Mia 5120*, Omar -85']);
  });

  test('has no open question', () => {
    expect(countOpenQuestions(parseImportFile(PARTICIPANT_ROWS_CSV).questions)).toBe(0);
  });

  test('groups the rows of a match wherever they are', () => {
    const [header, ...rows] = PARTICIPANT_ROWS_CSV.trim().split('\n');
    const file = parseLines([header, rows[0], rows[2], rows[1], rows[3]]);
    expect(listResults(file)).toEqual(listResults(parseImportFile(PARTICIPANT_ROWS_CSV)));
  });

  test('keeps matches apart whose numbers restart each day', () => {
    const rows = ['1,2025-03-04,Uno,Mia,1', '1,2025-03-04,Uno,Noé,2'];
    const laterRows = rows.map((row) => row.replace('03-04', '03-05'));
    expect(parseLines([HEADER, ...rows, ...laterRows]).matches).toHaveLength(2);
  });

  test('continues a match through merged cells', () => {
    const file = parseLines([HEADER, '1,2025-03-04,Uno,Mia,1', ',,,Noé,2']);
    expect(listResults(file)).toEqual(['Mia 1, Noé 2*']);
  });

  test('starts the next match at a repeated player if matches have no numbers', () => {
    const rows = ['Mia,1', 'Noé,2', 'Mia,4', 'Omar,3'].map((row) => `2025-03-04,Uno,${row}`);
    const file = parseLines(['Date,Game,Player,Score', ...rows]);
    expect(listResults(file)).toEqual(['Mia 1, Noé 2*', 'Mia 4*, Omar 3']);
  });

  test('skips a whole match if one row has another game', () => {
    const rows = ['Uno,Mia,1', 'Uno,Noé,2', 'Unno,Omar,3'].map((row) => `1,2025-03-04,${row}`);
    expect(parseLines([HEADER, ...rows])).toMatchObject({
      matches: [],
      skippedRows: [{ reason: 'conflictingRows', rowNumber: 2 }],
    });
  });

  test.each(['', '#REF!'])('skips a whole match if its first match number is %j', (cell) => {
    const rows = [
      `${cell},2025-03-04,Uno,Mia,9`,
      '1,2025-03-04,Uno,Noé,2',
      '1,2025-03-04,Uno,Omar,3',
    ];
    expect(parseLines([HEADER, ...rows])).toMatchObject({
      matches: [],
      skippedRows: [{ reason: 'conflictingRows', rowNumber: 2 }],
    });
  });

  test('reads the match above a footer', () => {
    const file = parseImportFile(`${PARTICIPANT_ROWS_CSV}Kept by Mia\n`);
    expect(file.matches).toEqual(parseImportFile(PARTICIPANT_ROWS_CSV).matches);
  });

  test('forms teams from a Team column', () => {
    const rows = ['Mia,9,Owls', 'Noé,4,Bats', 'Omar,9,Owls', 'Pia,4,Bats'];
    const file = parseLines([`${HEADER},Team`, ...rows.map((row) => `1,2025-03-04,Uno,${row}`)]);
    expect(listResults(file)).toEqual(['Mia+Omar 9*, Noé+Pia 4']);
  });

  test.each([
    ['Winner', 'x', ''],
    ['Winner', 'TRUE', 'FALSE'],
    ['Winner', 'Mia', 'Mia'],
    ['Result', 'Won', 'Lost'],
    ['Rank', '1st', '2nd'],
  ])('reads the winner from a %s column with %j and %j', (header, first, second) => {
    const rows = [`1,2025-03-04,Uno,Mia,1,${first}`, `1,2025-03-04,Uno,Noé,2,${second}`];
    expect(listResults(parseLines([`${HEADER},${header}`, ...rows]))).toEqual(['Mia 1*, Noé 2']);
  });

  test('asks which score wins in an unknown game without winners', () => {
    const file = parseLines([HEADER, '1,2025-03-04,Nines,Mia,1', '1,2025-03-04,Nines,Noé,2']);
    expect(file.questions.winDirections).toMatchObject([{ gameName: 'Nines', answer: null }]);
  });

  test('infers which score wins in an unknown game from its winners', () => {
    const { matches } = parseImportFile(PARTICIPANT_ROWS_CSV.replaceAll('Skyjo', 'Nines'));
    expect(matches[0].game.winRule).toBe('lowest_open_ended');
  });
});

describe('dates', () => {
  const parseDates = (dates, answers) =>
    parseLines(['Date,Mia,Noé', ...dates.map((date) => `${date},1,2`)], answers);

  test.each([
    [
      ['04/03/2025', '05/03/2025'],
      ['dayFirst', 'monthFirst'],
    ],
    [['25-03-14'], ['dayFirst', 'yearFirst']],
    [
      ['25/03/2025', '03/26/2025', '04/03/2025'],
      ['dayFirst', 'monthFirst'],
    ],
  ])('asks for the order of %j', (dates, expectedOrders) => {
    const { answer, choices } = parseDates(dates).questions.dateOrder;
    expect(answer).toBeNull();
    expect(choices.map((choice) => choice.answer)).toEqual(expectedOrders);
  });

  test('does not ask if every order gives the same day', () => {
    expect(parseDates(['05/05/2025']).questions.dateOrder).toBeNull();
  });

  test('applies the chosen order', () => {
    const { matches } = parseDates(['04/03/2025'], { dateOrder: 'monthFirst' });
    expect(matches[0].startedAt).toBe(new Date(2025, 3, 3, 12).getTime());
  });

  test.each([
    ['2025-03-04 7:30 PM', new Date(2025, 2, 4, 19, 30).getTime()],
    ['2025-03-04T19:30:00-04:00', Date.UTC(2025, 2, 4, 23, 30)],
    [
      'Tue Mar 04 2025 19:30:00 GMT+0100 (Central European Standard Time)',
      Date.UTC(2025, 2, 4, 18, 30),
    ],
    ['4 de março de 2025', new Date(2025, 2, 4, 12).getTime()],
  ])('reads %s', (date, expected) => {
    expect(parseDates([date]).matches[0].startedAt).toBe(expected);
  });

  test('keeps the matches of one day in the order of the file', () => {
    const [first, second] = parseDates(['2025-03-04', '2025-03-04']).matches;
    expect(second.startedAt).toBeGreaterThan(first.startedAt);
  });
});

describe('ids', () => {
  test('differ for two identical rows', () => {
    const file = parseLines(['Date,Mia,Noé', '2025-03-04,1,2', '2025-03-04,1,2']);
    expect(new Set(listIds(file)).size).toBe(2);
  });

  test('stay the same in a rearranged and extended sheet', () => {
    const earlierFile = parseLines(['Date,Mia,Noé', '2025-03-04,1,2']);
    const laterFile = parseLines([
      'Date,Pia,Noé,Mia,Notes',
      '2025-04-01,5,6,,',
      '2025-03-04,,2,1,Hi',
    ]);
    expect(listIds(laterFile)[1]).toBe(listIds(earlierFile)[0]);
  });
});

test.each([
  ['the first match', '', '2'],
  ['a later match', '1', ''],
])('a blank match number in the first round of %s changes no total', (_title, first, second) => {
  const file = parseLines([
    'Date,Match,Round,Mia,Noé',
    `2025-03-04,${first},1,10,3`,
    '2025-03-04,1,2,20,4',
    '2025-03-04,1,3,7,18',
    `2025-03-04,${second},1,5,30`,
    '2025-03-04,2,2,6,41',
    '2025-03-04,2,3,12,2',
  ]);
  expect(listResults(file)).toEqual(['Mia 37, Noé 25', 'Mia 23, Noé 73']);
});
