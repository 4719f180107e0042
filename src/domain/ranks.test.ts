import { listRanks, rankRows, sortByRank } from './ranks';

const ROWS = [
  { name: 'Ana', total: 40 },
  { name: 'Carla', total: 50 },
  { name: 'Ben', total: 50 },
];

const compareTotals = (first, second) => second.total - first.total;
const describeRows = (rows) => rows.map(({ rank, name }) => `${rank} ${name}`);

test('listRanks returns shared ranks in the order of the items', () => {
  expect(listRanks(ROWS, compareTotals)).toEqual([3, 1, 1]);
});

test('rankRows skips a rank after a tie', () => {
  expect(describeRows(rankRows(ROWS, compareTotals))).toEqual(['1 Carla', '1 Ben', '3 Ana']);
});

test('sortByRank keeps the order of tied rows', () => {
  const rows = ROWS.map((row, index) => ({ ...row, rank: [3, 1, 1][index] }));

  expect(describeRows(sortByRank(rows))).toEqual(['1 Carla', '1 Ben', '3 Ana']);
});
