import { expect, test } from '@playwright/test';
import { getProgress, playFixtures } from '../../dev/sample/championships';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { createRoster } from '../../src/domain/roster/roster';
import { renderChampionshipReport } from '../../src/reports/championshipReport';
import {
  ENTRANT_NAMES,
  GROUPS_WITH_THIRD_PLACE,
  openChampionship,
} from '../support/championshipPreview';
import { isLargeTextRun } from '../support/largeText';
import {
  getButton,
  getChecked,
  getHeading,
  getLabelled,
  getText,
  openPreview,
  tapButton,
  tapControl,
} from '../support/preview';
import { KNOCKOUT_WITH_THIRD_PLACE, playTiedGroups } from '../support/sampleRecords';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

// The printable width of A4, in CSS pixels.
const REPORT_VIEWPORT = { width: 688, height: 1500 };

test('first championship', async ({ page }) => {
  await openPreview(page, (builder) => builder.addPlayers(...ENTRANT_NAMES.slice(0, 8)));
  await tapControl(page, 'radio', 'Championships');
  await saveScreenshot('championships-empty', getHeading(page, 'No championships yet.'));
  await tapButton(page, 'New championship');
  await tapButton(page, 'Create championship');
  await saveScreenshot(
    'championship-new-invalid',
    getText(page, 'A championship needs at least 3 players.'),
  );
  await tapButton(page, 'Add everyone');
  await tapControl(page, 'radio', 'Groups, then knockout');
  await tapControl(page, 'switch', 'Third-place match');
  await saveScreenshot('championship-new-format', getText(page, '16 matches in all'));
  await tapButton(page, 'Apply earlier: Most points scored');
  const tieBreakButtons = page.getByRole('button', { name: /^Remove tie-break: / });
  await expect(tieBreakButtons.nth(1)).toHaveAccessibleName(/Most points scored$/);
  await saveScreenshot('championship-new-scoring', tieBreakButtons.nth(1));
  await tapButton(page, 'Create championship');
  await saveScreenshot(
    'championship-groups-unplayed',
    getText(page, /Groups, then knockout · 0\sof\s16\splayed$/),
  );
  await tapControl(page, 'radio', 'Bracket');
  await saveScreenshot(
    'championship-bracket-undecided',
    getText(page, /^The bracket fills in once/),
  );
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

  await saveScreenshot('championships-loading', page.getByRole('progressbar'));
});

test('round robin under way', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'radio', 'Championships');
  await saveScreenshot('championships', getButton(page, /^Holiday Knockout, .*Eva won/));
  await tapButton(page, /^Family Cup/);
  await saveScreenshot('championship-standings', getLabelled(page, /^1st, Ana & Ben, played 2/));
  await tapControl(page, 'radio', 'Fixtures');
  await tapButton(page, 'Play next fixture');
  await tapButton(page, 'Back');
  await tapButton(page, /^(?!Play|Resume)[^,]+ v [^,]+$/);
  await saveScreenshot('championship-fixture-menu', getButton(page, 'Forfeit by Eva & Femi'));
  await tapButton(page, 'Enter the result');
  await saveScreenshot('championship-result', getHeading(page, 'Record a result'));
  await tapButton(page, 'Cancel');
  await saveScreenshot(
    'championship-fixtures',
    getButton(page, 'Ana & Ben v Carla & Diego, In play'),
  );
  await tapButton(page, 'More actions');
  await saveScreenshot('championship-menu', getButton(page, 'Delete championship'));
  await tapButton(page, 'Edit championship');
  await saveScreenshot('championship-edit', getHeading(page, 'Edit championship'));
});

test('finished knockout', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /^Holiday Knockout/);
  await saveScreenshot('championship-finished', getButton(page, 'Champion: Eva'));
  await tapButton(page, 'Show the champion');
  await saveScreenshot('championship-champion', getText(page, 'Won 3 of 3 matches'));
});

test('knockout of 29', async ({ page }) => {
  await openChampionship(page, 29, KNOCKOUT_WITH_THIRD_PLACE, (builder, championship) =>
    playFixtures(builder, championship, 9),
  );
  await saveScreenshot('championship-bracket-32', getChecked(page, 'radio', 'Round of 32'));
  await tapControl(page, 'radio', 'Quarter-finals');
  await saveScreenshot('championship-bracket-32-late', getChecked(page, 'radio', 'Quarter-finals'));
  await tapControl(page, 'radio', 'Fixtures');
  await saveScreenshot('championship-fixtures-byes', getHeading(page, 'Up next · Round of 32'));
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
  await saveScreenshot('championship-standings-32', getLabelled(page, /^1st, Tess, played 30/));
  await saveScrolledScreenshot(
    'championship-standings-32-ties',
    getButton(page, /more tie-breaks$/),
  );
});

test('groups with a tie for the last qualifying rank', async ({ page }) => {
  await openChampionship(page, 6, GROUPS_WITH_THIRD_PLACE, playTiedGroups);
  await saveScreenshot('championship-groups', getButton(page, 'See who advances'));
  await tapButton(page, 'See who advances');
  await tapControl(page, 'checkbox', 'Diego');
  await tapButton(page, 'Confirm and draw the bracket');
  await saveScreenshot(
    'championship-qualifiers',
    page.getByRole('alert').getByText(/Pick 2 to advance/),
  );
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
  await saveScreenshot('championship-series', getLabelled(page, /^1st, Diego, played 5/));
  await tapControl(page, 'radio', 'Matches');
  await saveScreenshot(
    'championship-series-matches',
    getButton(page, /^Match 5, Diego and Eva tied/),
  );
  await tapButton(page, 'New series match');
  await saveScreenshot('championship-series-table', getHeading(page, 'Who’s at the table?'));
  await tapButton(page, 'Start match');
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Standings');
  await tapButton(page, 'End the series');
  await saveScreenshot('championship-series-ending', getText(page, /^The series ends when/));
});

test('series before its first match', async ({ page }) => {
  await openChampionship(page, 14, { kind: 'series' });
  await tapControl(page, 'radio', 'Matches');
  await saveScreenshot('championship-series-empty', getHeading(page, 'No matches yet.'));
  await tapButton(page, 'New series match');
  await tapButton(page, 'Start match');
  await saveScreenshot(
    'championship-series-invalid',
    getText(page, 'A series match needs 3 to 12 at the table.'),
  );
});

test('report of a knockout of 32', async ({ page }) => {
  test.skip(isLargeTextRun(), 'A PDF does not follow the font scale');
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers(...ENTRANT_NAMES);
  const championship = builder.addChampionship({
    game: builder.addGame('dominoes'),
    entrants,
    format: KNOCKOUT_WITH_THIRD_PLACE,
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
  await saveScreenshot('championship-report', getHeading(page, 'Round of 32'));
});

test('joint champions', async ({ page }) => {
  await openChampionship(page, 3, undefined, (builder, championship) =>
    playFixtures(builder, championship, Infinity, () => ({ rounds: [[100, 100]] })),
  );
  await tapButton(page, 'Show the champion');
  await saveScreenshot('championship-champion-joint', getHeading(page, 'Ana, Ben and Carla'));
});
