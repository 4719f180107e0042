import Papa from 'papaparse';
import { parseImportFile } from '..';
import { RecordBuilder } from '../../../../dev/sample/recordBuilder';
import { listOpenQuestions, listResults } from '../../../../tests/support/importFiles';
import { getTemplate } from '../../games/templates';
import { getFinalTotals, getMatchRanks } from '../../match/results';
import { getPlayedRounds } from '../../records/match';
import { runTask } from '../../task';
import { createMatchRecord } from '../importedRecord';
import { planImport } from '../importPlan';

const DOMINOES = { gameId: getTemplate('dominoes').id };

/** Rows are separated by " / ". */
const createText = (rows) => `${rows.split(/ \/\s+/).join('\n')}\n`;
const parseSheet = (rows, answers) =>
  parseImportFile(createText(rows), { ...DOMINOES, ...answers });
const listDays = ({ matches }) =>
  matches.map(({ startedAt }) => new Date(startedAt).toDateString());

function createRecords(file) {
  const { records, context } = new RecordBuilder();
  const plan = runTask(planImport(file, records, { context }));
  return plan.matches.map((match) => createMatchRecord(match, context.ownerId));
}

function formatAsSpreadsheet(text) {
  const rows = Papa.parse(text.trim()).data.map((cells) => [...cells, '', '']);
  const blankRow = rows[0].map(() => '');
  const titleRow = ['Our scores', ...blankRow.slice(1)];
  return `\uFEFF${Papa.unparse([titleRow, blankRow, ...rows, blankRow], { delimiter: ';' })}\r\n`;
}

const TWO_MATCHES = ['Mia 30*, Noé 20', 'Omar 5, Mia 45*'];
const SEAT_ROWS = '2025-03-04,Mia,30,Noé,20 / 2025-03-11,Omar,5,Mia,45';
const THREE_MATCHES = ['Mia 52, Noé 64*', 'Mia 90*, Noé 15', 'Mia 47*, Noé 36'];
const createFormulaSheet = (headers) =>
  `Date,Mia,Noé,${headers} / 2025-03-04,52,64,12,-12,12 / 2025-03-11,90,15,75,63,43.5 / 2025-03-18,47,36,11,74,32.7`;

