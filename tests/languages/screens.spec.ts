import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { translate } from '../../src/translations/translate';
import {
  getMessage,
  saveScreen,
  saveScreenPages,
  tapGame,
  tapMessage,
} from '../support/languagePreview';
import { applyLocale, createMessagePattern } from '../support/locales';
import {
  chooseFile,
  getChecked,
  getText,
  loadPreview,
  openPreview,
  tapButton,
  tapKeys,
  tapLocator,
} from '../support/preview';
import { KNOCKOUT_WITH_THIRD_PLACE, playConflictingKnockout } from '../support/sampleRecords';
import { addPairs, addSheetMatch } from '../support/sheetMatches';

const SHEET_CSV = 'Fecha;Mia;Noé;Omar\n04/03/2025;1.250;860;\n11/03/2025;940;1.115;705\n';

test.beforeEach(({ locale }) => applyLocale(locale));

test('a first launch', async ({ page }) => {
  await loadPreview(page);
  await tapMessage(page, 'auth.signIn');
  await saveScreenPages('welcome', page.getByRole('alert').first(), 2);
  await tapMessage(page, 'settings.language.current');
  await saveScreen('welcome-language', getMessage(page, 'settings.language.system', 'radio'));
  await tapMessage(page, 'settings.language.system', 'radio');
  await tapMessage(page, 'auth.signUp');
  await saveScreen('sign-up', getMessage(page, 'auth.createAccount'));
  await tapMessage(page, 'common.back');
  await tapMessage(page, 'auth.startScoring');
  await saveScreen('empty-matches', getMessage(page, 'matches.tab.emptyTitle'));
  for (const [tab, key] of [
    ['Players', 'players.players.emptyTitle'],
    ['Stats', 'stats.emptyTitle'],
    ['Settings', 'settings.guest.message'],
  ]) {
    await tapMessage(page, `common.tabs.${tab}`, 'tab');
    await saveScreen(`empty-${tab.toLowerCase()}`, getMessage(page, key));
  }
});

test('a match from its setup to its picture', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await saveScreenPages('matches', getMessage(page, 'matches.tab.recent'), 2);
  await tapMessage(page, 'matches.tab.newMatch');
  await saveScreenPages('new-match', getMessage(page, 'matches.new.seats'), 2);
  await tapMessage(page, 'matches.new.recordResult');
  await saveScreen('new-match-result', getMessage(page, 'matches.record.save'));
  await tapButton(page, createMessagePattern('matches.record.date'));
  await saveScreen('new-match-calendar', getMessage(page, 'common.calendar.pickDate'));
  await page.reload();
  await tapButton(page, new RegExp(`${translate('matches.roundNumber', { number: 6 })}$`));
  await tapMessage(page, 'common.moreActions');
  await saveScreen('live-menu', getMessage(page, 'matches.live.abandon'));
  await tapMessage(page, 'matches.live.editMatch');
  await saveScreen('edit-match', getMessage(page, 'matches.edit.save'));
  await tapMessage(page, 'common.back');
  await saveScreen('live', getMessage(page, 'matches.live.addRound', 'button'));
  await tapMessage(page, 'matches.live.addRound');
  await tapKeys(page, '45');
  await saveScreen('live-entry', getChecked(page, 'radio', /: 45$/));
  await tapMessage(page, 'matches.entry.save');
  await saveScreen('live-finish', getMessage(page, 'matches.finish.changeWinner'));
  await tapMessage(page, 'matches.finish.changeWinner');
  await saveScreen('live-winner', getMessage(page, 'matches.choice.pickWinner'));
  await tapMessage(page, 'matches.live.finish');
  await saveScreenPages('detail', getMessage(page, 'matches.detail.rematch'), 2);
  await tapMessage(page, 'matches.detail.share');
  await saveScreen('share-match', getMessage(page, 'share.sharePicture'));
});

test('the score sheets', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Eva', 'Femi', 'Gus', 'Hana');
    const pairs = addPairs(builder);
    addSheetMatch(builder, { game: 'spades', competitors: pairs, hands: ['2/4 3/3 | nil/0 4/6'] });
    for (const key of ['yahtzee', 'scrabble', 'catan', 'hearts'])
      builder.addMatch({ game: builder.addGame(key), competitors, status: 'active' });
  });
  for (const [gameKey, buttonKey] of [
    ['yahtzee', 'categories.cell'],
    ['scrabble', 'matches.entry.keys.backspace'],
    ['catan', 'matches.counter.otherAmount'],
  ]) {
    await tapGame(page, gameKey);
    await saveScreen(`sheet-${gameKey}`, getMessage(page, buttonKey, 'button'));
    await page.reload();
  }
  await tapGame(page, 'hearts');
  await tapMessage(page, 'matches.live.addRound');
  await saveScreen('sheet-hearts', getMessage(page, 'matches.entry.moonLabel', 'button'));
  await page.reload();
  await tapGame(page, 'spades');
  await saveScreen('sheet-spades', getMessage(page, 'bids.enterBids', 'button'));
  await tapMessage(page, 'bids.enterBids');
  await saveScreen('sheet-spades-bids', getMessage(page, 'bids.blindNil', 'button'));
});

