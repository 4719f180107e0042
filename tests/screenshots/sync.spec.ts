import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { PULL_PAGE_SIZE } from '../../src/sync/pullChanges';
import { registerAuthUser } from '../support/authUsers';
import { signInToEmulators } from '../support/emulatorAccount';
import {
  getButton,
  getHeading,
  getText,
  loadPreview,
  openPreview,
  signInPreview,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot } from '../support/screenshots';
import { listWrites } from '../support/syncDevice';

const REVISION_READ = /documents:batchGet/;
const COMMIT = /documents:commit/;
const QUERY = /:runQuery/;

/** Signs in on a new device to an account that has `addRecords`'s records on the server. */
async function signInOnNewDevice(page, addRecords) {
  const credentials = await registerAuthUser();
  const builder = new RecordBuilder({ ownerId: credentials.ownerId });
  addRecords(builder);
  const { remoteDatabase } = await signInToEmulators(credentials);
  await remoteDatabase.commitRecords(credentials.ownerId, {
    baseRevision: 0,
    writerId: 'other',
    writes: listWrites(builder.records),
  });
  await loadPreview(page);
  await signInPreview(page, credentials);
}

/** Captures the status in the Matches tab's indicator, and in its longer form in Settings. */
async function saveSyncStatus(page, name, indicatorLabel, settingsText) {
  await saveScreenshot(`sync-${name}`, getButton(page, indicatorLabel));
  await tapControl(page, 'tab', 'Settings');
  await expect(getButton(page, /Edit name$/)).toBeVisible();
  await saveScreenshot(`sync-${name}-settings`, getText(page, settingsText));
  await tapControl(page, 'tab', 'Matches');
}

test('first sync', async ({ page }) => {
  await page.route(REVISION_READ, (route) => route.abort(), { times: 1 });
  // The second page never arrives.
  await page.route(QUERY, async (route) => {
    if (!route.request().postData().includes('startAt')) await route.continue();
  });
  await signInOnNewDevice(page, (builder) => {
    const options = {
      game: builder.addGame('dominoes'),
      competitors: builder.addPlayers('Ana', 'Ben'),
    };
    for (let index = 0; index < 1.25 * PULL_PAGE_SIZE; index++) builder.addMatch(options);
  });
  await saveScreenshot('sync-first-failed', getHeading(page, 'Your data isn’t here yet'));

  await tapButton(page, 'Try again');
  await expect(page.getByText('80%')).toBeVisible();
  await saveSyncStatus(
    page,
    'first-progress',
    'Sync status: Syncing…',
    'Not synced on this device yet',
  );
});

test('from a failure to a complete sync', async ({ page, context }) => {
  await page.route(COMMIT, (route) => route.abort());
  await openPreview(page, addFamilyYear);
  await saveSyncStatus(
    page,
    'failed',
    'Sync status: Not synced',
    /^The server couldn’t be reached/,
  );

  await context.setOffline(true);
  await saveSyncStatus(
    page,
    'offline',
    /^Sync status: Offline, \d+ changes waiting$/,
    /^Keep playing/,
  );

  await page.unroute(COMMIT);
  await context.setOffline(false);
  await saveSyncStatus(page, 'complete', 'Sync status: Synced', 'Everything is synced');
});

test('documents that this version cannot read', async ({ page }) => {
  await page.route(QUERY, async (route) => {
    const response = await route.fetch();
    const results = await response.json();
    if (route.request().postData().includes('teams')) {
      results[0].document.fields.schemaVersion = { integerValue: '3' };
      results[1].document.fields.name = { integerValue: '7' };
    }
    await route.fulfill({ response, json: results });
  });
  await signInOnNewDevice(page, addFamilyYear);
  await saveSyncStatus(
    page,
    'needs-update',
    'Sync status: Update needed',
    /^1 item in your account couldn’t be read/,
  );
});
