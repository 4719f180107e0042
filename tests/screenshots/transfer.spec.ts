import { expect, test } from '@playwright/test';
import { createSpreadsheetFile } from '../../dev/sample/importFiles';
import { addLargeHistory } from '../../dev/sample/largeHistory';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { BG_STATS_JSON, MATCH_ROWS_CSV } from '../support/importFiles';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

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

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (a|another) file$/);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function saveWhenVisible(page, text, name) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, name);
}

async function reopenImport(page) {
  await tapButton(page, 'Back');
  await tapButton(page, 'Import');
}

test('BG Stats import, undo and second import', async ({ page }) => {
  await openImport(page, (builder) => builder.addPlayers('Mia', 'Omar'));
  await saveScreenshot(page, 'import');
  await chooseFile(page, 'BGStatsExport.json', BG_STATS_JSON);
  await saveWhenVisible(page, /^4 matches found/, 'import-preview');
  await saveWhenVisible(page, 'Joins your player Omar', 'import-preview-end');
  await tapButton(page, 'Import 4 matches');
  await saveWhenVisible(page, '4 matches imported', 'import-result');
  await tapButton(page, 'Undo import');
  await saveWhenVisible(page, 'Import undone', 'import-undone');

  await tapButton(page, 'Back to the preview');
  await tapButton(page, 'Import 4 matches');
  await tapButton(page, 'View history');
  await tapButton(page, /^Low Tide, /);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete match');
  await tapButton(page, 'Back');
  await reopenImport(page);
  await chooseFile(page, 'BGStatsExport.json', BG_STATS_JSON);
  await saveWhenVisible(page, 'Bring back 1 deleted match', 'import-preview-nothing-new');
});

test('spreadsheet questions and skipped rows', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'Friday cards.csv', AMBIGUOUS_CSV);
  await saveWhenVisible(page, '2 matches found', 'import-questions');
  await tapButton(page, /^Pick a game/);
  await saveScreenshot(page, 'import-questions-game');
  await tapControl(page, 'radio', 'Canasta');
  await tapControl(page, 'radio', /^4 Mar 2025/);
  await tapControl(page, 'radio', /^As thousands/);
  await expect(getControl(page, 'button', 'Import 2 matches')).toBeEnabled();
  await saveWhenVisible(page, 'Canasta · 11 Mar 2025', 'import-questions-answered');

  await reopenImport(page);
  await chooseFile(page, 'Scores.csv', IRREGULAR_CSV);
  await saveWhenVisible(page, /^3 matches found/, 'import-questions-rules');
  await tapButton(page, 'Skipped, See all 5');
  await saveScreenshot(page, 'import-skipped-rows');
});

test('questions about columns, players and dates', async ({ page }) => {
  await openImport(page, (builder) => builder.addPlayers('Mia', 'Pia'));
  await chooseFile(page, 'Rummy.csv', FORMULA_CSV);
  await saveWhenVisible(page, 'What is in these columns?', 'import-questions-columns');
  await tapButton(page, 'That’s right');
  await tapButton(page, /^Pick a year/);
  await tapControl(page, 'radio', '2025');
  await expect(getControl(page, 'button', 'Import 3 matches')).toBeEnabled();
  await saveWhenVisible(page, 'Venue', 'import-columns');
  await tapButton(page, /^Venue, Ignored/);
  await saveWhenVisible(page, 'What is in “Venue”?', 'import-column-roles');
  await tapControl(page, 'radio', 'Notes');

  await reopenImport(page);
  await chooseFile(page, 'Poker.csv', 'Session,Player,Buy-ins,Stack\n1,Mia,1,340\n1,Noé,2,0\n');
  await tapControl(page, 'radio', /^Stack/);
  await saveWhenVisible(page, 'When did you play?', 'import-questions-score');

  await reopenImport(page);
  await chooseFile(
    page,
    'Winners.csv',
    'Date,Game,Winner\n2025-03-04,Uno,Mia\n2025-03-11,Hearts,Omar\n',
  );
  await tapControl(page, 'checkbox', 'Mia');
  await saveWhenVisible(page, 'Who played?', 'import-questions-players');
});

test('unreadable files', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'Scores.csv', Buffer.from(MATCH_ROWS_CSV, 'latin1'));
  await saveWhenVisible(page, 'This file isn’t UTF-8 text', 'import-error-encoding');
  await chooseFile(page, 'Scores.csv', `Date,Mia,Noé\n${'2025-03-04,1,2\n'.repeat(20_001)}`);
  await saveWhenVisible(page, 'This file has too many matches', 'import-error-limit');
  await chooseFile(page, 'Scores.csv', 'Date,Mia,Noé\nMonday,1,2\n');
  await saveWhenVisible(page, /^No match in this file/, 'import-preview-all-skipped');
});

test('progress and a failed write', async ({ page, context }) => {
  const builder = new RecordBuilder();
  addLargeHistory(builder, 2_000);
  await openImport(page);
  await context.setOffline(true);
  await chooseFile(page, 'Club.csv', createSpreadsheetFile(builder.records));
  await saveWhenVisible(page, '2,000 matches found', 'import-preview-large');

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
  await saveWhenVisible(page, /^4\d%$/, 'import-progress');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
    window.resumeTimers();
  });
  await saveWhenVisible(page, 'The import stopped', 'import-stopped');
});

test('export without matches, and offline', async ({ page, context }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Settings');
  await tapButton(page, 'Export');
  await saveWhenVisible(page, 'There are no matches to export yet.', 'export-empty');
  await context.setOffline(true);
  await tapButton(page, 'Export');
  await saveWhenVisible(page, /^Couldn’t sync before exporting/, 'export-offline');
});
