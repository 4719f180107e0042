import { findTemplateRules, getGameChanges } from './gameChanges';
import { getTemplate } from './templates';

const DOMINOES = getTemplate('dominoes');

test('an edit holds only the fields that the user changed', () => {
  const current = { ...DOMINOES, name: 'Bones', roundLimit: 8 };

  expect(getGameChanges(DOMINOES, { ...DOMINOES, targetScore: 200 }, current)).toStrictEqual({
    targetScore: 200,
  });
});

test('an edit that contradicts the current rules includes all its rules', () => {
  const current = { ...DOMINOES, lossThreshold: 80 };

  expect(getGameChanges(DOMINOES, { ...DOMINOES, targetScore: 50 }, current)).toMatchObject({
    targetScore: 50,
    lossThreshold: null,
  });
});

test('a renamed copy still has the rules of its template', () => {
  expect(findTemplateRules({ ...DOMINOES, name: 'Bones' })).toBeUndefined();
});

test("the template's rules remove a setting that the template lacks", () => {
  const copy = { ...DOMINOES, tieBreakHint: { key: 'hint', text: 'Fewest pips' } };

  expect({ ...copy, ...findTemplateRules(copy) }).toEqual(DOMINOES);
});
