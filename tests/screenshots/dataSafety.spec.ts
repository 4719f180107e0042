import { expect, test } from '@playwright/test';
import { editMatch } from '../../src/domain/match/edits';
import { getAdminClients } from '../support/adminClients';
import { signInToEmulators } from '../support/emulatorAccount';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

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

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

function waitUntilSynced(page) {
  return expect(getControl(page, 'button', 'Sync status: Synced')).toBeVisible();
}

async function reconnect(context) {
  await context.setOffline(true);
  await context.setOffline(false);
}

test('the notices that a merge leaves on a match', async ({ page }) => {
  await openPreview(page, (builder) => {
    const { activeMatch, finishedMatch } = addMatches(builder);
    activeMatch.notice = 'revived';
    finishedMatch.notice = 'winnerChanged';
  });
  await expectText(page, /^Dominoes, .+ This match is back/);
  await saveScreenshot(page, 'data-notices');

  await tapButton(page, /^Dominoes/);
  await expectText(page, /^This match is back/);
  await saveScreenshot(page, 'data-notice-revived');

  await tapButton(page, 'Back');
  await tapButton(page, /^Scrabble, Ben won/);
  await expect(getControl(page, 'button', 'Dismiss')).toBeVisible();
  await saveScreenshot(page, 'data-notice-winner-changed');
});

test('an unreadable shard, and signing out with it', async ({ page }) => {
  await openPreview(page, (builder) => {
    // The migration throws on this record, so its shard is set aside.
    addMatches(builder).activeMatch.schemaVersion = 1;
  });
  await expectText(page, /^Some saved data couldn’t be read/);
  await waitUntilSynced(page);
  await saveScreenshot(page, 'data-unreadable');

  await tapControl(page, 'tab', 'Settings');
  await tapButton(page, 'Sign out');
  await expect(getControl(page, 'button', 'Sign out and remove it')).toBeVisible();
  await saveScreenshot(page, 'data-unreadable-sign-out');
});

test('a match that the server rejects', async ({ page }) => {
  await page.route(COMMIT, (route) =>
    route.request().postData().includes('"status":{"stringValue":"finished"}')
      ? route.fulfill({ status: 400, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} })
      : route.continue(),
  );
  await openPreview(page, addMatches);
  await tapControl(page, 'tab', 'Settings');
  await page.getByText(/^Couldn’t upload: Scrabble of /).scrollIntoViewIfNeeded();
  await expectText(page, '1 change waiting');
  await saveScreenshot(page, 'data-rejected-record');
});

test('a match that another device deletes, and an unfinished account deletion', async ({
  page,
  context,
}) => {
  let match;
  const credentials = await openPreview(
    page,
    (builder) => (match = addMatches(builder).activeMatch),
  );
  await waitUntilSynced(page);
  await tapButton(page, /^Dominoes/);
  const { remoteDatabase } = await signInToEmulators(credentials);
  await remoteDatabase.commitRecords(credentials.ownerId, {
    baseRevision: (await remoteDatabase.getHead(credentials.ownerId)).revision,
    writerId: 'other',
    writes: [
      { collectionName: 'matches', record: editMatch(match, { deleted: true }, Date.now()) },
    ],
  });
  await reconnect(context);
  await expectText(page, 'This match was deleted');
  await saveScreenshot(page, 'data-match-deleted');

  await tapButton(page, 'Back');
  await getAdminClients().firestore.doc(`users/${credentials.ownerId}`).set({ isDeleting: true });
  await reconnect(context);
  await expectText(page, /^Deleting this account didn’t finish/);
  await saveScreenshot(page, 'data-deletion-unfinished');
});

test('a screen that throws', async ({ page }) => {
  await openPreview(page, (builder) => {
    const entrants = builder.addPlayers('Ana', 'Ben', 'Carla');
    builder.addChampionship({ game: builder.addGame('dominoes'), entrants }).format = null;
  });
  await tapControl(page, 'radio', 'Championships');
  await expectText(page, 'Something went wrong');
  await saveScreenshot(page, 'data-error-boundary');

  await tapButton(page, 'Back to Matches');
  await expect(getControl(page, 'button', 'New match')).toBeVisible();
});
