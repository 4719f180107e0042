import { expect, test } from '@playwright/test';
import { createSpreadsheetFile } from '../../dev/sample/importFiles';
import { addLargeHistory } from '../../dev/sample/largeHistory';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { BG_STATS_JSON, MATCH_ROWS_CSV } from '../support/importFiles';
import {
  chooseFile,
  getButton,
  getHeading,
  getText,
  openPreview,
  pickMenuItem,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

const AMBIGUOUS_CSV = `Date;Mia;Noé;Omar;Table;Notes
04/03/2025;1.250;860;;2;
11/03/2025;940;1.115;705;1;Rematch
`;

const IRREGULAR_CSV = `Date,Game,Mia,Maximiliana Featherstonehaugh-Smythe,Omar
2025-03-04,Nines,12.5,40,
2025-03-05,Five Crowns,88,123456,10+4
soon,Nines,1,2,
2025-03-07,Nines,#REF!,2,
2025-03-08,Nines,7,,
,Nines,7,3,
2025-03-09,Nines,1,250,3,4
Total,,116,123749,17
`;

const FORMULA_CSV = `Date,Game,Mia,Noé,Ahead,Venue
4-Jan,Canasta,5200,4150,1050,Grandma’s kitchen
11-Jan,Canasta,3900,5015,-1115,Home
18-Jan,Canasta,5400,2210,3190,Home
`;

async function openImport(page, addRecords) {
  await openPreview(page, addRecords);
  await tapControl(page, 'tab', 'Settings');
  await tapButton(page, 'Import');
}

function previewFile(page, name, content) {
  return chooseFile(getButton(page, /^Choose (a|another) file$/), name, content);
}

test('a BG Stats file that is imported repeatedly', async ({ page }) => {
  await openImport(page, (builder) => builder.addPlayers('Mia', 'Omar'));
  await saveScreenshot('import', getHeading(page, 'What you can import'));
  await previewFile(page, 'BGStatsExport.json', BG_STATS_JSON);
  await saveScrolledScreenshot('import-preview', getText(page, /^4 matches found/));
  await saveScrolledScreenshot('import-preview-end', getText(page, 'Joins your player Omar'));
  await tapButton(page, 'Import 4 matches');
  await saveScrolledScreenshot('import-result', getText(page, '4 matches imported'));
  await tapButton(page, 'Undo import');
  await saveScrolledScreenshot('import-undone', getText(page, 'Import undone'));

  await tapButton(page, 'Back to the preview');
  await tapButton(page, 'Import 4 matches');
  await tapButton(page, 'View history');
  await tapButton(page, /^Low Tide, /);
  await pickMenuItem(page, 'Delete match');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Import');
  await previewFile(page, 'BGStatsExport.json', BG_STATS_JSON);
  await saveScrolledScreenshot(
    'import-preview-nothing-new',
    getText(page, 'Bring back 1 deleted match'),
  );
});

test('an ambiguous spreadsheet', async ({ page }) => {
  await openImport(page);
  await previewFile(page, 'Friday cards.csv', AMBIGUOUS_CSV);
  await saveScrolledScreenshot('import-questions', getHeading(page, 'How should 1.250 be read?'));
  await tapButton(page, /^Pick a game/);
  await saveScreenshot('import-questions-game', getHeading(page, 'Pick a game'));
  await tapControl(page, 'radio', 'Canasta');
  await tapControl(page, 'radio', /^4 Mar 2025/);
  await tapControl(page, 'radio', /^As thousands/);
  await expect(getButton(page, 'Import 2 matches')).toBeEnabled();
  await saveScrolledScreenshot('import-questions-answered', getText(page, 'Canasta · 11 Mar 2025'));
});

test('a spreadsheet with irregular rows', async ({ page }) => {
  await openImport(page);
  await previewFile(page, 'Scores.csv', IRREGULAR_CSV);
  await saveScrolledScreenshot('import-questions-rules', getHeading(page, 'Which score wins?'));
  await tapButton(page, 'Skipped, See all 5');
  await saveScreenshot('import-skipped-rows', getText(page, /^“#REF!” isn’t a score/));
});

test('a spreadsheet with doubtful columns', async ({ page }) => {
  await openImport(page, (builder) => builder.addPlayers('Mia', 'Pia'));
  await previewFile(page, 'Rummy.csv', FORMULA_CSV);
  await saveScrolledScreenshot(
    'import-questions-columns',
    getText(page, 'What is in these columns?'),
  );
  await tapButton(page, 'That’s right');
  await tapButton(page, /^Pick a year/);
  await tapControl(page, 'radio', '2025');
  await expect(getButton(page, 'Import 3 matches')).toBeEnabled();
  await saveScrolledScreenshot('import-columns', getButton(page, /^Venue, Ignored/));
  await tapButton(page, /^Venue, Ignored/);
  await saveScrolledScreenshot('import-column-roles', getText(page, 'What is in “Venue”?'));
});

test('a spreadsheet with two numeric columns', async ({ page }) => {
  await openImport(page, (builder) => builder.addPlayers('Mia', 'Pia'));
  await previewFile(page, 'Poker.csv', 'Session,Player,Buy-ins,Stack\n1,Mia,1,340\n1,Noé,2,0\n');
  await tapControl(page, 'radio', /^Stack/);
  await saveScrolledScreenshot('import-questions-score', getText(page, 'When did you play?'));
});

test('a spreadsheet of winners alone', async ({ page }) => {
  await openImport(page, (builder) => builder.addPlayers('Mia', 'Pia'));
  await previewFile(
    page,
    'Winners.csv',
    'Date,Game,Winner\n2025-03-04,Uno,Mia\n2025-03-11,Hearts,Omar\n',
  );
  await tapControl(page, 'checkbox', 'Mia');
  await saveScrolledScreenshot('import-questions-players', getText(page, 'Who played?'));
});

test('unreadable files', async ({ page }) => {
  await openImport(page);
  await previewFile(page, 'Scores.csv', Buffer.from(MATCH_ROWS_CSV, 'latin1'));
  await saveScrolledScreenshot(
    'import-error-encoding',
    getText(page, 'This file isn’t UTF-8 text'),
  );
  await previewFile(page, 'Scores.csv', `Date,Mia,Noé\n${'2025-03-04,1,2\n'.repeat(20_001)}`);
  await saveScrolledScreenshot(
    'import-error-limit',
    getText(page, 'This file has too many matches'),
  );
  await previewFile(page, 'Scores.csv', 'Date,Mia,Noé\nMonday,1,2\n');
  await saveScrolledScreenshot(
    'import-preview-all-skipped',
    getText(page, /^No match in this file/),
  );
});

test('an import that stops at a failed write', async ({ page, context }) => {
  const builder = new RecordBuilder();
  addLargeHistory(builder, 2_000);
  await openImport(page);
  await context.setOffline(true);
  await previewFile(page, 'Club.csv', createSpreadsheetFile(builder.records));
  await saveScrolledScreenshot('import-preview-large', getText(page, '2,000 matches found'));

  // Withholds the timers that the import waits for past 40%, so that its progress stays on screen.
  await page.evaluate(() => {
    const { setTimeout } = window;
    const callbacks = [];
    window.resumeTimers = () => {
      window.setTimeout = setTimeout;
      for (const callback of callbacks) setTimeout(callback);
    };
    window.setTimeout = (callback, delayMs) => {
      const percent = document.querySelector('[role="progressbar"]')?.ariaValueNow;
      if (delayMs !== 0 || !(percent > 40)) return setTimeout(callback, delayMs);
      callbacks.push(callback);
    };
  });
  await tapButton(page, 'Import 2,000 matches');
  await saveScrolledScreenshot('import-progress', getText(page, /^4\d%$/));
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
    window.resumeTimers();
  });
  await saveScrolledScreenshot('import-stopped', getText(page, 'The import stopped'));
});

test('the notices of an export', async ({ page, context }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Settings');
  await tapButton(page, 'Export');
  await saveScrolledScreenshot(
    'export-empty',
    getText(page, 'There are no matches to export yet.'),
  );
  await context.setOffline(true);
  await tapButton(page, 'Export');
  await saveScrolledScreenshot('export-offline', getText(page, /^Couldn’t sync before exporting/));
});
