import { createGameForm, findFormErrors, parseGameForm } from './gameForm';
import { createRowForm } from './sheetForm';
import { GAME_TEMPLATES, getTemplate } from './templates';

// Highest total at 100, without negatives.
const BASE_FORM = createGameForm(getTemplate('dominoes'));

const createForm = ({ sheet = {}, ...changes }) => ({
  ...BASE_FORM,
  ...changes,
  sheet: { ...BASE_FORM.sheet, ...sheet },
});
const parseForm = (changes) => parseGameForm(createForm(changes));
const listErrors = (changes, takenNames?) =>
  Object.entries(findFormErrors(createForm(changes), takenNames)).map((entry) => entry.join(': '));
const createRow = (changes) => ({ ...createRowForm({ key: 'row1', text: 'Coins' }), ...changes });

test.each(GAME_TEMPLATES)('$name passes through the form unchanged', ({ id, key, ...fields }) => {
  const form = createGameForm(fields);

  expect([parseGameForm(form), findFormErrors(form)]).toStrictEqual([fields, {}]);
});

test.each([
  [{ name: ' ' }, 'name: nameRequired'],
  [{ name: 'a'.repeat(101) }, 'name: nameTooLong'],
  [{ targetScore: '', roundLimit: '5' }, 'targetScore: targetRequired'],
  [{ winRule: 'highest_after_rounds' }, 'roundLimit: roundLimitRequired'],
  [{ winRule: 'lowest_at_end', targetScore: '' }, 'targetScore: limitRequired'],
  [{ targetScore: '0' }, 'targetScore: range.targetScore'],
  [{ targetScore: '100001' }, 'targetScore: range.targetScore'],
  [{ targetScore: '1.5' }, 'targetScore: range.targetScore'],
  [{ roundLimit: '501' }, 'roundLimit: range.roundLimit'],
  [{ roundMax: '10000' }, 'roundMax: range.roundMax'],
  [{ roundMin: '6', roundMax: '5' }, 'roundMin: minimumAboveMaximum'],
  [{ roundMin: '-1' }, 'roundMin: negative'],
  [{ roundMax: '-1' }, 'roundMax: negative'],
  [{ lossThreshold: '-200' }, 'lossThreshold: negative'],
  [{ lossThreshold: '100' }, 'lossThreshold: lossAboveTarget'],
  [{ expectedRoundSums: '26, x' }, 'expectedRoundSums: range.expectedRoundSums'],
  [{ expectedRoundSums: '1, 000' }, 'expectedRoundSums: range.expectedRoundSums'],
  [{ expectedRoundSums: '200,000' }, 'expectedRoundSums: range.expectedRoundSums'],
  [{ expectedRoundSums: '1 2 3 4 5 6 7 8 9 10 11' }, 'expectedRoundSums: tooManySums'],
  [{ minPlayerCount: '5', maxPlayerCount: '4' }, 'minPlayerCount: minimumAboveMaximum'],
  [{ maxPlayerCount: '13' }, 'maxPlayerCount: range.playerCount'],
  [{ sheet: { phaseCount: '0' } }, 'sheet.phaseCount: sheet.phaseCount'],
  [{ sheet: { kind: 'counter', steps: '' } }, 'sheet.steps: sheet.steps'],
  [{ sheet: { kind: 'counter', steps: '1, 0' } }, 'sheet.steps: sheet.steps'],
  [{ sheet: { kind: 'counter', startingScore: '100' } }, 'targetScore: targetBelowStart'],
  [
    { sheet: { kind: 'bids', hands: { sequence: 'rising', maxHandSize: '', deckSize: '' } } },
    'sheet.hands.maxHandSize: sheet.maxHandSize',
  ],
  [
    { sheet: { kind: 'categories', rows: [createRow({ text: ' ' })] } },
    'sheet.rows.0.text: sheet.text',
  ],
  [
    { sheet: { kind: 'categories', rows: [createRow({ values: '30-5' })] } },
    'sheet.rows.0.values: sheet.values',
  ],
  [
    { sheet: { kind: 'categories', rows: [createRow({ isOptional: true })] } },
    'sheet.rows.0.text: sheet.allOptional',
  ],
  [
    {
      sheet: {
        kind: 'categories',
        rows: [createRow({})],
        hasBonus: true,
        bonus: { rowCount: '2', threshold: '9', points: '5' },
      },
    },
    'sheet.bonus.rowCount: sheet.rowCount',
  ],
])('%j is rejected with "%s"', (changes, expectedError) => {
  expect(listErrors(changes)).toEqual([expectedError]);
});

test.each([
  { name: 'a'.repeat(100), targetScore: '100000', roundLimit: '500' },
  { roundMin: '5', roundMax: '5' },
  { allowNegative: true, roundMin: '-9999', roundMax: '9999' },
  { winRule: 'lowest_at_end', targetScore: '', roundLimit: '1' },
  { winRule: 'lowest_at_end', isOpenEnded: true, targetScore: '' },
])('%j is accepted', (changes) => {
  expect(listErrors(changes)).toEqual([]);
});

test('reports several invalid fields at once', () => {
  expect(listErrors({ name: '', targetScore: '' })).toHaveLength(2);
});

test('rejects a name that differs from a taken one only in case and spaces', () => {
  expect(listErrors({ name: ' gin  RUMMY' }, [{ name: 'Gin Rummy' }])).toEqual(['name: nameTaken']);
});

test('rejects the name of an archived game as nameArchived', () => {
  expect(listErrors({ name: 'Uno' }, [{ name: 'Uno', archived: true }])).toEqual([
    'name: nameArchived',
  ]);
});

test('drops the fields that the winning rule does not use, even invalid ones', () => {
  const hiddenFields = { targetScore: 'x', roundLimit: '9', lossThreshold: '0' };

  expect(
    parseForm({ ...hiddenFields, requiresSingleWinner: true, isOpenEnded: true }),
  ).toMatchObject({
    targetScore: null,
    roundLimit: null,
    lossThreshold: null,
    requiresSingleWinner: false,
  });
});

test.each(['categories', 'bids'])('a target does not end the %s sheet early', (kind) => {
  expect(parseForm({ sheet: { kind } })).toMatchObject({
    winRule: 'highest_open_ended',
    targetScore: null,
  });
});

test('a deck needs a card for each player', () => {
  const hands = { sequence: 'rising', maxHandSize: '5', deckSize: '3' };

  expect(listErrors({ minPlayerCount: '4', sheet: { kind: 'bids', hands } })).toEqual([
    'sheet.hands.deckSize: deckTooSmall',
  ]);
});

test('reads a target with a thousands separator', () => {
  expect(parseForm({ targetScore: '1,000' }).targetScore).toBe(1_000);
});

test.each([
  ['0,26 78, 26,', [0, 26, 78]],
  ['1,000', [1_000]],
  ['1,000, 2,500', [1_000, 2_500]],
  ['0, 5-8', [0, 5, 6, 7, 8]],
])('reads the round sums "%s"', (expectedRoundSums, expected) => {
  expect(parseForm({ expectedRoundSums }).expectedRoundSums).toEqual(expected);
});

test('a row stops depending on a row that was removed', () => {
  const rows = [createRow({ perItem: { points: '100', requiredRowKey: 'removed' } })];

  expect(parseForm({ sheet: { kind: 'categories', rows } }).scoreSheet).toMatchObject({
    rows: [{ perItem: expect.not.objectContaining({ requiredRowKey: 'removed' }) }],
  });
});
