import { test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import {
  getButton,
  getHeading,
  getText,
  openPreview,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

async function openSettings(page, addRecords?) {
  const credentials = await openPreview(page, addRecords);
  await tapControl(page, 'tab', 'Settings');
  return credentials;
}

test('editing the name', async ({ page }) => {
  await openSettings(page);
  await saveScreenshot('settings', getText(page, 'Everything is synced'));
  await tapButton(page, /Edit name$/);
  await page.getByLabel('Name', { exact: true }).fill('Maximiliana Oyelaran-Whitfield de Souza');
  await saveScreenshot('settings-name', getHeading(page, 'Edit name'));
  await tapButton(page, 'Save name');
  await saveScreenshot('settings-long-name', getButton(page, /^Maximiliana/));
});

test('changing the password', async ({ page }) => {
  await openSettings(page);
  await tapButton(page, 'Change password');
  await page.getByLabel('Current password').fill('incorrect');
  await page.getByLabel('New password').fill('new-password');
  await tapButton(page, 'Save password');
  await saveScreenshot('settings-password-incorrect', getText(page, 'That password is incorrect.'));
});

test('signing out', async ({ page }) => {
  await openSettings(page);
  await saveScrolledScreenshot('settings-end', getText(page, /^Tallycup \d/));

  await tapButton(page, 'Sign out');
  await saveScreenshot(
    'settings-sign-out',
    getText(page, /^Everything is synced\. Your data will be removed/),
  );
});

test('deleting the account', async ({ page }) => {
  const { password } = await openSettings(page);
  await tapButton(page, 'Delete account');
  await saveScreenshot('settings-delete', getHeading(page, 'Delete account?'));
  await page.route('**/deleteAccount', (route) => route.abort());
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Delete my account for good');
  await saveScreenshot('settings-delete-failed', getText(page, /^The deletion didn’t finish/));
  await page.unroute('**/deleteAccount');
  await tapButton(page, 'Delete my account for good');
  await saveScreenshot(
    'settings-deleted',
    getText(page, 'Your account and its data have been deleted.'),
  );
});

test('settings without a connection', async ({ page, context }) => {
  await page.route('**/documents:commit*', (route) => route.abort());
  await openSettings(page, (builder) => builder.addPlayers('Ana', 'Ben', 'Carla'));
  await context.setOffline(true);
  await tapButton(page, /^Backup now/);
  await saveScreenshot('settings-offline', getText(page, 'You’re offline. Connect and try again.'));
  await tapButton(page, /^Restore, /);
  await saveScreenshot('backups-offline', getHeading(page, 'You’re offline'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await saveScreenshot('settings-sign-out-pending', getText(page, '3 changes haven’t synced yet.'));
});

test('from no backup to a restore', async ({ page }) => {
  await openSettings(page, addFamilyYear);
  await page.route('**/*:runQuery*', (route) => route.abort());
  await tapButton(page, /^Restore, /);
  await saveScreenshot('backups-failed', getHeading(page, 'Couldn’t load your backups'));
  await page.unroute('**/*:runQuery*');
  await tapButton(page, 'Try again');
  await saveScreenshot('backups-empty', getHeading(page, 'No backups yet'));

  await tapButton(page, 'Backup now');
  await tapButton(page, /kB$/);
  await page.getByLabel('Type RESTORE to confirm').fill('RESTORE');
  await saveScreenshot('restore-confirm', getHeading(page, 'Restore this backup?'));

  const pendingRoute = new Promise((resolve) => void page.route('**/restoreBackup', resolve));
  await tapButton(page, 'Restore backup');
  const route = await pendingRoute;
  await saveScreenshot('restore-progress', getHeading(page, 'Restoring…'));
  await route.abort();
  await saveScreenshot('restore-failed', getText(page, /^The restore didn’t finish/));

  await page.unroute('**/restoreBackup');
  await tapButton(page, 'Try again');
  await saveScreenshot('restore-done', getHeading(page, 'Backup restored'));
  await tapButton(page, 'Done');
  await saveScreenshot('backups', getButton(page, /, Pre-restore, /));
});