// Each kind: its rows, its matches, and the questions that stay open.
const KINDS = {
  'seats by colour': [
    `Date,Green player,Green points,Gold player,Gold points / ${SEAT_ROWS}`,
    TWO_MATCHES,
  ],
  'seats in Spanish': [`Fecha,Jugador 1,Puntos 1,Jugador 2,Puntos 2 / ${SEAT_ROWS}`, TWO_MATCHES],
  'seats by wind': [`Date,East,East score,West,West score / ${SEAT_ROWS}`, TWO_MATCHES],
  'seats without numbers': [`Date,Player,Score,Player,Score / ${SEAT_ROWS}`, TWO_MATCHES],
  'seats in camel case': [`date,p1Name,p1Score,p2Name,p2Score / ${SEAT_ROWS}`, TWO_MATCHES],
  'an opponent': [`Date,Player,Score,Opponent,Opponent score / ${SEAT_ROWS}`, TWO_MATCHES],
  'names before scores': [
    'Date,Home,Away,Away goals,Home goals / 2025-03-04,Mia,Noé,20,30 / 2025-03-11,Omar,Mia,45,5',
    TWO_MATCHES,
  ],
  'both scores in one cell': [
    'Date,Player 1,Player 2,Score / 2025-03-04,Mia,Noé,30-20 / 2025-03-11,Omar,Mia,5:45',
    TWO_MATCHES,
  ],
  'seats under unknown headers': [
    `Date,Left,Pips,Right,Pegs / ${SEAT_ROWS}`,
    TWO_MATCHES,
    ['columns'],
  ],
  'a winner and a loser': [
    'Date,Winner,Loser,Winning score,Losing score / 2025-03-04,Mia,Noé,3,9',
    ['Mia 3*, Noé 9'],
  ],
  'a winner called by seat': [
    'Date,White,Black,Winner / 2025-03-04,Mia,Noé,Black / 2025-03-04,Noé,Mia,Noé',
    ['Mia null, Noé null*', 'Noé null*, Mia null'],
  ],
  'partners who share a score': [
    'Date,Team 1 player 1,Team 1 player 2,Team 1 score,Team 2 player 1,Team 2 player 2,Team 2 score / 2025-03-04,Mia,Noé,90,Omar,Pia,100',
    ['Mia+Noé 90, Omar+Pia 100*'],
  ],
  'all the names in one cell': [
    'Date,Players,Winner / 2025-03-04,"Mia, Noé and Omar",Noé',
    ['Mia null, Noé null*, Omar null'],
  ],
  'wins and losses under the names': [
    'Date,Mia,Noé,Omar / 2025-03-04,L,,W',
    ['Mia null, Omar null*'],
  ],
  'a row per player with a second kind of score': [
    'Date,Player,Score,Faction,Faction points / 2025-03-04,Mia,30,Elves,4 / 2025-03-04,Noé,20,Orcs,9',
    ['Mia 30*, Noé 20'],
  ],
  'a count of drinks': [
    'Date,Mia,Noé,Beers / 2025-03-04,30,20,12',
    ['Mia 30*, Noé 20'],
    ['columns'],
  ],
  'a number apart from the scores': [
    'Date,Mia,Noé,Venue,Celsius / 2025-03-04,30,20,Pub,21',
    ['Mia 30*, Noé 20'],
    ['columns'],
  ],
  'a surname that is also a quantity': [
    'Date,Mia Rose,Noé Blanc,Tom Price / 2025-03-04,30,20,12',
    ['Mia Rose 30*, Noé Blanc 20'],
    ['columns'],
  ],
  'a BoardGameGeek export': [
    `play ID,game ID,game name,date,length,${[1, 2, 3].map((seat) => ['username', 'name', 'startposition', 'color', 'score', 'new', 'rating', 'win'].map((field) => `player ${seat} ${field}`))} /
     501,13,Orchards,2025-03-04,40,mia7,Mia,1,red,30,1,8,0,,Noé,2,blue,20,0,7,1,,,,,,,, /
     502,13,Orchards,2025-03-11,0,,Omar,,red,,,,0,mia7,Mia,,blue,,,,0,,Pia,,,,1,,1`,
    ['Mia 30, Noé 20*', 'Omar null, Mia null, Pia null*'],
  ],
  'formula columns': [createFormulaSheet('Abs. Diff,Mia Net Score,Avg Margin'), THREE_MATCHES],
  'formula columns under unknown headers': [
    createFormulaSheet('Abstand,Bilanz,Schnitt'),
    THREE_MATCHES,
    ['columns'],
  ],
  'an unknown score column': [
    'Date,Session,Player,Buy-ins,Stack / 2025-03-04,1,Mia,1,90 / 2025-03-04,1,Noé,2,10',
    ['Mia null, Noé null'],
    ['columns'],
  ],
  'winners alone': [
    'Date,Won by,Weight,Fun / 2025-03-04,Mia,3,9 / 2025-03-11,Noé,2,8',
    ['Mia null*, Noé null', 'Mia null, Noé null*'],
    ['columns', 'players'],
  ],
  'rounds with match numbers': [
    'Date,Game,Hand,Mia,Noé / 2025-03-04,1,1,25,0 / 2025-03-04,1,2,5,20 / 2025-03-04,2,1,0,9',
    ['Mia 30*, Noé 20', 'Mia 0, Noé 9*'],
  ],
  'match numbers with decimals': [
    'Date,Game,Round,Mia,Noé / 2025-03-04,1.0,1.0,25,0 / 2025-03-04,1.0,2.0,5,20',
    ['Mia 30*, Noé 20'],
  ],
  'rounds that restart, with totals': [
    'Datum,Runde,Mia,Noé / 2025-03-04,1,25,0 / ,2,5,20 / ,Summe,30,20 / ,1,0,9 / ,2,1,3 / ,,1,12',
    ['Mia 30*, Noé 20', 'Mia 1, Noé 12*'],
  ],
  'rounds in a row per player': [
    'Date,Round,Player,Score / 2025-03-04,1,Mia,25 / 2025-03-04,1,Noé,0 / 2025-03-04,2,Mia,5 / 2025-03-04,2,Noé,20',
    ['Mia 30*, Noé 20'],
  ],
  'a game number before the game': [
    'Game #,Date,Game,Mia,Noé / 1,2025-03-04,Hearts,30,20 / 2,2025-03-04,Dominoes,30,20',
    ['Mia 30, Noé 20*', 'Mia 30*, Noé 20'],
  ],
  'a date once per evening': [
    'Date,Game,Mia,Noé,Hands played / 2025-03-04,Hearts,30,20,9 / ,,5,45,8',
    ['Mia 30, Noé 20*', 'Mia 5*, Noé 45'],
  ],
  'no dates': ['Mia,Noé / 30,20 / 5,45', ['Mia 30*, Noé 20', 'Mia 5, Noé 45*'], ['date']],
  'no years': ['Date,Mia,Noé / Mar 4,30,20', ['Mia 30*, Noé 20'], ['year']],
  'scores under a word for them': [
    'Data,Pontos de Mia,Noé pontos / 2025-03-04,30,20',
    ['Mia 30*, Noé 20'],
  ],
  'a player called Victor': [
    'Date,Mia,Noé,Victor / 2025-03-04,30,20,45',
    ['Mia 30, Noé 20, Victor 45*'],
  ],
  'an x for an absent player': [
    'Date,Mia,Noé,Omar / 2025-03-04,30,20,x / ,5,45,x / ,47,36,x / ,9,8,X / ,12,31,40',
    [
      'Mia 30*, Noé 20',
      'Mia 5, Noé 45*',
      'Mia 47*, Noé 36',
      'Mia 9*, Noé 8',
      'Mia 12, Noé 31, Omar 40*',
    ],
  ],
  'games under an unknown header': [
    'Date,Title,Mia,Noé / 2025-03-04,Hearts,30,20',
    ['Mia 30, Noé 20*'],
  ],
  'a score pad with a row per category': [
    'Category,Mia,Noé / Birds,25,5 / Eggs,5,15 / Total,30,20',
    ['Mia 30*, Noé 20'],
    ['date'],
  ],
  'partners in one cell': [
    'Data,Dupla 1,Pontos 1,Dupla 2,Pontos 2 / 2025-03-04,Mia e Noé,12,Omar & Pia,9',
    ['Mia+Noé 12*, Omar+Pia 9'],
  ],
  'all the names in one cell, in Portuguese': [
    'Data,Jogadores,Vencedora / 2025-03-04,"Mia, Noé e Omar",Mia',
    ['Mia null*, Noé null, Omar null'],
  ],
  'a row per player in Spanish': [
    'Fecha,Jugadora,Puntaje,Posición / 2025-03-04,Mia,10,1 / 2025-03-04,Pia,20,2',
    ['Mia 10*, Pia 20'],
  ],
  'rounds in Spanish': [
    'Fecha,Nº partida,Mano,Mia,Noé / 2025-03-04,1,1,25,0 / 2025-03-04,1,2,5,20',
    ['Mia 30*, Noé 20'],
  ],
  'ranks in Spanish': ['Fecha,Primero,Segundo / 2025-03-04,Mia,Noé', ['Mia null*, Noé null']],
  'a score between the sides, in Portuguese': [
    'Data,Mandante,Placar,Visitante / 2025-03-04,Mia,30 x 20,Noé',
    ['Mia 30*, Noé 20'],
  ],
  'quantities in Spanish and Portuguese': [
    'Data,Mia,Noé,Duración,Año,Rodadas,Tempo / 2025-03-04,30,20,45,2025,9,40',
    ['Mia 30*, Noé 20'],
  ],
  'two columns that name nobody': [
    'Date,My score,Their score / 2025-03-04,30,20',
    ['My 30*, Their 20'],
    ['columns'],
  ],
  'a column that leads without being the stated winner': [
    'Date,Mia,Noé,Zenith,Winner / 2025-03-04,30,20,35,Mia / 2025-03-11,25,45,28,Noé',
    ['Mia 30*, Noé 20', 'Mia 25, Noé 45*'],
    ['columns'],
  ],
  'a dealer': ['Date,Dealer,Mia,Noé / 2025-03-04,Noé,30,20', ['Mia 30*, Noé 20']],
  'full-width digits': [
    'Date,Game,Round,Mia,Noé / 2025-03-04,１,１,２５,０ / 2025-03-04,１,２,５,２０',
    ['Mia 30*, Noé 20'],
  ],
  'a replacement character in a name': [
    'Date,Mia,No\uFFFD / 2025-03-04,30,20',
    ['Mia 30*, No\uFFFD 20'],
    ['columns'],
  ],
};

