import { expect, test } from '@playwright/test';
import {
  chooseFile,
  getButton,
  getChecked,
  getHeading,
  getText,
  openPreview,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

const ORIGINAL_CSV = `Date,Game,Mia,Omar
2025-03-04,Canasta,5200,4150
2025-03-11,Canasta,3900,5015
`;
const CORRECTED_CSV = ORIGINAL_CSV.replace('3900', '3950');

/** Answers each commit that contains a finished match with a permanent error. */
function rejectFinishedMatches(page) {
  return page.route(/documents:commit/, (route) =>
    route.request().postData().includes('"status":{"stringValue":"finished"}')
      ? route.fulfill({ status: 400, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} })
      : route.continue(),
  );
}

function previewFile(page, content) {
  return chooseFile(getButton(page, 'Choose a file'), 'Canasta.csv', content);
}

test('rejected changes that are discarded', async ({ page }) => {
  await rejectFinishedMatches(page);
  await openPreview(page, (builder) =>
    builder.addMatch({
      game: builder.addGame('scrabble'),
      competitors: builder.addPlayers('Ana', 'Ben'),
      rounds: [[312, 318]],
    }),
  );
  await tapControl(page, 'tab', 'Settings');
  await saveScrolledScreenshot('sync-rejected', getText(page, /^Couldn’t upload: Scrabble of /));
  await tapButton(page, /^Backup now/);
  await saveScrolledScreenshot('sync-rejected-backup', getText(page, /backup would be incomplete/));
  await tapButton(page, 'Discard these changes');
  await saveScreenshot('sync-rejected-discard', getText(page, /Discarding goes back/));
  await tapButton(page, 'Discard for good');
  await expect(getText(page, 'Everything is synced')).toBeVisible();
});

test('a spreadsheet with a corrected row', async ({ page }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Settings');
  await tapButton(page, 'Import');
  await previewFile(page, ORIGINAL_CSV);
  await tapButton(page, 'Import 2 matches');
  await expect(getText(page, '2 matches imported')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Import');

  await previewFile(page, CORRECTED_CSV);
  await saveScrolledScreenshot('import-correction', getHeading(page, 'Is it a correction?'));
  await tapControl(page, 'radio', /^No, it’s another match/);
  await expect(getButton(page, 'Import 1 match')).toBeEnabled();
  await saveScrolledScreenshot(
    'import-correction-answered',
    getChecked(page, 'radio', /^No, it’s another match/),
  );
});
