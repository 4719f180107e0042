import { expect, test } from '@playwright/test';
import { addFixtureMatch, getProgress, playFixtures } from '../../dev/sample/championships';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { getTemplate } from '../../src/domain/games/templates';
import { getGameName } from '../../src/formatters/gameText';
import { MESSAGES, translate } from '../../src/translations/translate';
import { getLocale } from '../../src/domain/currentLocale';
import { findTruncatedTexts } from '../support/accessibility';
import { applyLocale, createMessagePattern } from '../support/locales';
import {
  getControl,
  openPreview,
  saveScreenshot,
  tapButton,
  tapControl,
  tapKeys,
  tapLocator,
} from '../support/preview';
import { addPairs, addSheetMatch } from '../support/sheetMatches';

const SHEET_CSV = 'Fecha;Mia;Noé;Omar\n04/03/2025;1.250;860;\n11/03/2025;940;1.115;705\n';

test.beforeEach(({ locale }) => applyLocale(locale));

function tapMessage(page, key, role = 'button') {
  return tapControl(page, role, new RegExp(`${createMessagePattern(key).source}$`));
}

function tapGame(page, key) {
  return tapButton(page, new RegExp(`^${getGameName(getTemplate(key))},`));
}

/** Fails if a message without placeholders is cut off. A user's own text may be. */
async function saveScreen(page, name) {
  await saveScreenshot(page, name);
  const messages = JSON.stringify(MESSAGES[getLocale().language]);
  const texts = await page.evaluate(findTruncatedTexts);
  expect
    .soft(
      texts.filter((text) => messages.includes(JSON.stringify(text))),
      name,
    )
    .toEqual([]);
}

async function saveScrolled(page, name, pageCount) {
  await page.mouse.move(160, 400);
  for (let number = 1; number <= pageCount; number++) {
    await saveScreen(page, `${name}-${number}`);
    await page.mouse.wheel(0, 440);
  }
}

async function saveAfterTap(page, key, name, role) {
  await tapMessage(page, key, role);
  await saveScreen(page, name);
}

test('welcome and the empty tabs', async ({ page }) => {
  await page.goto('/');
  await tapMessage(page, 'auth.signIn');
  await saveScrolled(page, 'welcome', 2);
  await saveAfterTap(page, 'settings.language.current', 'welcome-language');
  await tapMessage(page, 'settings.language.system', 'radio');
  await saveAfterTap(page, 'auth.signUp', 'sign-up');
  await tapMessage(page, 'common.back');
  await saveAfterTap(page, 'auth.startScoring', 'empty-matches');
  for (const tab of ['Players', 'Stats', 'Settings'])
    await saveAfterTap(page, `common.tabs.${tab}`, `empty-${tab.toLowerCase()}`, 'tab');
});

test('a match from its setup to its picture', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await saveScrolled(page, 'matches', 2);
  await tapMessage(page, 'matches.tab.newMatch');
  await saveScrolled(page, 'new-match', 2);
  await saveAfterTap(page, 'matches.new.recordResult', 'new-match-result');
  await tapButton(page, createMessagePattern('matches.record.date'));
  await saveScreen(page, 'new-match-calendar');
  await page.reload();
  await tapButton(page, new RegExp(`${translate('matches.roundNumber', { number: 6 })}$`));
  await saveAfterTap(page, 'common.moreActions', 'live-menu');
  await saveAfterTap(page, 'matches.live.editMatch', 'edit-match');
  await saveAfterTap(page, 'common.back', 'live');
  await tapMessage(page, 'matches.live.addRound');
  await tapKeys(page, '45');
  await saveScreen(page, 'live-entry');
  await saveAfterTap(page, 'matches.entry.save', 'live-finish');
  await saveAfterTap(page, 'matches.finish.changeWinner', 'live-winner');
  await tapMessage(page, 'matches.live.finish');
  await saveScrolled(page, 'detail', 2);
  await saveAfterTap(page, 'matches.detail.share', 'share-match');
});

test('the score sheets', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Eva', 'Femi', 'Gus', 'Hana');
    const pairs = addPairs(builder);
    addSheetMatch(builder, { game: 'spades', competitors: pairs, hands: ['2/4 3/3 | nil/0 4/6'] });
    for (const key of ['yahtzee', 'scrabble', 'catan', 'hearts'])
      builder.addMatch({ game: builder.addGame(key), competitors, status: 'active' });
  });
  for (const key of ['yahtzee', 'scrabble', 'catan', 'hearts']) {
    await tapGame(page, key);
    if (key === 'hearts') await tapMessage(page, 'matches.live.addRound');
    await saveScreen(page, `sheet-${key}`);
    await page.reload();
  }
  await tapGame(page, 'spades');
  await saveScreen(page, 'sheet-spades');
  await saveAfterTap(page, 'bids.enterBids', 'sheet-spades-bids');
});

