import { expect, test } from '@playwright/test';
import { createCredentials } from '../support/authUsers';
import { getControl, signInPreview, tapButton, tapControl } from '../support/preview';

const NAMES = ['Ana', 'Ben', 'Carla', 'Diego'];

async function selectGame(page, gameName) {
  await tapButton(page, /Change game$/);
  await getControl(page, 'textbox', /^Search/).fill(gameName);
  await tapControl(page, 'radio', gameName);
}

async function typeNames(page, names) {
  for (const name of names) {
    await page.getByLabel('Player name').fill(name);
    await page.keyboard.press('Enter');
  }
}

async function scoreSpadesHand(page) {
  await tapButton(page, 'New match');
  await selectGame(page, 'Spades');
  await typeNames(page, NAMES);
  await tapButton(page, 'Start match');
  await tapButton(page, 'Enter bids');
  for (const bid of ['3', '4', '2', '3']) await tapButton(page, bid);
  await tapButton(page, 'Enter tricks');
  for (const tricks of ['3', '4', '2']) await tapButton(page, tricks);
  await tapButton(page, 'Save hand');
  await tapButton(page, 'Back');
}

async function scoreYahtzeeBox(page) {
  await tapButton(page, 'New match');
  await selectGame(page, 'Yahtzee');
  await typeNames(page, NAMES.slice(0, 2));
  await tapButton(page, 'Start match');
  await tapButton(page, 'Threes, Ana: empty');
  await tapButton(page, '9');
  await tapButton(page, 'Back');
}

async function drawClubNight(page) {
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, 'New championship');
  await selectGame(page, 'Euchre');
  await tapControl(page, 'radio', 'Rotating partners');
  await tapButton(page, 'Add everyone');
  await tapButton(page, 'Create championship');
  await tapButton(page, 'Draw round 1');
  await tapButton(page, 'Back');
}

/** Signs the guest of `page` up. Returns a second device that is signed in to the new account. */
async function signUpAndAddDevice(page, browser) {
  const credentials = createCredentials();
  await tapControl(page, 'tab', 'Settings');
  await tapButton(page, 'Sign up');
  await getControl(page, 'textbox', 'Name').fill(credentials.displayName);
  await getControl(page, 'textbox', 'E-mail').fill(credentials.email);
  await getControl(page, 'textbox', 'Password').fill(credentials.password);
  await tapButton(page, 'Create account');
  await expect(getControl(page, 'button', 'Sync status: Synced')).toBeVisible();

  const secondPage = await (await browser.newContext()).newPage();
  await secondPage.goto('/');
  await signInPreview(secondPage, credentials);
  return secondPage;
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Start scoring');
});

test('a guest’s evening reaches a second device after sign-up', async ({ page, browser }) => {
  await scoreSpadesHand(page);
  await scoreYahtzeeBox(page);
  await drawClubNight(page);

  const secondPage = await signUpAndAddDevice(page, browser);

  await expect(getControl(secondPage, 'button', /^Spades, Ana & Ben lead by 21/)).toBeVisible();
  await expect(getControl(secondPage, 'button', /^Yahtzee, Ana leads by 9/)).toBeVisible();
  await tapControl(secondPage, 'radio', 'Championships');
  await expect(getControl(secondPage, 'button', /Rotating partners, Next: /)).toBeVisible();
});

test('boxes of one row that were filled online and offline both count', async ({
  page,
  browser,
}) => {
  await scoreYahtzeeBox(page);
  const secondPage = await signUpAndAddDevice(page, browser);
  for (const device of [page, secondPage]) await tapButton(device, /^Yahtzee, /);

  await secondPage.context().setOffline(true);
  await tapButton(secondPage, 'Fours, Ben: empty');
  await tapButton(secondPage, '12');
  await tapButton(page, 'Fours, Ana: empty');
  await tapButton(page, '8');
  await secondPage.context().setOffline(false);

  // An open match pulls every 15 seconds.
  const options = { timeout: 45_000 };
  await expect(getControl(page, 'button', 'Fours, Ben: 12')).toBeVisible(options);
  await expect(getControl(secondPage, 'button', 'Fours, Ana: 8')).toBeVisible(options);
});
