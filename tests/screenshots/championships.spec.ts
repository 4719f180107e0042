import { expect, test } from '@playwright/test';
import { addFixtureMatch, getProgress, playFixtures } from '../../dev/sample/championships';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { renderChampionshipReport } from '../../src/reports/championshipReport';
import { decideQualifiers } from '../../src/domain/championship/groups';
import { createRoster } from '../../src/domain/roster/roster';
import { updateChampionship } from '../../src/store/championships/championshipThunks';
import { updateMatchFields } from '../../src/store/matches/matchThunks';
import { signInToEmulators } from '../support/emulatorAccount';
import {
  getControl,
  openPreview,
  saveScreenshot,
  tapButton,
  tapControl,
  tapLocator,
} from '../support/preview';
import { createOnlineServices, openDevice } from '../support/syncDevice';

const NAMES = [
  ...'Ana Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena Malik Nora Omar Pia'.split(' '),
  'Maximiliana Oyelaran-Whitfield',
  ...'Quinn Rosa Sami Tess Uma Vik Wren Xavi Yara Zoe Abel Bea Cleo Dev Elif'.split(' '),
];
// The printable width of A4, in CSS pixels.
const REPORT_VIEWPORT = { width: 688, height: 1500 };
const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: true };
const GROUPS = { ...KNOCKOUT, kind: 'groups_knockout', groupCount: 2, qualifiersPerGroup: 2 };

/** Opens a championship of the first `entrantCount` names, after `addResults` has played it. */
async function openChampionship(page, entrantCount, format, addResults = () => undefined) {
  await openPreview(page, (builder) => {
    const entrants = builder.addPlayers(...NAMES.slice(0, entrantCount));
    const game = builder.addGame('dominoes');
    addResults(builder, builder.addChampionship({ game, entrants, format }), { game, entrants });
  });
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /^Family Cup/);
}

test('first championship', async ({ page }) => {
  await openPreview(page, (builder) => builder.addPlayers(...NAMES.slice(0, 8)));
  await tapControl(page, 'radio', 'Championships');
  await saveScreenshot(page, 'championships-empty');
  await tapButton(page, 'New championship');
  await tapButton(page, 'Create championship');
  await saveScreenshot(page, 'championship-new-invalid');
  await tapButton(page, 'Add everyone');
  await tapControl(page, 'radio', 'Groups, then knockout');
  await tapControl(page, 'switch', 'Third-place match');
  await saveScreenshot(page, 'championship-new-format');
  await tapButton(page, 'Apply earlier: Most points scored');
  await saveScreenshot(page, 'championship-new-scoring');
  await tapButton(page, 'Create championship');
  await saveScreenshot(page, 'championship-groups-unplayed');
  await tapControl(page, 'radio', 'Bracket');
  await saveScreenshot(page, 'championship-bracket-undecided');
});

test('history still loading', async ({ page }) => {
  // Reads of the history shards of 2020 never complete.
  await page.addInitScript(() => {
    const getValue = IDBObjectStore.prototype.get;
    IDBObjectStore.prototype.get = function (key) {
      return key.includes('shards/2020') ? {} : getValue.call(this, key);
    };
  });
  await openPreview(page, (builder) => {
    const options = {
      game: builder.addGame('dominoes'),
      competitors: builder.addPlayers('Ana', 'Ben'),
    };
    builder.addMatch(options);
    builder.addMatch({ ...options, startedAt: Date.UTC(2020, 5) });
  });
  await tapControl(page, 'radio', 'Championships');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'championships-loading');
});