describe.each([
  ['as typed', (text) => text],
  ['as a spreadsheet saves it', formatAsSpreadsheet],
])('%s', (_form, formatText) => {
  describe.each(Object.entries(KINDS))('%s', (_kind, [rows, results, openQuestions = []]) => {
    const parseKind = () => parseImportFile(formatText(createText(rows)), DOMINOES);

    test('gives its matches', () => {
      const file = parseKind();
      expect(listResults(file)).toEqual(results);
      expect(file.skippedRows).toEqual([]);
    });

    test('has only the expected open questions', () => {
      expect(listOpenQuestions(parseKind())).toEqual(openQuestions);
    });
  });
});

test.each(['Who won?', 'Won by', 'Winner name', 'Result', '¿Quién ganó?'])(
  'reads the winner from %j',
  (header) => {
    const file = parseSheet(`Date,Mia,Noé,${header} / 2025-03-04,30,20,Noé`);
    expect(listResults(file)).toEqual(['Mia 30, Noé 20*']);
  },
);

test('skips an unlabelled row of totals', () => {
  const { skippedRows } = parseSheet('Date,Mia,Noé / 2025-03-04,30,20 / ,5,45 / ,35,65');
  expect(skippedRows).toMatchObject([{ reason: 'summaryRow', rowNumber: 4 }]);
});