test('championships', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await saveAfterTap(page, 'matches.tab.championships', 'championships', 'radio');
  await tapButton(page, /^Family Cup/);
  await saveScreen(page, 'championship-standings');
  await saveAfterTap(page, 'championships.views.fixtures', 'championship-fixtures', 'radio');
  await saveAfterTap(page, 'common.moreActions', 'championship-menu');
  await saveAfterTap(page, 'championships.board.open', 'championship-board');
  await tapMessage(page, 'championships.board.close');
  await tapMessage(page, 'common.back');
  await tapButton(page, /^Holiday Knockout/);
  await saveScreen(page, 'championship-bracket');
  await tapMessage(page, 'common.back');
  await tapMessage(page, 'matches.tab.newChampionship');
  await saveScrolled(page, 'championship-new', 4);
});

test('the conflicts of a championship', async ({ page }) => {
  await openPreview(page, (builder) => {
    const championship = builder.addChampionship({
      game: builder.addGame('dominoes'),
      entrants: builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego'),
      format: { kind: 'knockout', hasThirdPlaceMatch: true },
    });
    const [semiFinal] = playFixtures(builder, championship);
    semiFinal.deleted = true;
    const [firstFixture, secondFixture] = getProgress(builder, championship).fixtures;
    addFixtureMatch(builder, championship, firstFixture, { rounds: [[88, 102]] });
    const startedAt = builder.context.now;
    addFixtureMatch(builder, championship, secondFixture, { rounds: [[110, 95]], startedAt });
  });
  await tapMessage(page, 'matches.tab.championships', 'radio');
  await tapButton(page, /^Family Cup/);
  await saveScreen(page, 'conflicts');
  const name = translate('championships.conflicts.review');
  await tapLocator(page.getByRole('button', { name }).first());
  await saveScreen(page, 'conflict-duplicate');
  await tapMessage(page, 'championships.conflicts.duplicate.keepLabel');
  await saveAfterTap(page, 'championships.conflicts.review', 'conflict-entrants');
});

test('history, players and games', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await saveAfterTap(page, 'matches.tab.seeAll', 'history');
  await tapMessage(page, 'common.back');
  await saveAfterTap(page, 'common.tabs.Players', 'players', 'tab');
  await tapButton(page, /^Ana,/);
  await saveScrolled(page, 'player', 4);
  await tapMessage(page, 'common.back');
  await saveAfterTap(page, 'players.players.add', 'player-form');
  await tapMessage(page, 'common.cancel');
  await saveAfterTap(page, 'common.tabs.Games', 'games', 'tab');
  await tapGame(page, 'spades');
  await saveScreen(page, 'game');
  await tapMessage(page, 'games.edit');
  await saveScrolled(page, 'game-editor', 4);
  const [firstTile, lastTile] = await Promise.all(
    ['rounds', 'categories'].map((kind) =>
      getControl(page, 'radio', translate(`games.editor.sheets.${kind}`)).boundingBox(),
    ),
  );
  expect(lastTile.y).toBe(firstTile.y);
});

test('stats', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapMessage(page, 'common.tabs.Stats', 'tab');
  await saveScrolled(page, 'stats', 6);
  await saveAfterTap(page, 'stats.yearInReview', 'share-year');
  await tapMessage(page, 'common.back');
  await saveAfterTap(page, 'stats.rankings.title', 'rankings', 'radio');
  await saveAfterTap(page, 'stats.rankings.share', 'share-rankings');
});

test('settings and import', async ({ page }) => {
  await openPreview(page);
  await tapMessage(page, 'common.tabs.Settings', 'tab');
  await saveScrolled(page, 'settings', 3);
  await saveAfterTap(page, 'settings.deletion.action', 'settings-deletion');
  await tapMessage(page, 'common.cancel');
  await saveAfterTap(page, 'transfer.import.title', 'import');
  const chooser = page.waitForEvent('filechooser');
  await tapMessage(page, 'transfer.choose');
  await (
    await chooser
  ).setFiles({ name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET_CSV) });
  await saveScrolled(page, 'import-preview', 3);
});

test('backups and a restore', async ({ page }) => {
  await openPreview(page, (builder) => builder.addPlayers('Ana', 'Ben'));
  await tapMessage(page, 'common.tabs.Settings', 'tab');
  await tapButton(page, createMessagePattern('settings.backups.restore'));
  await page.getByText(translate('settings.backups.emptyTitle')).waitFor();
  await saveScreen(page, 'backups-empty');
  await tapMessage(page, 'settings.backups.create');
  await tapButton(page, /kB$/);
  const field = page.getByLabel(translate('settings.restore.field'));
  await field.fill(translate('settings.restore.word'));
  await saveScreen(page, 'restore-confirm');
  await tapMessage(page, 'settings.restore.confirm');
  await page.getByText(translate('settings.restore.doneTitle')).waitFor();
  await saveScreen(page, 'restore-done');
  await tapMessage(page, 'common.done');
  await page.getByText(translate('settings.backups.preRestore'), { exact: true }).waitFor();
  await saveScreen(page, 'backups');
});
