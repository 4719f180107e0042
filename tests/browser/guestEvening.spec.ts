import { expect, test } from '@playwright/test';
import { createCredentials } from '../support/authUsers';
import {
  doubleTapLocator,
  fillSignUpForm,
  getButton,
  getField,
  getHeading,
  getLabelled,
  getText,
  loadPreview,
  tapButton,
  tapControl,
  waitForSyncStatus,
} from '../support/preview';

const DOUBLE_TAP_INTERVAL_MS = 200;
// An open match or championship pulls every 15 seconds.
const SYNC_OPTIONS = { timeout: 45_000 };
const CLUB_NAMES = 'Ana Ben Carla Diego Eva Femi Gus Hana'.split(' ');
const UNPLAYED_FIXTURE = /^(?!Play|Resume)[^,]+ v [^,]+$/;
// Each row has Ana's value and Ben's. Only Ana reaches the bonus: 63 + 35 + 157 against 52 + 140.
const UPPER_ROWS = {
  Ones: [3, 2],
  Twos: [6, 4],
  Threes: [9, 6],
  Fours: [12, 12],
  Fives: [15, 10],
  Sixes: [18, 18],
};
const LOWER_ROWS = {
  'Three of a kind': [20, 17],
  'Four of a kind': [22, 0],
  'Full house': [25, 25],
  'Small straight': [30, 30],
  'Large straight': [40, 0],
  Yahtzee: [0, 50],
  Chance: [20, 18],
};

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function doubleTapButton(page, name) {
  return doubleTapLocator(getButton(page, name), DOUBLE_TAP_INTERVAL_MS);
}

async function pickGame(page, gameName) {
  await tapButton(page, /Change game$/);
  await getField(page, /^Search/).fill(gameName);
  await tapControl(page, 'radio', gameName);
}

async function startMatch(page, gameName, names) {
  await doubleTapButton(page, 'New match');
  await pickGame(page, gameName);
  for (const name of names) {
    await getField(page, 'Player name').fill(name);
    await page.keyboard.press('Enter');
  }
  await doubleTapButton(page, 'Start match');
}

/** The sheet offers the last player's tricks, so `tricks` lists three. */
async function playSpadesHand(page, bids, tricks) {
  await doubleTapButton(page, 'Enter bids');
  for (const bid of bids) await tapButton(page, bid);
  await doubleTapButton(page, 'Enter tricks');
  for (const trickCount of tricks) await tapButton(page, trickCount);
  await doubleTapButton(page, 'Save hand');
}

async function fillYahtzeeBoxes(page, rows, name) {
  for (const [rowName, [anaValue, benValue]] of Object.entries(rows)) {
    await tapButton(page, `${rowName}, ${name}: empty`);
    await doubleTapButton(page, String(name === 'Ana' ? anaValue : benValue));
  }
}

async function openClubNight(page) {
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /Rotating partners/);
}

/** Returns the two sides of each table that is still to play, with Ana's table first. */
async function listOpenTables(page) {
  const fixtures = page.getByRole('button', { name: UNPLAYED_FIXTURE });
  await expect(fixtures).toHaveCount(2);
  const labels = await fixtures.evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel));
  const [anaLabel, otherLabel] = labels[0].includes('Ana') ? labels : [labels[1], labels[0]];
  return [anaLabel.split(' v '), otherLabel.split(' v ')];
}

/** Scores the table on the counter. Ana's side wins 10 to 4. */
async function playAnaTable(page, sides) {
  const [anaSide, otherSide] = sides[0].includes('Ana') ? sides : [sides[1], sides[0]];
  await doubleTapButton(page, `Play ${sides.join(' v ')}`);
  // Both taps count on a counter, so these add 4 and 8.
  await doubleTapButton(page, `Add 2 for ${otherSide}`);
  await doubleTapButton(page, `Add 4 for ${anaSide}`);
  await tapButton(page, `Add 2 for ${anaSide}`);
  await doubleTapButton(page, 'Finish match');
}

async function enterTableResult(page, sides) {
  await tapButton(page, sides.join(' v '));
  await doubleTapButton(page, 'Enter the result');
  await getField(page, `Score of ${sides[0]}`).fill('9');
  await getField(page, `Score of ${sides[1]}`).fill('5');
  await doubleTapButton(page, 'Save result');
}