test('round robin under way', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'radio', 'Championships');
  await saveScreenshot(page, 'championships');
  await tapButton(page, /^Family Cup/);
  await saveScreenshot(page, 'championship-standings');
  await tapControl(page, 'radio', 'Fixtures');
  await tapButton(page, 'Play next fixture');
  await tapButton(page, 'Back');
  await tapButton(page, /^(?!Play|Resume)[^,]+ v [^,]+$/);
  await saveScreenshot(page, 'championship-fixture-menu');
  await tapButton(page, 'Enter the result');
  await saveScreenshot(page, 'championship-result');
  await tapButton(page, 'Cancel');
  await saveScreenshot(page, 'championship-fixtures');
  await tapButton(page, 'More actions');
  await saveScreenshot(page, 'championship-menu');
  await tapButton(page, 'Edit championship');
  await saveScreenshot(page, 'championship-edit');
});

test('finished knockout', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /^Holiday Knockout/);
  await saveScreenshot(page, 'championship-finished');
  await tapButton(page, 'Show the champion');
  await saveScreenshot(page, 'championship-champion');
});

test('knockout of 29', async ({ page }) => {
  await openChampionship(page, 29, KNOCKOUT, (builder, championship) =>
    playFixtures(builder, championship, 9),
  );
  await saveScreenshot(page, 'championship-bracket-32');
  await tapControl(page, 'radio', 'Quarter-finals');
  await saveScreenshot(page, 'championship-bracket-32-late');
  await tapControl(page, 'radio', 'Fixtures');
  await saveScreenshot(page, 'championship-fixtures-byes');
});

test('double round robin of 32', async ({ page }) => {
  await openChampionship(
    page,
    32,
    { kind: 'round_robin', isDouble: true },
    (builder, championship) =>
      playFixtures(builder, championship, 480, () => ({
        rounds: [[builder.random.getInteger(0, 9999), builder.random.getInteger(0, 9999)]],
      })),
  );
  await saveScreenshot(page, 'championship-standings-32');
  await getControl(page, 'button', /more tie-breaks$/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'championship-standings-32-ties');
});

test('groups with a tie for the last place', async ({ page }) => {
  await openChampionship(page, 6, GROUPS, (builder, championship) =>
    playFixtures(builder, championship, Infinity, ({ groupIndex }, index) => ({
      rounds: [groupIndex === 0 ? [100, 100] : [104, 60 + index]],
    })),
  );
  await saveScreenshot(page, 'championship-groups');
  await tapButton(page, 'See who advances');
  await tapControl(page, 'checkbox', 'Diego');
  await tapButton(page, 'Confirm and draw the bracket');
  await saveScreenshot(page, 'championship-qualifiers');
});

test('conflicts', async ({ page }) => {
  await openChampionship(page, 4, KNOCKOUT, (builder, championship) => {
    const [semiFinal] = playFixtures(builder, championship);
    semiFinal.deleted = true;
    const [firstFixture, secondFixture] = getProgress(builder, championship).fixtures;
    addFixtureMatch(builder, championship, firstFixture, { rounds: [[88, 102]] });
    const startedAt = builder.context.now;
    addFixtureMatch(builder, championship, secondFixture, { rounds: [[110, 95]], startedAt });
  });
  await saveScreenshot(page, 'championship-conflicts');
  await tapLocator(page.getByRole('button', { name: 'Review' }).first());
  await saveScreenshot(page, 'championship-conflict-duplicate');
  await tapButton(page, /^Keep result 1/);
  await tapButton(page, 'Review');
  await saveScreenshot(page, 'championship-conflict-entrants');
});

test('drawn knockout match, a forfeit and a match in play', async ({ page }) => {
  const results = [
    { rounds: [[100, 100]] },
    { winnerSeats: [0] },
    { rounds: [[35, 20]], status: 'active' },
  ];
  await openChampionship(page, 8, KNOCKOUT, (builder, championship) => {
    const matches = playFixtures(
      builder,
      championship,
      results.length,
      (_fixture, index) => results[index],
    );
    matches[1].isForfeit = true;
  });
  await saveScreenshot(page, 'championship-bracket-notes');
  await tapButton(page, 'Review');
  await saveScreenshot(page, 'championship-conflict-draw');
});

