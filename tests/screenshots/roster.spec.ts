import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import {
  getButton,
  getChecked,
  getField,
  getHeading,
  getText,
  openPreview,
  pickMenuItem,
  pickOption,
  tapButton,
  tapControl,
} from '../support/preview';
import { LONG_NAME, UNNAMED_SIDES } from '../support/sampleRecords';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

const NOTE = 'New Year at the lake house. Kai went out on the very last tile.';

/** Fails unless the row has moved aside. */
async function swipeRow(page, name) {
  const row = getButton(page, name);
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
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  await page.touchscreen.tap(x + width + 200, y + height / 2);
}

function addIcons({ records: { players } }) {
  ['owl', 'dog', 'cat', 'rocket-launch'].forEach((icon, index) => (players[index].icon = icon));
}

test('empty lists', async ({ page }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Players & Teams');
  await saveScreenshot('players-empty', getHeading(page, 'Add your first player.'));
  await tapControl(page, 'radio', 'Teams');
  await saveScreenshot('teams-empty', getHeading(page, 'Add your first team.'));
  await tapButton(page, 'Archived teams');
  await saveScreenshot('archive-empty', getHeading(page, 'Nothing is archived'));
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Players');
  await tapButton(page, 'Add player');
  await getField(page, 'Name').fill('Ana');
  await tapButton(page, 'Save player');
  await tapButton(page, /^Ana, /);
  await tapButton(page, 'Match history');
  await saveScreenshot('history-empty', getHeading(page, 'No past matches yet'));
});

async function openFamilyRoster(page) {
  await openPreview(page, (builder) => {
    addFamilyYear(builder);
    addIcons(builder);
    builder.addPlayers('ana', 'Bea', LONG_NAME);
    builder.addTeam(builder.records.players.slice(2, 8), 'The Tuesday Night Domino Kings');
  });
  await tapControl(page, 'tab', 'Players & Teams');
}

test('the list of players', async ({ page }) => {
  await openFamilyRoster(page);
  await saveScreenshot('players', getText(page, /^Two players are called “Ana”/));
  await swipeRow(page, /^Bea, /);
  await saveScreenshot('players-swipe', getButton(page, /^Bea, /));
  await tapLastSwipeAction(page, /^Bea, /);
  await saveScreenshot('players-deleted', getText(page, 'Bea deleted'));
  await tapButton(page, 'Merge');
  await saveScreenshot('players-merge', getButton(page, 'Merge and keep Ana'));
});

test('the page of a player', async ({ page }) => {
  await openFamilyRoster(page);
  await getField(page, 'Search players').fill('Max');
  await tapButton(page, /^Maximiliana/);
  await saveScreenshot('player-page-empty', getHeading(page, 'No results yet'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Clear search');
  await tapButton(page, /^Ben, /);
  await saveScreenshot('player-page', getHeading(page, 'Rating over time'));
  await saveScrolledScreenshot('player-page-end', getButton(page, 'Archive'));
  await pickMenuItem(page, 'Merge');
  await saveScreenshot('players-merge-picker', getHeading(page, 'Merge Ben with…'));
  await tapControl(page, 'radio', 'Carla');
  await saveScreenshot('players-merge-rejected', getText(page, /^Both played in the same match/));
});

test('archiving a player', async ({ page }) => {
  await openFamilyRoster(page);
  await tapButton(page, /^Ben, /);
  await tapButton(page, 'Edit');
  await saveScreenshot('players-form', getHeading(page, 'Edit player'));
  await tapButton(page, 'Archive');
  await tapButton(page, 'Add player');
  await getField(page, 'Name').fill('ben');
  await tapButton(page, 'Save player');
  await saveScreenshot('players-form-invalid', getText(page, /^An archived player has this name/));
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Discard');
  await getField(page, 'Search players').fill('Zoe');
  await saveScreenshot('players-no-results', getHeading(page, 'Nothing matches “Zoe”.'));
  await tapButton(page, 'Archived players');
  await saveScreenshot('archive', getHeading(page, 'Archived players'));
});

test('teams', async ({ page }) => {
  await openFamilyRoster(page);
  await tapControl(page, 'radio', 'Teams');
  await saveScreenshot('teams', getButton(page, /^Ana & Ben, \d+ matches/));
  await tapButton(page, /^Ana & Ben, /);
  await expect(getHeading(page, 'Members')).toBeAttached();
  await saveScreenshot('team-page', getText(page, /^\w+ of 4 teams/));
  await tapButton(page, 'Back');
  await getField(page, 'Search teams').fill('Tuesday');
  await tapButton(page, /^The Tuesday/);
  await tapButton(page, 'Edit');
  await saveScreenshot('teams-form', getText(page, 'Members · 6 picked'));
});

test('the tally on the Matches tab', async ({ page }) => {
  await openPreview(page, (builder) => {
    addFamilyYear(builder);
    addIcons(builder);
    const { players, matches } = builder.records;
    const activeMatch = matches.find(({ status }) => status === 'active');
    const competitors = activeMatch.participants.map(({ teamId, playerId, memberIds }) =>
      teamId ? { id: teamId, memberIds } : { id: playerId },
    );
    const game = { ...activeMatch.ruleSnapshot, id: activeMatch.gameId };
    for (const winnerSeat of [0, 1, 0])
      builder.addMatch({ game, competitors, winnerSeats: [winnerSeat] });
    const forfeit = builder.addMatch({ game, competitors: players.slice(4, 6), winnerSeats: [1] });
    forfeit.isForfeit = true;
  });
  await saveScreenshot('matches-tab-tally', getText(page, /(Tonight|Today) \d–\d/));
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
      competitors: UNNAMED_SIDES,
      status: 'active',
    });
  });
  await saveScreenshot('matches-tab-running', getText(page, 'Alba (left)'));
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
  await saveScreenshot('history', getField(page, 'Search games, players, notes'));
  await getField(page, 'Search games, players, notes').fill('lake');
  await saveScreenshot('history-search', getText(page, NOTE));
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Player: All players');
  await saveScreenshot('history-player-picker', getChecked(page, 'radio', 'All players'));
  await tapControl(page, 'radio', 'Ana');
  await pickOption(page, 'Game: All games', 'Partner dominoes');
  await saveScreenshot('history-filtered', getButton(page, 'Game: Partner dominoes'));
  await pickOption(page, 'Period: All time', 'Pick dates…');
  await saveScreenshot('history-dates', getHeading(page, 'Pick dates'));
  await tapButton(page, 'Cancel');
  await pickOption(page, 'Period: All time', 'Today');
  await saveScreenshot('history-no-results', getHeading(page, 'No matches for these filters'));
});
