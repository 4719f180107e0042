import { test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { addOpenEndedMatch } from '../support/openEndedMatch';
import { openPreview, saveScreenshot, tapButton, tapControl, tapKeys } from '../support/preview';

const RUMMY_ROUNDS = [
  [130, 25, 85, 55],
  [0, 35, 95, 60],
  [55, 80, 125, 40],
  [90, 45, 0, 70],
  [65, -20, 110, 35],
];

test('first match', async ({ page }) => {
  await openPreview(page);
  await saveScreenshot(page, 'matches-empty');
  await tapButton(page, 'New match');
  await tapButton(page, 'Start match');
  await saveScreenshot(page, 'new-match-empty');
  await tapButton(page, 'New player');
  await tapButton(page, 'Save player');
  await saveScreenshot(page, 'new-match-player-invalid');
  await page.getByLabel('Name', { exact: true }).fill('Ana');
  await tapButton(page, 'Add another');
  await saveScreenshot(page, 'new-match-next-player');
});

test('matches tab and new match', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await saveScreenshot(page, 'matches');
  await tapButton(page, 'New match');
  await saveScreenshot(page, 'new-match-teams');
  await tapButton(page, 'Pick players');
  await tapControl(page, 'checkbox', 'Ana');
  await tapControl(page, 'checkbox', 'Carla');
  await saveScreenshot(page, 'new-match-team-form');
  await tapButton(page, 'Cancel');
  await saveScreenshot(page, 'discard-changes');
  await tapButton(page, 'Discard');
  await tapControl(page, 'radio', 'Individual');
  await saveScreenshot(page, 'new-match');
  await tapButton(page, /Change game$/);
  await saveScreenshot(page, 'new-match-games');
  await page.getByLabel('Search games').fill('Hearts');
  await tapControl(page, 'radio', 'Hearts');
  await tapButton(page, 'Record a past result');
  await page
    .getByLabel(/^Score of/)
    .first()
    .fill('36');
  await saveScreenshot(page, 'new-match-past-result');
  await tapButton(page, /^Date/);
  await saveScreenshot(page, 'new-match-past-date');
});

test('live match to its result', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
    builder.addMatch({
      game: builder.addGame('rummy500'),
      competitors,
      rounds: RUMMY_ROUNDS,
      status: 'active',
    });
  });
  await tapButton(page, /^Rummy 500/);
  await saveScreenshot(page, 'live-4');
  await tapButton(page, 'Add round 6');
  await tapKeys(page, '45/12+11+7');
  await saveScreenshot(page, 'live-entry');
  await tapKeys(page, '/105');
  await tapButton(page, 'Save round');
  await saveScreenshot(page, 'live-finish');
  await tapButton(page, 'Change winner');
  await saveScreenshot(page, 'live-change-winner');
  await tapButton(page, 'Keep playing');
  await saveScreenshot(page, 'live-end-reached');
  await tapButton(page, 'More actions');
  await saveScreenshot(page, 'live-menu');
  await tapButton(page, 'Finish match');
  await tapButton(page, 'Finish match');
  await saveScreenshot(page, 'detail');
  await tapButton(page, 'Add notes');
  await page.getByLabel('Notes', { exact: true }).fill('Carla went out with a run of seven.');
  await saveScreenshot(page, 'detail-notes');
  await tapButton(page, 'Save notes');
  await saveScreenshot(page, 'detail-rounds');
  await tapButton(page, 'More actions');
  await saveScreenshot(page, 'detail-menu');
  await tapButton(page, 'Delete match');
  await saveScreenshot(page, 'matches-undo');
});

test('live match of two teams', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapButton(page, /Round 6$/);
  await saveScreenshot(page, 'live-2');
  await tapButton(page, 'Add round 6');
  await tapKeys(page, '5±');
  await tapButton(page, 'Save round');
  await saveScreenshot(page, 'live-entry-invalid');
});

test('live match of six before its first round', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego', 'Eva', 'Femi');
    builder.addMatch({ game: builder.addGame('hearts'), competitors, status: 'active' });
  });
  await tapButton(page, /^Hearts/);
  await saveScreenshot(page, 'live-6-empty');
  await tapButton(page, 'Add round 1');
  await tapKeys(page, '13/5');
  await tapButton(page, 'Save round');
  await saveScreenshot(page, 'live-entry-warning');
  await tapButton(page, 'Save anyway');
  await saveScreenshot(page, 'live-6');
});

test('live match of twelve with long names and totals', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers(
      'Maximiliana Oyelaran-Whitfield',
      ...'Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena'.split(' '),
    );
    const rounds = Array.from({ length: 25 }, () =>
      competitors.map((_, seat) => [-50, 5000][seat] ?? builder.random.getInteger(0, 90)),
    );
    addOpenEndedMatch(builder, competitors, rounds);
  });
  await saveScreenshot(page, 'matches-12');
  await tapButton(page, /^Marathon/);
  await saveScreenshot(page, 'live-12');
  await tapButton(page, /^Kai, total/);
  await saveScreenshot(page, 'live-12-entry');
});