test('a hurried evening of Spades, Yahtzee and a club night ends alike on two devices', async ({
  page,
  browser,
}) => {
  test.setTimeout(360_000);
  const credentials = createCredentials();
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  const pages = [page, secondPage];

  async function disconnectSecondDevice() {
    await secondContext.setOffline(true);
    await expect(getText(secondPage, 'No connection. Scores are saved here.')).toBeVisible();
  }

  await test.step('a guest plays Spades to its result', async () => {
    await loadPreview(page);
    await doubleTapButton(page, 'Start scoring');
    await startMatch(page, 'Spades', CLUB_NAMES.slice(0, 4));
    await playSpadesHand(page, ['3', '4', '2', '3'], ['3', '4', '2']);
    await playSpadesHand(page, ['3', '3', '3', '3'], ['3', '3', '3']);
    await tapButton(page, 'More actions');
    await doubleTapButton(page, 'Finish match');
    await expect(getHeading(page, 'Finish?')).toBeVisible();
    await doubleTapButton(page, 'Finish match');
    await expect(getButton(page, 'Rematch')).toBeVisible();
    await doubleTapButton(page, 'Back');
  });

  await test.step('the guest fills the upper half of a Yahtzee card', async () => {
    await startMatch(page, 'Yahtzee', ['Ana', 'Ben']);
    await fillYahtzeeBoxes(page, UPPER_ROWS, 'Ana');
    await fillYahtzeeBoxes(page, UPPER_ROWS, 'Ben');
    await doubleTapButton(page, 'Back');
    await expect(getButton(page, /^Yahtzee, Ana leads by 46/)).toBeVisible();
  });

  await test.step('the guest plays round 1 of a club night', async () => {
    await tapControl(page, 'radio', 'Championships');
    await doubleTapButton(page, 'New championship');
    await pickGame(page, 'Euchre');
    await tapControl(page, 'radio', 'Rotating partners');
    await tapButton(page, 'Type or paste names');
    await getField(page, 'One name per line').fill(CLUB_NAMES.join('\n'));
    await doubleTapButton(page, 'Add 8 players');
    for (let roundCount = 7; roundCount > 2; roundCount--)
      await tapButton(page, 'Decrease: Rounds');
    await doubleTapButton(page, 'Create championship');
    await doubleTapButton(page, 'Draw round 1');
    const [anaTable, otherTable] = await listOpenTables(page);
    await playAnaTable(page, anaTable);
    await enterTableResult(page, otherTable);
    await doubleTapButton(page, 'Draw round 2');
    await expect(getHeading(page, 'Up next · Round 2')).toBeVisible();
    await doubleTapButton(page, 'Back');
  });

  await test.step('the guest signs up, and a second device signs in', async () => {
    await tapControl(page, 'tab', 'Settings');
    await doubleTapButton(page, 'Sign up');
    await fillSignUpForm(page, credentials);
    await doubleTapButton(page, 'Create account');
    await waitForSyncStatus(page, 'Synced');
    await loadPreview(secondPage);
    await getField(secondPage, 'E-mail').fill(credentials.email);
    await getField(secondPage, 'Password').fill(credentials.password);
    await doubleTapButton(secondPage, 'Sign in');
    await waitForSyncStatus(secondPage, 'Synced');
  });

  await test.step('each device fills one Yahtzee column, the second one offline', async () => {
    for (const device of pages) await tapButton(device, /^Yahtzee, /);
    await disconnectSecondDevice();
    await Promise.all([
      fillYahtzeeBoxes(page, LOWER_ROWS, 'Ana'),
      fillYahtzeeBoxes(secondPage, LOWER_ROWS, 'Ben'),
    ]);
    await secondContext.setOffline(false);
    for (const device of pages)
      await expect(getHeading(device, 'Ana wins')).toBeVisible(SYNC_OPTIONS);
  });

  await test.step('both devices finish Yahtzee, the second one offline', async () => {
    await disconnectSecondDevice();
    for (const device of pages) {
      await doubleTapButton(device, 'Finish match');
      await expect(getButton(device, 'Rematch')).toBeVisible();
      await doubleTapButton(device, 'Back');
    }
  });

  await test.step('each device scores one table of round 2, the second one offline', async () => {
    for (const device of pages) await openClubNight(device);
    const [anaTable, otherTable] = await listOpenTables(page);
    await playAnaTable(secondPage, anaTable);
    await enterTableResult(page, otherTable);
    await secondContext.setOffline(false);
  });

  await test.step('both devices name the champion', async () => {
    for (const device of pages) {
      await expect(getButton(device, 'Show the champion')).toBeVisible(SYNC_OPTIONS);
      await doubleTapButton(device, 'Show the champion');
      await expect(getLabelled(device, '1st, Ana')).toBeVisible();
    }
  });

  await test.step('after a restart, both devices hold each match once', async () => {
    for (const device of pages) {
      await device.reload();
      await waitForSyncStatus(device, 'Synced');
      await expect(getHeading(device, 'In play')).toBeHidden();
      await tapButton(device, 'See all');
      await expect(getText(device, '6 matches')).toBeVisible();
      await expect(getButton(device, /^Spades, Ana & Ben won with 131/)).toBeVisible();
      await expect(getButton(device, /^Yahtzee, Ana won with 255/)).toBeVisible();
      await expect(
        device.getByRole('button', { name: /^Euchre, .*Ana.* won with 10/ }),
      ).toHaveCount(2);
    }
  });
});
