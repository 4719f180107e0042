import { expect, test } from '@playwright/test';
import { addFixtureMatch, getProgress, playFixtures } from '../../dev/sample/championships';
import { decideQualifiers } from '../../src/domain/championship/groups';
import { updateChampionship } from '../../src/store/championships/championshipThunks';
import { updateMatchFields } from '../../src/store/matches/matchThunks';
import {
  ENTRANT_NAMES,
  GROUPS_WITH_THIRD_PLACE,
  openChampionship,
} from '../support/championshipPreview';
import { signInToEmulators } from '../support/emulatorAccount';
import {
  getButton,
  getHeading,
  getText,
  openPreview,
  tapButton,
  tapControl,
  tapLocator,
  waitForSyncStatus,
} from '../support/preview';
import {
  KNOCKOUT,
  KNOCKOUT_WITH_THIRD_PLACE,
  playConflictingKnockout,
} from '../support/sampleRecords';
import { saveScreenshot } from '../support/screenshots';
import { createOnlineServices, openDevice } from '../support/syncDevice';

test('conflicts', async ({ page }) => {
  await openChampionship(page, 4, KNOCKOUT_WITH_THIRD_PLACE, playConflictingKnockout);
  await saveScreenshot(
    'championship-conflicts',
    getText(page, /^Ben v Carla was scored more than once/),
  );
  await tapLocator(page.getByRole('button', { name: 'Review' }).first());
  await saveScreenshot('championship-conflict-duplicate', getHeading(page, 'Which one counts?'));
  await tapButton(page, /^Keep result 1/);
  await tapButton(page, 'Review');
  await saveScreenshot('championship-conflict-entrants', getHeading(page, 'Replay this fixture?'));
});

test('bracket whose matches have no ordinary result', async ({ page }) => {
  const results = [
    { rounds: [[100, 100]] },
    { winnerSeats: [0] },
    { rounds: [[35, 20]], status: 'active' },
  ];
  await openChampionship(page, 8, KNOCKOUT_WITH_THIRD_PLACE, (builder, championship) => {
    const matches = playFixtures(
      builder,
      championship,
      results.length,
      (_fixture, index) => results[index],
    );
    matches[1].isForfeit = true;
  });
  await saveScreenshot(
    'championship-bracket-notes',
    getButton(page, 'Quarter-finals: Diego v Eva, Diego won, Won by forfeit'),
  );
  await tapButton(page, 'Review');
  await saveScreenshot('championship-conflict-draw', getHeading(page, 'Who goes through?'));
});

test('final that was played again', async ({ page }) => {
  await openChampionship(page, 4, KNOCKOUT, (builder, championship) => {
    const [semiFinal] = playFixtures(builder, championship);
    semiFinal.deleted = true;
    playFixtures(builder, championship, Infinity, () => ({ rounds: [[88, 102]] }));
  });
  await tapButton(page, 'Review');
  await saveScreenshot('championship-conflict-superseded', getHeading(page, 'Keep the new match?'));
});

test('champion screen under deletions by another device', async ({ page, context }) => {
  let championship, final;
  const credentials = await openPreview(page, (builder) => {
    const entrants = builder.addPlayers(...ENTRANT_NAMES.slice(0, 4));
    championship = builder.addChampionship({
      game: builder.addGame('dominoes'),
      entrants,
      format: KNOCKOUT_WITH_THIRD_PLACE,
    });
    final = playFixtures(builder, championship).at(-1);
  });
  await waitForSyncStatus(page, 'Synced');
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /^Family Cup/);
  await tapButton(page, 'Show the champion');
  const services = await signInToEmulators(credentials);
  const device = await openDevice(
    createOnlineServices(services.remoteDatabase),
    credentials.ownerId,
  );
  await device.syncNow();

  /** The preview pulls the edit when it reconnects. */
  async function editOnOtherDevice(thunk) {
    await context.setOffline(true);
    device.dispatch(thunk);
    await device.syncNow();
    await context.setOffline(false);
  }

  await editOnOtherDevice(updateMatchFields(final.id, { deleted: true }));
  await saveScreenshot('championship-champion-pending', getHeading(page, 'No champion yet'));
  await editOnOtherDevice(updateChampionship(championship.id, { deleted: true }));
  await saveScreenshot('championship-deleted', getHeading(page, 'This championship was deleted'));
  await tapButton(page, 'Back to Matches');
  await expect(getHeading(page, 'No championships yet.')).toBeVisible();
});

test('corrected group result after the bracket was played', async ({ page }) => {
  await openChampionship(page, 6, GROUPS_WITH_THIRD_PLACE, (builder, championship) => {
    const [groupMatch] = playFixtures(builder, championship);
    Object.assign(
      championship.decisions,
      decideQualifiers(getProgress(builder, championship).league.tables, 2, []),
    );
    const [semiFinal] = playFixtures(builder, championship);
    semiFinal.deleted = true;
    groupMatch.deleted = true;
    addFixtureMatch(builder, championship, getProgress(builder, championship).fixtures[0], {
      rounds: [[88, 102]],
    });
  });
  await saveScreenshot('championship-on-hold', getText(page, /^Final: Ana v Ben is on hold/));
  await tapLocator(page.getByRole('button', { name: 'Review' }).first());
  await saveScreenshot(
    'championship-qualifiers-changed',
    getButton(page, 'Keep the bracket as it is'),
  );
});
