import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { addLargeHistory } from '../../dev/sample/largeHistory';
import { openPreview, tapButton, tapControl } from '../support/preview';

const MARKUP_NAME = '<b>&"x';
const MARKUP_NOTES = '<img src=x> & <script>';

/** Exports the report and prints it offline. Returns each page's text, with single spaces. */
async function printReport(page) {
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export report');
  const html = await readFile(await (await download).path(), 'utf8');

  const printPage = await page.context().newPage();
  await page.context().setOffline(true);
  await printPage.setContent(html);
  const path = test.info().outputPath('report.pdf');
  const pdf = await printPage.pdf({ path, preferCSSPageSize: true });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

function addThreeMatches(builder) {
  const competitors = builder.addPlayers(MARKUP_NAME, 'Ben');
  const [hearts, rummy] = [builder.addGame('hearts'), builder.addGame('rummy500')];
  const getStartTime = (day) => new Date(2024, 2, day, 12).getTime();
  builder.addMatch({ game: hearts, competitors, rounds: [[36, 109]], startedAt: getStartTime(1) });
  builder.addMatch({ game: hearts, competitors, rounds: [[104, 58]], startedAt: getStartTime(2) });
  builder.addMatch({
    game: rummy,
    competitors,
    rounds: [[515, -20]],
    startedAt: getStartTime(3),
    notes: MARKUP_NOTES,
  });
}

test('the PDF holds the metrics of both charts', async ({ page }) => {
  await openPreview(page, addThreeMatches);
  await tapControl(page, 'tab', 'Stats');

  const text = (await printReport(page)).join(' ');

  expect(text).toContain('3 Played 2 Wins 67% Win rate 70 Average 36 Best');
  expect(text).toContain('Rummy 500 1 1 100% 515 515 Hearts 2 1 50% 70 36');
  expect(text).toContain('1 Mar 2024 Hearts 36 Won 2 Mar 2024 Hearts 104 Lost');
});

test('the PDF prints markup in user text literally', async ({ page }) => {
  await openPreview(page, addThreeMatches);
  await tapControl(page, 'tab', 'Stats');

  const text = (await printReport(page)).join(' ');

  expect(text).toContain(`${MARKUP_NAME} All games · All time`);
  expect(text).toContain(`3 Mar 2024 Rummy 500 ${MARKUP_NOTES} 515 Won`);
  expect(text).toContain(`1 ${MARKUP_NAME} 3 2 67% 2 Ben 3 1 33%`);
});

test('a table that runs over several pages continues intact on each', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'tab', 'Stats');
  const playedTiles = page.getByLabel(/^Played( in teams)?: /);
  await expect(playedTiles).toHaveCount(2);
  const [ownCount, teamCount] = (await playedTiles.allTextContents()).map((text) => parseInt(text));

  const pages = await printReport(page);

  const tablePages = pages.filter((pageText) => / (Won|Lost)\b/.test(pageText));
  expect(tablePages.length).toBeGreaterThan(1);
  for (const pageText of tablePages) expect(pageText).toContain('Date Game Score Result');
  expect(tablePages.join(' ').match(/ (Won|Lost)\b/g)).toHaveLength(ownCount + teamCount);
});

test('a report of 5,000 matches lists only the latest 200', async ({ page }) => {
  await openPreview(page, (builder) => addLargeHistory(builder, 5_000, 4));
  await tapControl(page, 'tab', 'Stats');

  const text = (await printReport(page)).join(' ');

  expect(text).toContain('The latest 200 of 5,000 matches.');
  expect(text.match(/ (Won|Lost)\b/g)).toHaveLength(200);
});

test('a tap on a point of the chart shows its match, which opens', async ({ page }) => {
  await openPreview(page, addThreeMatches);
  await tapControl(page, 'tab', 'Stats');

  await page.getByRole('img', { name: /^Scores over time/ }).tap({ position: { x: 40, y: 150 } });
  await tapButton(page, 'Open match: Won with 36, Hearts, 1 Mar 2024');

  await expect(page.getByRole('heading', { name: `${MARKUP_NAME} wins` })).toBeVisible();
});