test('championships', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapMessage(page, 'matches.tab.championships', 'radio');
  await saveScreen('championships', getMessage(page, 'championships.list.underWay'));
  await tapButton(page, /^Family Cup/);
  const getView = (view) => getChecked(page, 'radio', translate(`championships.views.${view}`));
  await saveScreen('championship-standings', getView('standings'));
  await tapMessage(page, 'championships.views.fixtures', 'radio');
  await saveScreen('championship-fixtures', getView('fixtures'));
  await tapMessage(page, 'common.moreActions');
  await saveScreen('championship-menu', getMessage(page, 'championships.menu.delete'));
  await tapMessage(page, 'championships.board.open');
  await saveScreen('championship-board', getMessage(page, 'championships.board.close', 'button'));
  await tapMessage(page, 'championships.board.close');
  await tapMessage(page, 'common.back');
  await tapButton(page, /^Holiday Knockout/);
  await saveScreen('championship-bracket', getView('bracket'));
  await tapMessage(page, 'common.back');
  await tapMessage(page, 'matches.tab.newChampionship');
  await saveScreenPages('championship-new', getMessage(page, 'championships.form.create'), 4);
});

test('the conflicts of a championship', async ({ page }) => {
  await openPreview(page, (builder) => {
    const championship = builder.addChampionship({
      game: builder.addGame('dominoes'),
      entrants: builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego'),
      format: KNOCKOUT_WITH_THIRD_PLACE,
    });
    playConflictingKnockout(builder, championship);
  });
  const getConflictText = (key) => getMessage(page, `championships.conflicts.${key}`);
  await tapMessage(page, 'matches.tab.championships', 'radio');
  await tapButton(page, /^Family Cup/);
  await saveScreen('conflicts', getConflictText('duplicate.notice'));
  const name = translate('championships.conflicts.review');
  await tapLocator(page.getByRole('button', { name }).first());
  await saveScreen('conflict-duplicate', getConflictText('duplicate.title'));
  await tapMessage(page, 'championships.conflicts.duplicate.keepLabel');
  await tapMessage(page, 'championships.conflicts.review');
  await saveScreen('conflict-entrants', getConflictText('wrong_entrants.title'));
});

test('the history of a family', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapMessage(page, 'matches.tab.seeAll');
  await saveScreen('history', getMessage(page, 'history.search', 'textbox'));
});

test('players', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapMessage(page, 'common.tabs.Players', 'tab');
  await saveScreen('players', getMessage(page, 'players.players.search', 'textbox'));
  await tapButton(page, /^Ana,/);
  await saveScreenPages('player', getMessage(page, 'players.page.ratingOverTime'), 4);
  await tapMessage(page, 'common.back');
  await tapMessage(page, 'players.players.add');
  await saveScreen('player-form', page.getByTestId('sheet').getByRole('textbox'));
});

test('games', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapMessage(page, 'common.tabs.Games', 'tab');
  await saveScreen('games', getMessage(page, 'games.sections.own'));
  await tapGame(page, 'spades');
  await saveScreen('game', getMessage(page, 'games.howScored'));
  await tapMessage(page, 'games.edit');
  await saveScreenPages('game-editor', getMessage(page, 'games.editor.save'), 4);
  const [firstTile, lastTile] = await Promise.all(
    ['rounds', 'categories'].map((kind) =>
      getMessage(page, `games.editor.sheets.${kind}`, 'radio').boundingBox(),
    ),
  );
  expect(lastTile.y, 'the score sheets fit one row').toBe(firstTile.y);
});

test('stats', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapMessage(page, 'common.tabs.Stats', 'tab');
  await saveScreenPages('stats', getMessage(page, 'stats.scores.title'), 6);
  await tapMessage(page, 'stats.yearInReview');
  await saveScreen('share-year', getMessage(page, 'share.titles.year', 'heading'));
  await tapMessage(page, 'common.back');
  await tapMessage(page, 'stats.rankings.title', 'radio');
  await saveScreen('rankings', getMessage(page, 'stats.rankings.byRating', 'radio'));
  await tapMessage(page, 'stats.rankings.share');
  await saveScreen('share-rankings', getMessage(page, 'share.titles.rankings', 'heading'));
});

test('from Settings to an import', async ({ page }) => {
  await openPreview(page);
  await tapMessage(page, 'common.tabs.Settings', 'tab');
  await saveScreenPages('settings', getMessage(page, 'settings.signOut.action'), 3);
  await tapMessage(page, 'settings.deletion.action');
  await saveScreen('settings-deletion', getMessage(page, 'settings.deletion.title'));
  await tapMessage(page, 'common.cancel');
  await tapMessage(page, 'transfer.import.title');
  await saveScreen('import', getMessage(page, 'transfer.start.title'));
  await chooseFile(getMessage(page, 'transfer.choose', 'button'), 'a.csv', SHEET_CSV);
  await saveScreenPages(
    'import-preview',
    getText(page, translate('transfer.preview.found', { count: 2 })),
    3,
  );
});

test('from no backup to a restore', async ({ page }) => {
  await openPreview(page, (builder) => builder.addPlayers('Ana', 'Ben'));
  await tapMessage(page, 'common.tabs.Settings', 'tab');
  await tapButton(page, createMessagePattern('settings.backups.restore'));
  await saveScreen('backups-empty', getMessage(page, 'settings.backups.emptyTitle'));
  await tapMessage(page, 'settings.backups.create');
  await tapButton(page, /kB$/);
  const field = getMessage(page, 'settings.restore.field', 'textbox');
  await field.fill(translate('settings.restore.word'));
  await saveScreen('restore-confirm', field);
  await tapMessage(page, 'settings.restore.confirm');
  await saveScreen('restore-done', getMessage(page, 'settings.restore.doneTitle'));
  await tapMessage(page, 'common.done');
  await saveScreen('backups', getMessage(page, 'settings.backups.preRestore'));
});
