import { expect, test } from '@playwright/test';
import { setAuthUserDisabled } from '../support/emulatorAccount';
import { registerAuthUser } from '../support/authUsers';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

test('Welcome, sign up, recovery and privacy', async ({ page }) => {
  await page.goto('/');
  await expect(getControl(page, 'button', 'Start scoring')).toBeVisible();
  await saveScreenshot(page, 'welcome');
  await page.getByLabel('E-mail').fill('nobody@example.test');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await tapButton(page, 'Sign in');
  await page.getByText('E-mail or password incorrect.').waitFor();
  await saveScreenshot(page, 'sign-in-failed');
  await tapButton(page, 'Forgot password?');
  await tapButton(page, 'Send link');
  await page.getByText('If the account exists').waitFor();
  await saveScreenshot(page, 'forgot-password');
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Sign up');
  await tapButton(page, 'Create account');
  await page.getByText('Enter a name.').waitFor();
  await saveScreenshot(page, 'sign-up-invalid');
  await tapButton(page, 'Privacy');
  await page.getByText('Deleting your data').waitFor();
  await saveScreenshot(page, 'privacy');
});

test('a guest who signs in', async ({ page }) => {
  const { email, password } = await registerAuthUser();
  await page.goto('/');
  await tapButton(page, 'Start scoring');
  await expect(getControl(page, 'button', 'Sync status: On this device')).toBeVisible();
  await saveScreenshot(page, 'guest-matches');
  await tapControl(page, 'tab', 'Players & Teams');
  await tapButton(page, 'Add player');
  await page.getByLabel('Name', { exact: true }).fill('Ana');
  await tapButton(page, 'Save player');
  await tapControl(page, 'tab', 'Settings');
  await page.getByText('Saved on this device only').waitFor();
  await saveScreenshot(page, 'guest-settings');
  await tapButton(page, 'Erase all data');
  await page.getByText('Remove from this device?').waitFor();
  await saveScreenshot(page, 'guest-erase');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Sign in');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await saveScreenshot(page, 'guest-sign-in');
  await tapButton(page, 'Sign in');
  await page.getByText('Add this device’s matches?').waitFor();
  await saveScreenshot(page, 'guest-question');
});

test('an Auth user that Firestore rejects, and then Auth', async ({ page, context }) => {
  await page.route(/documents:batchGet/, (route) => route.fulfill({ status: 403, json: {} }));
  const { ownerId } = await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben');
    const game = builder.addGame('dominoes');
    builder.addMatch({ game, competitors, rounds: [[10, 5]], status: 'active' });
  });
  await page.getByText(/^Sync is paused/).waitFor();
  await saveScreenshot(page, 'sync-paused');
  await tapButton(page, /^Dominoes/);
  await context.setOffline(true);
  await page.getByText(/^No connection\. Scores/).waitFor();
  await saveScreenshot(page, 'sync-match-offline');

  await setAuthUserDisabled(ownerId, true);
  await context.setOffline(false);
  await page.getByText(/^Please sign in to/).waitFor();
  await saveScreenshot(page, 'welcome-expired');
});

test('storage that cannot be read at start', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      throw new Error('getAllKeys failed');
    };
  });
  await tapButton(page, 'Start scoring');
  await expect(getControl(page, 'button', 'Try again')).toBeVisible();
  await saveScreenshot(page, 'storage-unreadable');
  await tapButton(page, 'Try again');
  await expect(getControl(page, 'button', 'New match')).toBeVisible();
});
