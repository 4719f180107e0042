import { createGameForm, gameFormSchema, getPreviewRules } from './gameForm';
import { GAME_TEMPLATES, getTemplate } from './templates';

// Highest total at 100, without negatives.
const BASE_FORM = createGameForm(getTemplate('dominoes'));

const parseForm = (changes) => gameFormSchema.parse({ ...BASE_FORM, ...changes });

function findErrors(changes) {
  const issues = gameFormSchema.safeParse({ ...BASE_FORM, ...changes }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path}: ${message.replace(/^.*validation\./, '')}`);
}

test.each(GAME_TEMPLATES)('$name passes through the form unchanged', ({ id, key, ...fields }) => {
  expect(gameFormSchema.parse(createGameForm(fields))).toEqual(fields);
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
  [{ expectedRoundSums: '1 2 3 4 5 6 7 8 9 10 11' }, 'expectedRoundSums: tooManySums'],
])('%j is refused with "%s"', (changes, expectedError) => {
  expect(findErrors(changes)).toEqual([expectedError]);
});

test.each([
  { name: 'a'.repeat(100), targetScore: '100000', roundLimit: '500' },
  { roundMin: '5', roundMax: '5' },
  { allowNegative: true, roundMin: '-9999', roundMax: '9999' },
  { winRule: 'lowest_at_end', targetScore: '', roundLimit: '1' },
  { winRule: 'lowest_open_ended', targetScore: '' },
])('%j is accepted', (changes) => {
  expect(findErrors(changes)).toEqual([]);
});

test('reports the name and the rules at once', () => {
  expect(findErrors({ name: '', targetScore: '' })).toHaveLength(2);
});

test('drops the fields that the winning rule does not use, even invalid ones', () => {
  const hiddenFields = { targetScore: 'x', roundLimit: '9', lossThreshold: '0' };

  expect(
    parseForm({ ...hiddenFields, requiresSingleWinner: true, winRule: 'highest_open_ended' }),
  ).toMatchObject({
    targetScore: null,
    roundLimit: null,
    lossThreshold: null,
    requiresSingleWinner: false,
  });
});

test('reads round sums separated by commas or spaces, each once', () => {
  expect(parseForm({ expectedRoundSums: '0,26 78, 26,' }).expectedRoundSums).toEqual([0, 26, 78]);
});

test('has no preview while the target is missing', () => {
  expect(getPreviewRules({ ...BASE_FORM, targetScore: '' })).toBeNull();
});
