import { screen } from '@testing-library/react-native';
import { getFrontLayer, pressButton, pressButtons } from '../support/app';
import { expectButton, expectWinner, openSheetMatch } from '../support/liveMatchActions';
import { pressKeys } from '../support/matchActions';
import { buildSheetMatch } from '../support/sheetMatches';

// Only Chance is empty. Ana's upper rows are one point short of the bonus.
const LAST_TURN_COLUMNS = [
  [2, 6, 9, 12, 15, 18, 20, 0, 25, 30, 40, 50, null, 1],
  [3, 6, 9, 12, 15, 18, 30, 30, 25, 30, 40, 50],
];

test('a filled box passes the turn', async () => {
  await openSheetMatch(buildSheetMatch('yahtzee', 2, { columns: LAST_TURN_COLUMNS }));

  await pressButtons('Chance, Ana: empty', '22');

  expect(screen.getByText('Turn 13 of 13 · Ben to play')).toBeOnTheScreen();
});

test('a correction earns the bonus', async () => {
  await openSheetMatch(buildSheetMatch('yahtzee', 2, { columns: LAST_TURN_COLUMNS }));

  await pressButtons('Ones, Ana: 2', '3');

  expect(screen.getByLabelText('Bonus at 63, Ana: +35')).toBeOnTheScreen();
});

test('Yahtzee is played to its winner', async () => {
  await openSheetMatch(buildSheetMatch('yahtzee', 2, { columns: LAST_TURN_COLUMNS }));

  await pressButtons('Ones, Ana: 2', '3', 'Chance, Ana: empty', '22');
  await pressButtons('Chance, Ben: empty', '30', 'Finish match');

  await expectWinner('Ana', 385);
});

test('Twos offers only its legal values', async () => {
  await openSheetMatch(buildSheetMatch('yahtzee', 2));
  await pressButton('Twos, Ana: empty');

  const keys = getFrontLayer().getAllByRole('button', { name: /^\d+$/ });
  expect(keys.map((key) => Number(key.props.accessibilityLabel))).toEqual([0, 2, 4, 6, 8, 10]);
});

test('Next fills the empty cells in turn', async () => {
  await openSheetMatch(buildSheetMatch('wingspan', 2, { columns: [[], [40]] }));
  await pressButtons('Enter scores', '7', 'Next', '5', 'Save');

  expectButton('Birds, Ana: 7');
  expectButton('Bonus cards, Ana: 5');
});

test('a negative value in a row without them gets an error', async () => {
  await openSheetMatch(buildSheetMatch('sevenWonders', 3));
  await pressButton('Science, Ben: empty');
  await pressKeys('±4');
  await pressButton('Save');

  expect(screen.getByText('This row has no negative points.')).toBeOnTheScreen();
});

test('undo refills a cell that was emptied', async () => {
  await openSheetMatch(buildSheetMatch('yahtzee', 2, { columns: [[3]] }));
  await pressButtons('Ones, Ana: 3', 'Empty this box');
  expectButton('Ones, Ana: empty');
  await pressButton('Undo last change');

  expectButton('Ones, Ana: 3');
});

test('correcting a cell changes the winner of a finished match', async () => {
  await openSheetMatch(buildSheetMatch('yahtzee', 2, { columns: [[3], [2]], isFinished: true }));
  await pressButtons('Correct scores', 'Ones, Ben: 2', '5');

  await expectWinner('Ben', 5);
});
