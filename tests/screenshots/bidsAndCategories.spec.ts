import { expect, test } from '@playwright/test';
import {
  getButton,
  getControl,
  getHeading,
  getText,
  openPreview,
  pickMenuItem,
  pickOption,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';
import { addPairs, addSheetMatch, PLAYER_NAMES } from '../support/sheetMatches';

const MANY_NAMES = [
  ...['Alexandra Konstantinopoulou', 'Alexander Konstantinopoulos', 'Carla', 'Diego', 'Eva'],
  ...['Femi', 'Grandma Rose', 'Grandpa Joe', 'Ines', 'Jun', 'Kofi', 'Lena'],
];
const SPADES_HANDS = [
  '3/3 3/3 | 3/4 3/3',
  '2/4 3/3 | nil/0 4/6',
  '4/6 3/4 | 2/1 2/2',
  '3/5 3/3 | 2/2 3/3',
  '4 nil | 3',
];
const WIZARD_HANDS = [
  '1/1 | 0/0 | 0/0 | 1/0',
  '0/0 | 1/1 | 1/1 | 0/0',
  '1/1 | 2/1 | 0/0 | 1/1',
  '0/0 | 1/1 | 2/1 | 1/2',
  '1/1 | 1/1 | 2/2 | 2/1',
  '2 | 1 | 0 | 2',
];
const YAHTZEE_COLUMNS = [
  [3, 6, 9, 16, 15, 18, null, null, null, 30, null, 50],
  [null, 4, null, 12, null, 18, 22, null, 25, null, 0, null, 28],
  [2, null, 9, null, 20, null, 17, 0, null, 30, null, null, 23],
  [1, 6, null, 8, null, 24, null, 19, 25, null, 40],
];

function openMatch(page, game, addCompetitors, options) {
  return openPreview(page, (builder) =>
    addSheetMatch(builder, { game, competitors: addCompetitors(builder), ...options }),
  );
}

function createPlayerAdder(names) {
  return (builder) => builder.addPlayers(...names);
}

async function openGameStats(page, gameName) {
  await tapControl(page, 'tab', 'Stats');
  await pickOption(page, /^Game:/, gameName);
}

test('Spades for two pairs', async ({ page }) => {
  await openMatch(page, 'spades', addPairs, { hands: SPADES_HANDS });
  await tapButton(page, /^Spades/);
  await tapButton(page, 'Enter bids');
  await saveScreenshot('bids-2-bidding', getControl(page, 'radio', 'Bid of Diego: not entered'));
  await tapButton(page, '4');
  await saveScreenshot('bids-2', getButton(page, 'Enter tricks'));
  await tapButton(page, 'Enter tricks');
  for (const tricks of ['3', '0', '5', '6']) await tapButton(page, tricks);
  await tapButton(page, 'Save hand');
  await saveScreenshot('bids-2-warning', getButton(page, 'Save anyway'));
  await tapButton(page, 'Cancel');
  await pickMenuItem(page, 'Finish match');
  await expect(getHeading(page, 'Finish?')).toBeVisible();
  await tapButton(page, 'Finish match');
  await saveScrolledScreenshot('bids-2-detail', page.getByLabel(/^Hand 1: /));
  await tapButton(page, 'Back');
  await openGameStats(page, 'Spades');
  await saveScrolledScreenshot('stats-bids', page.getByLabel(/^Bids made/));
});

test('Wizard for four', async ({ page }) => {
  await openMatch(page, 'wizard', createPlayerAdder(PLAYER_NAMES), { hands: WIZARD_HANDS });
  await tapButton(page, /^Wizard/);
  await saveScreenshot('bids-4', getButton(page, 'Enter tricks'));
  await tapButton(page, 'Enter tricks');
  for (const tricks of ['0', '3']) await tapButton(page, tricks);
  await saveScreenshot('bids-4-tricks', getControl(page, 'radio', 'Tricks of Diego: 3'));
});

test('Skull King for eight', async ({ page }) => {
  const hands = [...Array(6).fill('1/1|0/0|0/1|1/0|0/0|0/0|1/0|0/0'), '2|0|1|3|0|1|1|0'];
  await openMatch(page, 'skullKing', createPlayerAdder(MANY_NAMES.slice(0, 8)), { hands });
  await tapButton(page, /^Skull King/);
  await saveScreenshot('bids-8', getButton(page, 'Enter tricks'));
  await tapButton(page, 'Enter tricks');
  for (const tricks of ['0', '2', '1', '4']) await tapButton(page, tricks);
  await tapControl(page, 'radio', 'Bonus');
  for (const digit of ['3', '0']) await tapButton(page, digit);
  await saveScreenshot('bids-8-bonus', getControl(page, 'radio', 'Bonus of Grandpa Joe: 30'));
});

test('Ticket to Ride for two, to its statistics', async ({ page }) => {
  await openMatch(page, 'ticketToRide', createPlayerAdder(['Ana', 'Ben']), {
    columns: [
      [64, 31, null, 10],
      [71, 22, 0, 0],
    ],
  });
  await tapButton(page, /^Ticket to Ride/);
  await saveScreenshot('categories-2', getButton(page, 'Enter scores'));
  await tapButton(page, 'Enter scores');
  for (const key of ['4', 'Plus', '5']) await tapButton(page, key);
  await saveScreenshot('categories-2-keypad', getControl(page, 'radio', 'Points for Ana: 9'));
  await tapButton(page, 'Save');
  await tapButton(page, 'Finish match');
  await tapButton(page, 'Correct scores');
  await saveScrolledScreenshot('categories-2-detail', getButton(page, 'Failed tickets, Ana: −9'));
  await tapButton(page, 'Back');
  await openGameStats(page, 'Ticket to Ride');
  await saveScrolledScreenshot('stats-categories', page.getByLabel('Longest path: 10'));
});

test('Yahtzee for four', async ({ page }) => {
  await openMatch(page, 'yahtzee', createPlayerAdder(PLAYER_NAMES), { columns: YAHTZEE_COLUMNS });
  await tapButton(page, /^Yahtzee/);
  await saveScreenshot('categories-4', getButton(page, 'Threes, Ben: empty'));
  await tapButton(page, 'Threes, Ben: empty');
  await saveScreenshot('categories-4-dice', getText(page, '5 dice'));
  await tapButton(page, '9');
  await tapButton(page, 'Four of a kind, Carla: 0');
  await saveScreenshot('categories-4-sums', getButton(page, 'Empty this box'));
});

test('Yahtzee for twelve', async ({ page }) => {
  const columns = MANY_NAMES.map((_, seat) => YAHTZEE_COLUMNS[seat < 5 ? 0 : 1 + (seat % 3)]);
  await openMatch(page, 'yahtzee', createPlayerAdder(MANY_NAMES), { columns });
  await tapButton(page, /^Yahtzee/);
  await saveScreenshot('categories-12', getButton(page, 'Ones, Femi: 1'));
});