test('final that was played again', async ({ page }) => {
  await openChampionship(
    page,
    4,
    { ...KNOCKOUT, hasThirdPlaceMatch: false },
    (builder, championship) => {
      const [semiFinal] = playFixtures(builder, championship);
      semiFinal.deleted = true;
      playFixtures(builder, championship, Infinity, () => ({ rounds: [[88, 102]] }));
    },
  );
  await tapButton(page, 'Review');
  await saveScreenshot(page, 'championship-conflict-superseded');
});

test('final and championship deleted on another device', async ({ page, context }) => {
  let championship, final;
  const credentials = await openPreview(page, (builder) => {
    const entrants = builder.addPlayers(...NAMES.slice(0, 4));
    championship = builder.addChampionship({
      game: builder.addGame('dominoes'),
      entrants,
      format: KNOCKOUT,
    });
    final = playFixtures(builder, championship).at(-1);
  });
  await expect(getControl(page, 'button', 'Sync status: Synced')).toBeVisible();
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
  await expect(getControl(page, 'heading', 'No champion yet')).toBeVisible();
  await saveScreenshot(page, 'championship-champion-pending');
  await editOnOtherDevice(updateChampionship(championship.id, { deleted: true }));
  await expect(getControl(page, 'heading', 'This championship was deleted')).toBeVisible();
  await saveScreenshot(page, 'championship-deleted');
  await tapButton(page, 'Back to Matches');
  await expect(getControl(page, 'heading', 'No championships yet.')).toBeVisible();
});

test('series', async ({ page }) => {
  await openChampionship(
    page,
    6,
    { kind: 'series' },
    (builder, championship, { game, entrants }) => {
      for (let index = 0; index < 5; index++) {
        const competitors = builder.random.pickItems(entrants, 4);
        const rounds = [competitors.map(() => builder.random.getInteger(20, 120))];
        builder.addMatch({ game, competitors, rounds, championshipId: championship.id });
      }
    },
  );
  await saveScreenshot(page, 'championship-series');
  await tapControl(page, 'radio', 'Matches');
  await saveScreenshot(page, 'championship-series-matches');
  await tapButton(page, 'New series match');
  await saveScreenshot(page, 'championship-series-table');
  await tapButton(page, 'Start match');
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Standings');
  await tapButton(page, 'End the series');
  await saveScreenshot(page, 'championship-series-ending');
});

test('series before its first match', async ({ page }) => {
  await openChampionship(page, 14, { kind: 'series' });
  await tapControl(page, 'radio', 'Matches');
  await saveScreenshot(page, 'championship-series-empty');
  await tapButton(page, 'New series match');
  await tapButton(page, 'Start match');
  await saveScreenshot(page, 'championship-series-invalid');
});

test('corrected group result and a match on hold', async ({ page }) => {
  await openChampionship(page, 6, GROUPS, (builder, championship) => {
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
  await saveScreenshot(page, 'championship-on-hold');
  await tapLocator(page.getByRole('button', { name: 'Review' }).first());
  await saveScreenshot(page, 'championship-qualifiers-changed');
});

test('report of a knockout of 32', async ({ page }) => {
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers(...NAMES);
  const championship = builder.addChampionship({
    game: builder.addGame('dominoes'),
    entrants,
    format: KNOCKOUT,
  });
  playFixtures(builder, championship);
  const view = {
    championship,
    progress: getProgress(builder, championship),
    roster: createRoster(entrants, []),
    gameName: 'Dominoes',
  };
  await page.emulateMedia({ media: 'print', colorScheme: 'light' });
  await page.setViewportSize(REPORT_VIEWPORT);
  await page.setContent(renderChampionshipReport(view, builder.context.now));
  await saveScreenshot(page, 'championship-report');
});

test('joint champions', async ({ page }) => {
  await openChampionship(page, 3, undefined, (builder, championship) =>
    playFixtures(builder, championship, Infinity, () => ({ rounds: [[100, 100]] })),
  );
  await tapButton(page, 'Show the champion');
  await saveScreenshot(page, 'championship-champion-joint');
});
