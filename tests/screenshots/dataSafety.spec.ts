import { expect, test } from '@playwright/test';
import { editMatch } from '../../src/domain/match/edits';
import { getAdminClients } from '../support/adminClients';
import { signInToEmulators } from '../support/emulatorAccount';
import {
  getButton,
  getHeading,
  getText,
  openPreview,
  tapButton,
  tapControl,
  waitForSyncStatus,
} from '../support/preview';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

const COMMIT = /documents:commit/;

function addMatches(builder) {
  const competitors = builder.addPlayers('Ana', 'Ben');
  const addMatch = (templateKey, rounds, status) =>
    builder.addMatch({ game: builder.addGame(templateKey), competitors, rounds, status });
  return {
    activeMatch: addMatch('dominoes', [[35, 10]], 'active'),
    finishedMatch: addMatch('scrabble', [[312, 318]], 'finished'),
  };
}

async function restoreConnection(context) {
  await context.setOffline(true);
  await context.setOffline(false);
}

test('the notices that a merge leaves on a match', async ({ page }) => {
  await openPreview(page, (builder) => {
    const { activeMatch, finishedMatch } = addMatches(builder);
    activeMatch.notice = 'revived';
    finishedMatch.notice = 'winnerChanged';
  });
  await saveScreenshot('data-notices', getText(page, /^Dominoes, .+ This match is back/));

  await tapButton(page, /^Dominoes/);
  await saveScreenshot('data-notice-revived', getText(page, /^This match is back/));

  await tapButton(page, 'Back');
  await tapButton(page, /^Scrabble, Ben won/);
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await saveScreenshot(
    'data-notice-winner-changed',
    getText(page, /^Scores from another device arrived/),
  );
});

test('an unreadable shard', async ({ page }) => {
  await openPreview(page, (builder) => {
    // The migration throws on this record, so its shard is quarantined.
    addMatches(builder).activeMatch.schemaVersion = 1;
  });

  await waitForSyncStatus(page, 'Synced');
  await saveScreenshot('data-unreadable', getText(page, /^Some saved data couldn’t be read/));

  await tapControl(page, 'tab', 'Settings');
  await tapButton(page, 'Sign out');
  await saveScreenshot('data-unreadable-sign-out', getButton(page, 'Sign out and remove it'));
});

test('a match that the server rejects', async ({ page }) => {
  await page.route(COMMIT, (route) =>
    route.request().postData().includes('"status":{"stringValue":"finished"}')
      ? route.fulfill({ status: 400, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} })
      : route.continue(),
  );
  await openPreview(page, addMatches);
  await tapControl(page, 'tab', 'Settings');

  await expect(getText(page, '1 change waiting')).toBeVisible();
  await saveScrolledScreenshot(
    'data-rejected-record',
    getText(page, /^Couldn’t upload: Scrabble of /),
  );
});

test('a match that another device deletes while it is open', async ({ page, context }) => {
  let match;
  const credentials = await openPreview(
    page,
    (builder) => (match = addMatches(builder).activeMatch),
  );
  await waitForSyncStatus(page, 'Synced');
  await tapButton(page, /^Dominoes/);
  const { remoteDatabase } = await signInToEmulators(credentials);
  await remoteDatabase.commitRecords(credentials.ownerId, {
    baseRevision: (await remoteDatabase.getHead(credentials.ownerId)).revision,
    writerId: 'other',
    writes: [
      { collectionName: 'matches', record: editMatch(match, { deleted: true }, Date.now()) },
    ],
  });
  await restoreConnection(context);
  await saveScreenshot('data-match-deleted', getHeading(page, 'This match was deleted'));
});

test('an unfinished account deletion', async ({ page, context }) => {
  const { ownerId } = await openPreview(page, addMatches);
  await waitForSyncStatus(page, 'Synced');
  await getAdminClients().firestore.doc(`users/${ownerId}`).set({ isDeleting: true });
  await restoreConnection(context);
  await saveScreenshot(
    'data-deletion-unfinished',
    getText(page, /^Deleting this account didn’t finish/),
  );
});

test('a screen that throws', async ({ page }) => {
  await openPreview(page, (builder) => {
    const entrants = builder.addPlayers('Ana', 'Ben', 'Carla');
    builder.addChampionship({ game: builder.addGame('dominoes'), entrants }).format = null;
  });
  await tapControl(page, 'radio', 'Championships');
  await saveScreenshot('data-error-boundary', getHeading(page, 'Something went wrong'));

  await tapButton(page, 'Back to Matches');
  await expect(getButton(page, 'New match')).toBeVisible();
});
