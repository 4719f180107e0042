import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import {
  getButton,
  getHeading,
  openPreview,
  pickMenuItem,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot } from '../support/screenshots';

const LONG_NAMES = ['Grandpa Bartholomew Whitfield', 'Grandma Wilhelmina Whitfield'];

async function saveMatchPicture(page, name, gameName, title) {
  await tapButton(page, 'See all');
  await tapButton(page, new RegExp(`^${gameName},`));
  await tapButton(page, 'Share result');
  await expect(getButton(page, 'Share picture')).toBeVisible();
  await saveScreenshot(name, getHeading(page, title));
}

test('the picture of a match', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
    const rounds = Array(8).fill([6, 2, 5, 13]);
    builder.addMatch({ game: builder.addGame('hearts'), competitors, rounds });
  });
  await saveMatchPicture(page, 'share-match', 'Hearts', 'Ben wins');
});

test('pictures of a family', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'tab', 'Stats');
  await tapButton(page, /in review/);
  await saveScreenshot('share-year', getHeading(page, /^\d+ match(es)?$/));
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Rankings');
  await tapButton(page, 'Share as a picture');
  await saveScreenshot('share-rankings', getHeading(page, / leads?$/));

  const download = page.waitForEvent('download');
  await tapButton(page, 'Share picture');
  expect((await download).suggestedFilename()).toMatch(/^Tallycup - .*\.png$/);
});

test('pictures of championships', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'radio', 'Championships');
  for (const [name, screenshotName, title] of [
    [/^Family Cup/, 'share-standings', / lead$/],
    [/^Holiday Knockout/, 'share-champion', / won$/],
  ]) {
    await tapButton(page, name);
    await pickMenuItem(page, 'Share standings');
    await saveScreenshot(screenshotName, getHeading(page, title));
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
  }
});

test('pictures of 12 players with long names and a tie', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers(
      ...LONG_NAMES,
      ...'Ana Abel Alba Ben Carla Diego Eva Femi Gus Hana'.split(' '),
    );
    const totals = competitors.map((_, seat) => 9_999 - 700 * Math.max(0, seat - 1));
    builder.addMatch({
      game: builder.addGame('canasta'),
      competitors,
      rounds: Array(12).fill(totals),
    });
  });
  await tapControl(page, 'tab', 'Stats');
  await tapControl(page, 'radio', 'Rankings');
  await tapButton(page, 'Share as a picture');
  await saveScreenshot('share-rankings-full', getHeading(page, / lead$/));
  await tapButton(page, 'Back');
  await tapControl(page, 'tab', 'Matches');
  await saveMatchPicture(page, 'share-match-full', 'Canasta', / win$/);
});