describe('answers', () => {
  test('the chosen score column gives the scores', () => {
    const file = parseSheet(KINDS['an unknown score column'][0], {
      roleByColumnIndex: { 3: 'ignored', 4: 'seatScore' },
    });
    expect(listResults(file)).toEqual(['Mia 90*, Noé 10']);
    expect(listOpenQuestions(file)).toEqual([]);
  });

  test('those who played join the stated winner', () => {
    const file = parseSheet('Date,Winner / 2025-03-04,Mia', { playerNames: ['Noé', 'Omar'] });
    expect(listResults(file)).toEqual(['Noé null, Omar null, Mia null*']);
  });

  test('a sheet without dates takes the chosen day', () => {
    const file = parseSheet(KINDS['no dates'][0], { date: new Date(2025, 2, 4).getTime() });
    expect(listDays(file)).toEqual(['Tue Mar 04 2025', 'Tue Mar 04 2025']);
  });

  test.each([
    ['28-Dec', '4-Jan', ['Sat Dec 28 2024', 'Sat Jan 04 2025']],
    ['4-Jan', '28-Dec', ['Thu Jan 04 2024', 'Thu Dec 28 2023']],
    ['14.1.', '20.8.', ['Sun Jan 14 2024', 'Tue Aug 20 2024']],
  ])('the year of %s determines that of %s', (first, second, expected) => {
    expect(
      listDays(parseSheet(`Date,Mia,Noé / ${first},1,2 / ${second},3,4`, { year: 2024 })),
    ).toEqual(expected);
  });

  test.each([
    ['no dates', { date: 1e12 }],
    ['no years', { year: 2024 }],
    ['winners alone', { playerNames: ['Mia', 'Noé', 'Omar'] }],
  ])('do not change the ids of a sheet with %s', (kind, answers) => {
    const listIds = ({ matches }) => matches.map(({ id }) => id);
    expect(listIds(parseSheet(KINDS[kind][0], answers))).toEqual(
      listIds(parseSheet(KINDS[kind][0])),
    );
  });
});

describe('rounds', () => {
  const INCREASING_ROUNDS = 'Date,Round,Mia,Noé / 2025-03-04,1,25,0 / ,2,30,20 / ,3,30,65';
  const listPoints = (match) => getPlayedRounds(match).map(({ scores }) => scores.b.points);

  test('are stored as played rounds', () => {
    const [match] = createRecords(parseSheet(KINDS['rounds with match numbers'][0]));
    expect(listPoints(match)).toEqual([0, 20]);
  });

  test('that only increase may be running totals', () => {
    expect(listOpenQuestions(parseSheet(INCREASING_ROUNDS))).toEqual(['scoreMeaning']);
  });

  test('are the differences of running totals', () => {
    const [match] = createRecords(parseSheet(INCREASING_ROUNDS, { scoreMeaning: 'runningTotals' }));
    expect(listPoints(match)).toEqual([0, 20, 45]);
    expect(getFinalTotals(match)).toEqual([30, 65]);
  });

  test('are on the plain score sheet in a game of bids', () => {
    const [match] = createRecords(
      parseSheet(INCREASING_ROUNDS, { gameId: getTemplate('spades').id }),
    );
    expect(match.ruleSnapshot.scoreSheet).toEqual({ kind: 'rounds' });
  });
});

test.each([
  [
    'a Rank column',
    'Date,Player,Rank / 2025-03-04,Mia,2 / ,Noé,1 / ,Omar,4 / ,Pia,3',
    [2, 1, 4, 3],
  ],
  ['a column for each rank', 'Date,1st,2nd,3rd place / 2025-03-04,Mia,Noé,Omar', [1, 2, 3]],
  ['a winner and runners-up', 'Date,Winner,Second,Third / 2025-03-04,Mia,Noé,Omar', [1, 2, 3]],
  ['ordinals under names', 'Date,Mia,Noé,Omar / 2025-03-04,3rd,1st,2nd', [3, 1, 2]],
  [
    'a shared rank',
    'Date,Player,Place / 2025-03-04,Mia,1 / ,Noé,2 / ,Omar,2 / ,Pia,3',
    [1, 2, 2, 4],
  ],
])('stores the finishing order of %s', (_name, rows, expected) => {
  expect(getMatchRanks(createRecords(parseSheet(rows))[0])).toEqual(expected);
});

test('asks if the numbers under the names are ranks', () => {
  const file = parseSheet('Date,Mia,Noé,Omar / 2025-03-04,3,1,2 / 2025-03-11,1,2,3');
  expect(file.questions.scoreMeaning).toEqual({ alternative: 'ranks', answer: null });
});
