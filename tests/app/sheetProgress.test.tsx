import { screen } from '@testing-library/react-native';
import { renderOfflineApp } from '../support/app';
import { openSheetMatch } from '../support/liveMatchActions';
import { pickMenuItem } from '../support/matchActions';
import { buildSheetMatch } from '../support/sheetMatches';

async function openBigScreen(sheetMatch) {
  await openSheetMatch(sheetMatch);
  await pickMenuItem('Big screen');
}

test.each([
  ['spades', 'Hand 1'],
  ['wizard', 'Round 1'],
  ['scrabble', 'Turn 1'],
])('the card of a running match of %s says "%s", as its sheet does', async (game, expected) => {
  await renderOfflineApp(buildSheetMatch(game, 2).builder.records);

  expect(screen.getByRole('button', { name: new RegExp(`, ${expected}$`) })).toBeOnTheScreen();
});

test('the big screen does not count a hand with bids alone', async () => {
  await openBigScreen(buildSheetMatch('wizard', 2, { hands: ['1/1 | 0/0', '1 | 1'] }));

  expect(screen.getByText('After 1 round')).toBeOnTheScreen();
});

test('the big screen shows the starting score before the first entry', async () => {
  await openBigScreen(buildSheetMatch('catan', 2));

  expect(screen.getByLabelText('Ana, 2')).toBeOnTheScreen();
});
