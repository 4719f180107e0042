import { test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

async function openSettings(page, addRecords?) {
  const credentials = await openPreview(page, addRecords);
  await tapControl(page, 'tab', 'Settings');
  return credentials;
}

test('settings and its forms', async ({ page }) => {
  const { password } = await openSettings(page);
  await saveScreenshot(page, 'settings');
  await tapButton(page, /Edit name$/);
  await page.getByLabel('Name', { exact: true }).fill('Maximiliana Oyelaran-Whitfield de Souza');
  await saveScreenshot(page, 'settings-name');
  await tapButton(page, 'Save name');
  await page.getByRole('button', { name: /^Maximiliana/ }).waitFor();
  await saveScreenshot(page, 'settings-long-name');

  await tapButton(page, 'Change password');
  await page.getByLabel('Current password').fill('incorrect');
  await page.getByLabel('New password').fill('new-password');
  await tapButton(page, 'Save password');
  await page.getByText('That password is incorrect.').waitFor();
  await saveScreenshot(page, 'settings-password-incorrect');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Discard');
  await page.getByText(/^Tallycup \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');

  await tapButton(page, 'Sign out');
  await saveScreenshot(page, 'settings-sign-out');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Delete account');
  await saveScreenshot(page, 'settings-delete');
  await page.route('**/deleteAccount', (route) => route.abort());
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Delete my account for good');
  await page.getByText(/^The deletion didn’t finish/).waitFor();
  await saveScreenshot(page, 'settings-delete-failed');
  await page.unroute('**/deleteAccount');
  await tapButton(page, 'Delete my account for good');
  await page.getByLabel('E-mail').waitFor();
  await saveScreenshot(page, 'settings-deleted');
});

test('settings without a connection', async ({ page, context }) => {
  await page.route('**/documents:commit*', (route) => route.abort());
  await openSettings(page, (builder) => builder.addPlayers('Ana', 'Ben', 'Carla'));
  await context.setOffline(true);
  await tapButton(page, /^Backup now/);
  await saveScreenshot(page, 'settings-offline');
  await tapButton(page, /^Restore, /);
  await saveScreenshot(page, 'backups-offline');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await saveScreenshot(page, 'settings-sign-out-pending');
});

test('backups and a restore', async ({ page }) => {
  await openSettings(page, addFamilyYear);
  await page.route('**/*:runQuery*', (route) => route.abort());
  await tapButton(page, /^Restore, /);
  await page.getByText('Couldn’t load your backups').waitFor();
  await saveScreenshot(page, 'backups-failed');
  await page.unroute('**/*:runQuery*');
  await tapButton(page, 'Try again');
  await page.getByText('No backups yet').waitFor();
  await saveScreenshot(page, 'backups-empty');

  await tapButton(page, 'Backup now');
  await tapButton(page, /kB$/);
  await page.getByLabel('Type RESTORE to confirm').fill('RESTORE');
  await saveScreenshot(page, 'restore-confirm');

  const heldRoute = new Promise((resolve) => void page.route('**/restoreBackup', resolve));
  await tapButton(page, 'Restore backup');
  const route = await heldRoute;
  await saveScreenshot(page, 'restore-progress');
  await route.abort();
  await page.getByText(/^The restore didn’t finish/).waitFor();
  await saveScreenshot(page, 'restore-failed');

  await page.unroute('**/restoreBackup');
  await tapButton(page, 'Try again');
  await page.getByText('Backup restored').waitFor();
  await saveScreenshot(page, 'restore-done');
  await tapButton(page, 'Done');
  await page.getByText('Pre-restore').waitFor();
  await saveScreenshot(page, 'backups');
});
