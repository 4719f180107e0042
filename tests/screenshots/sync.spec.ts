import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { PULL_PAGE_SIZE } from '../../src/sync/pullChanges';
import { signInToEmulators } from '../support/emulatorAccount';
import { registerAuthUser } from '../support/authUsers';
import {
  getControl,
  openPreview,
  saveScreenshot,
  signInPreview,
  tapButton,
  tapControl,
} from '../support/preview';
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
  await page.goto('/');
  await signInPreview(page, credentials);
}

function waitForSyncStatus(page, status) {
  return expect(getControl(page, 'button', `Sync status: ${status}`)).toBeVisible();
}

async function saveMatchesAndSettings(page, name) {
  await saveScreenshot(page, `sync-${name}`);
  await tapControl(page, 'tab', 'Settings');
  await saveScreenshot(page, `sync-${name}-settings`);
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
  await expect(page.getByText('Your data isn’t here yet')).toBeVisible();
  await saveScreenshot(page, 'sync-first-failed');

  await tapButton(page, 'Try again');
  await expect(page.getByText('80%')).toBeVisible();
  await saveMatchesAndSettings(page, 'first-progress');
});

test('failure, offline and recovery', async ({ page, context }) => {
  await page.route(COMMIT, (route) => route.abort());
  await openPreview(page, addFamilyYear);
  await waitForSyncStatus(page, 'Not synced');
  await saveMatchesAndSettings(page, 'failed');

  await context.setOffline(true);
  await saveMatchesAndSettings(page, 'offline');

  await page.unroute(COMMIT);
  await context.setOffline(false);
  await waitForSyncStatus(page, 'Synced');
  await saveMatchesAndSettings(page, 'complete');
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
  await waitForSyncStatus(page, 'Update needed');
  await saveMatchesAndSettings(page, 'needs-update');
});
