import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

const LONG_NAME = 'Maximiliana Oyelaran-Whitfield';

async function swipeRow(page, name) {
  const row = getControl(page, 'button', name);
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + width - offset, y: y + height / 2 }],
    });
  await dispatchTouch('touchStart', 10);
  for (let offset = 30; offset < 220; offset += 20) await dispatchTouch('touchMove', offset);
  await dispatchTouch('touchEnd', 0);
  await expect.poll(async () => (await row.boundingBox()).x).toBeLessThan(x - 100);
}

// Swipe actions are hidden from the accessibility tree, so this taps beside the displaced row.
async function tapLastSwipeAction(page, name) {
  const { x, y, width, height } = await getControl(page, 'button', name).boundingBox();
  await page.touchscreen.tap(x + width + 180, y + height / 2);
}

function fillField(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

test('empty lists', async ({ page }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Players & Teams');
  await saveScreenshot(page, 'players-empty');
  await tapControl(page, 'radio', 'Teams');
  await saveScreenshot(page, 'teams-empty');
  await tapButton(page, 'Archived teams');
  await saveScreenshot(page, 'archive-empty');
  await tapButton(page, 'Back');
  await tapControl(page, 'tab', 'Games');
  await saveScreenshot(page, 'games-first');
  await tapButton(page, /^Card game, /);
  await tapButton(page, 'Edit rules');
  await tapButton(page, 'Save game');
  await tapButton(page, /^Card game, /);
  await tapButton(page, 'Match history');
  await saveScreenshot(page, 'history-empty');
});

test('players and teams', async ({ page }) => {
  await openPreview(page, (builder) => {
    addFamilyYear(builder);
    builder.addPlayers('ana', 'Bea', LONG_NAME);
    builder.addTeam(builder.records.players.slice(2, 8), 'The Tuesday Night Domino Kings');
  });
  await tapControl(page, 'tab', 'Players & Teams');
  await saveScreenshot(page, 'players');
  await swipeRow(page, /^Bea, /);
  await saveScreenshot(page, 'players-swipe');
  await tapLastSwipeAction(page, /^Bea, /);
  await expect(page.getByText('Bea deleted')).toBeVisible();
  await tapButton(page, 'Merge');
  await saveScreenshot(page, 'players-merge');
  await tapButton(page, 'Merge and keep Ana');
  await tapButton(page, /^Ben, /);
  await saveScreenshot(page, 'players-menu');
  await tapButton(page, 'Merge');
  await saveScreenshot(page, 'players-merge-picker');
  await tapControl(page, 'radio', 'Carla');
  await saveScreenshot(page, 'players-merge-refused');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Ben, /);
  await tapButton(page, 'Edit');
  await saveScreenshot(page, 'players-form');
  await tapButton(page, 'Archive');
  await tapButton(page, 'Add player');
  await fillField(page, 'Name', 'ben');
  await tapButton(page, 'Save player');
  await saveScreenshot(page, 'players-form-invalid');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Discard');
  await fillField(page, 'Search players', 'Zoe');
  await saveScreenshot(page, 'players-no-results');
  await tapButton(page, 'Archived players');
  await saveScreenshot(page, 'archive');
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Teams');
  await saveScreenshot(page, 'teams');
  await fillField(page, 'Search teams', 'Tuesday');
  await tapButton(page, /^The Tuesday/);
  await tapButton(page, 'Edit');
  await saveScreenshot(page, 'teams-form');
});

test('games and the editor', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'tab', 'Games');
  await saveScreenshot(page, 'games');
  await tapButton(page, /^Hearts, /);
  await saveScreenshot(page, 'games-menu');
  await tapButton(page, 'Edit rules');
  await saveScreenshot(page, 'game-editor');
  await getControl(page, 'button', 'Archive').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'game-editor-more-rules');
  await tapButton(page, 'Archive');
  await fillField(page, 'Search games', 'Pishti');
  await saveScreenshot(page, 'games-no-results');
  await tapButton(page, 'Archived games');
  await tapButton(page, /^Hearts, /);
  await saveScreenshot(page, 'archive-games-menu');
  await tapButton(page, 'Bring back');
  await tapButton(page, 'Back');
  await tapButton(page, 'New game');
  await saveScreenshot(page, 'game-editor-new');
  await fillField(page, 'Target score', '0');
  await fillField(page, 'Min per round', '-5');
  await tapButton(page, 'Save game');
  await saveScreenshot(page, 'game-editor-invalid');
});

test('history', async ({ page }) => {
  await openPreview(page, (builder) => {
    addFamilyYear(builder);
    const { games, players } = builder.records;
    const guests = builder.addPlayers(LONG_NAME, 'José', 'Kai', 'Lena');
    const competitors = [...guests, ...players.slice(0, 8)];
    const rounds = [competitors.map((_, seat) => 9_999 - seat)];
    builder.addMatch({ game: games[2], competitors, rounds });
    builder.addMatch({ game: games[0], competitors: players.slice(0, 3), status: 'abandoned' });
  });
  await tapButton(page, 'See all');
  await saveScreenshot(page, 'history');
  await tapButton(page, 'Player: All players');
  await saveScreenshot(page, 'history-player-picker');
  await tapControl(page, 'radio', 'Ana');
  await tapButton(page, 'Game: All games');
  await tapControl(page, 'radio', 'Partner dominoes');
  await saveScreenshot(page, 'history-filtered');
  await tapButton(page, 'Period: All time');
  await tapControl(page, 'radio', 'Pick dates…');
  await saveScreenshot(page, 'history-dates');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Period: All time');
  await tapControl(page, 'radio', 'Today');
  await saveScreenshot(page, 'history-no-results');
});
