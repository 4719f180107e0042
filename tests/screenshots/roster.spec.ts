import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

const LONG_NAME = 'Maximiliana Oyelaran-Whitfield';
const NOTE = 'New Year at the lake house. Kai went out on the very last tile.';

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
  for (let offset = 30; offset < 260; offset += 20) await dispatchTouch('touchMove', offset);
  await dispatchTouch('touchEnd', 0);
  await expect.poll(async () => (await row.boundingBox()).x).toBeLessThan(x - 100);
}

// Swipe actions are hidden from the accessibility tree, so this taps beside the displaced row.
async function tapLastSwipeAction(page, name) {
  const { x, y, width, height } = await getControl(page, 'button', name).boundingBox();
  await page.touchscreen.tap(x + width + 200, y + height / 2);
}

function addIcons({ records: { players } }) {
  ['owl', 'dog', 'cat', 'rocket-launch'].forEach((icon, index) => (players[index].icon = icon));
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
  await tapControl(page, 'radio', 'Players');
  await tapButton(page, 'Add player');
  await fillField(page, 'Name', 'Ana');
  await tapButton(page, 'Save player');
  await tapButton(page, /^Ana, /);
  await tapButton(page, 'Match history');
  await expect(page.getByText('No past matches yet')).toBeVisible();
  await saveScreenshot(page, 'history-empty');
});

test('players and teams', async ({ page }) => {
  await openPreview(page, (builder) => {
    addFamilyYear(builder);
    addIcons(builder);
    builder.addPlayers('ana', 'Bea', LONG_NAME);
    builder.addTeam(builder.records.players.slice(2, 8), 'The Tuesday Night Domino Kings');
  });
  await tapControl(page, 'tab', 'Players & Teams');
  await saveScreenshot(page, 'players');
  await swipeRow(page, /^Bea, /);
  await saveScreenshot(page, 'players-swipe');
  await tapLastSwipeAction(page, /^Bea, /);
  await expect(page.getByText('Bea deleted')).toBeVisible();
  await saveScreenshot(page, 'players-deleted');
  await tapButton(page, 'Merge');
  await saveScreenshot(page, 'players-merge');
  await tapButton(page, 'Merge and keep Ana');
  await fillField(page, 'Search players', 'Max');
  await tapButton(page, /^Maximiliana/);
  await expect(page.getByText('No results yet')).toBeVisible();
  await saveScreenshot(page, 'player-page-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Clear search');
  await tapButton(page, /^Ben, /);
  await expect(page.getByText('Rating over time')).toBeVisible();
  await saveScreenshot(page, 'player-page');
  await getControl(page, 'button', 'Archive').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'player-page-end');
  await tapButton(page, 'More actions');
  await tapButton(page, 'Merge');
  await saveScreenshot(page, 'players-merge-picker');
  await tapControl(page, 'radio', 'Carla');
  await saveScreenshot(page, 'players-merge-rejected');
  await tapButton(page, 'Cancel');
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
  await tapButton(page, /^Ana & Ben, /);
  await expect(page.getByRole('heading', { name: 'Members' })).toBeAttached();
  await saveScreenshot(page, 'team-page');
  await tapButton(page, 'Back');
  await fillField(page, 'Search teams', 'Tuesday');
  await tapButton(page, /^The Tuesday/);
  await tapButton(page, 'Edit');
  await saveScreenshot(page, 'teams-form');
});

test('the Matches tab', async ({ page }) => {
  await openPreview(page, (builder) => {
    addFamilyYear(builder);
    addIcons(builder);
    const { players, matches } = builder.records;
    const running = matches.find(({ status }) => status === 'active');
    const competitors = running.participants.map(({ teamId, playerId, memberIds }) =>
      teamId ? { id: teamId, memberIds } : { id: playerId },
    );
    const game = { ...running.ruleSnapshot, id: running.gameId };
    for (const winnerSeat of [0, 1, 0])
      builder.addMatch({ game, competitors, winnerSeats: [winnerSeat] });
    const forfeit = builder.addMatch({ game, competitors: players.slice(4, 6), winnerSeats: [1] });
    forfeit.isForfeit = true;
  });
  await expect(page.getByText(/(Tonight|Today) \d–\d/)).toBeVisible();
  await saveScreenshot(page, 'matches-tab-tally');
});

test('running matches of every kind', async ({ page }) => {
  await openPreview(page, (builder) => {
    const players = builder.addPlayers(LONG_NAME, 'Abel', 'Alba', 'Ana', 'Andy', 'Ben');
    const match = builder.addMatch({
      game: builder.addGame('canasta'),
      competitors: players.slice(0, 4),
      rounds: [[4_210, -350, 980, 15]],
      status: 'active',
    });
    match.participants[2].leftAt = match.startedAt;
    builder.addMatch({
      game: builder.addGame('truco'),
      competitors: ['us', 'them'].map((key) => ({ memberIds: [], label: { key } })),
      status: 'active',
    });
  });
  await expect(page.getByText('Alba (left)')).toBeVisible();
  await saveScreenshot(page, 'matches-tab-running');
});

test('history', async ({ page }) => {
  await openPreview(page, (builder) => {
    addFamilyYear(builder);
    const { games, players } = builder.records;
    const guests = builder.addPlayers(LONG_NAME, 'José', 'Kai', 'Lena');
    const competitors = [...guests, ...players.slice(0, 8)];
    const rounds = [competitors.map((_, seat) => 9_999 - seat)];
    builder.addMatch({ game: games[2], competitors, rounds, notes: NOTE });
    builder.addMatch({ game: games[0], competitors: players.slice(0, 3), status: 'abandoned' });
  });
  await tapButton(page, 'See all');
  await saveScreenshot(page, 'history');
  await fillField(page, 'Search games, players, notes', 'lake');
  await expect(page.getByText(NOTE)).toBeVisible();
  await saveScreenshot(page, 'history-search');
  await tapButton(page, 'Clear search');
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
