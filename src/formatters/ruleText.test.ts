import { GAME_TEMPLATES, getTemplate } from '../domain/games/templates';
import { getGameName, getLabelText } from './gameText';
import { describeRules, summarizeRules } from './ruleText';
import { describeScoring } from './scoringText';

// prettier-ignore
describe.each([
  ['hearts', 'Lowest score wins when someone reaches 100', 'Lowest wins at 100'],
  ['spades', 'Highest score wins when someone reaches 500, or when someone drops to −200', 'First to 500'],
  ['wizard', 'Highest score wins after the last hand', 'Highest wins'],
  ['skullKing', 'Highest score wins after 10 hands', '10 hands'],
  ['yahtzee', 'Highest score wins when every box is filled', 'Highest wins'],
  ['farkle', 'Highest score wins when someone reaches 10,000 and the others have had a last turn', 'First to 10,000'],
  ['phase10', 'The first to complete phase 10 wins', '10 phases'],
  ['fiveCrowns', 'Lowest score wins after 11 rounds', 'Lowest after 11 rounds'],
  ['carcassonne', 'Highest score wins when you finish the match', 'Highest wins'],
] as const)('the rules of %s', (key, sentence, summary) => {
  test('are described in a sentence', () => {
    expect(describeRules(getTemplate(key))).toBe(sentence);
  });

  test('are summarized', () => {
    expect(summarizeRules(getTemplate(key))).toBe(summary);
  });
});

test('every label of a template has a message', () => {
  const labels = GAME_TEMPLATES.flatMap(({ scoreSheet, tieBreakHint }) => [
    ...(tieBreakHint ? [tieBreakHint] : []),
    ...(scoreSheet.kind === 'categories' ? scoreSheet.rows : []),
    ...((scoreSheet.kind === 'rounds' && scoreSheet.roundLabels) || []),
  ]);

  expect(labels.filter((label) => getLabelText(label) === label.key)).toEqual([]);
});

test("a label's key passes its number to the message", () => {
  expect(getLabelText({ key: 'double12' })).toBe('Double 12');
});

test('a renamed copy shows the name that the user typed', () => {
  expect(getGameName({ ...getTemplate('hearts'), name: 'Black Lady' })).toBe('Black Lady');
});

test("an edited copy is explained by its settings, not by the template's text", () => {
  const scoreSheet = { kind: 'counter' as const, steps: [1, 2], startingScore: 0 };

  expect(describeScoring({ ...getTemplate('truco'), scoreSheet })).toBe(
    'Tap to add points as they come, in steps of 1 and 2.',
  );
});
