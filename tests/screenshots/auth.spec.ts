import { expect, test } from '@playwright/test';
import { registerAuthUser } from '../support/authUsers';
import { setAuthUserDisabled } from '../support/emulatorAccount';
import {
  getButton,
  getHeading,
  getText,
  loadPreview,
  openPreview,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot } from '../support/screenshots';

test('a failed sign-in leads to recovery', async ({ page }) => {
  await loadPreview(page);
  await saveScreenshot('welcome', getButton(page, 'Start scoring'));
  await page.getByLabel('E-mail').fill('nobody@example.test');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await tapButton(page, 'Sign in');
  await saveScreenshot('sign-in-failed', getText(page, 'E-mail or password incorrect.'));
  await tapButton(page, 'Forgot password?');
  await tapButton(page, 'Send link');
  await saveScreenshot('forgot-password', getText(page, /^If the account exists/));
});

test('signing up', async ({ page }) => {
  await loadPreview(page);
  await tapButton(page, 'Sign up');

  await tapButton(page, 'Create account');
  await saveScreenshot('sign-up-invalid', getText(page, 'Enter a name.'));
  await tapButton(page, 'Privacy');
  await saveScreenshot('privacy', getHeading(page, 'Deleting your data'));
});

test('a guest who signs in', async ({ page }) => {
  const { email, password } = await registerAuthUser();
  await loadPreview(page);
  await tapButton(page, 'Start scoring');
  await saveScreenshot('guest-matches', getButton(page, 'Sync status: On this device'));
  await tapControl(page, 'tab', 'Players & Teams');
  await tapButton(page, 'Add player');
  await page.getByLabel('Name', { exact: true }).fill('Ana');
  await tapButton(page, 'Save player');
  await tapControl(page, 'tab', 'Settings');
  await saveScreenshot('guest-settings', getHeading(page, 'Saved on this device only'));
  await tapButton(page, 'Erase all data');
  await saveScreenshot('guest-erase', getHeading(page, 'Remove from this device?'));
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Sign in');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await saveScreenshot('guest-sign-in', getText(page, /^After you sign in, you choose/));
  await tapButton(page, 'Sign in');
  await saveScreenshot('guest-question', getHeading(page, 'Add this device’s matches?'));
});

test('a sign-in that expires during a match', async ({ page, context }) => {
  await page.route(/documents:batchGet/, (route) => route.fulfill({ status: 403, json: {} }));
  const { ownerId } = await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben');
    const game = builder.addGame('dominoes');
    builder.addMatch({ game, competitors, rounds: [[10, 5]], status: 'active' });
  });
  await saveScreenshot('sync-paused', getText(page, /^Sync is paused/));
  await tapButton(page, /^Dominoes/);
  await context.setOffline(true);
  await saveScreenshot('sync-match-offline', getText(page, /^No connection\. Scores/));

  await setAuthUserDisabled(ownerId, true);
  await context.setOffline(false);
  await saveScreenshot('welcome-expired', getText(page, /^Please sign in to/));
});

test('storage that cannot be read at start', async ({ page }) => {
  await loadPreview(page);
  await page.evaluate(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      throw new Error('getAllKeys failed');
    };
  });
  await tapButton(page, 'Start scoring');

  await saveScreenshot('storage-unreadable', getHeading(page, 'Couldn’t open your data'));
  await tapButton(page, 'Try again');
  await expect(getButton(page, 'New match')).toBeVisible();
});
