import { test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { addOpenEndedMatch } from '../support/openEndedMatch';
import {
  getButton,
  getChecked,
  getControl,
  getHeading,
  getText,
  openPreview,
  tapButton,
  tapControl,
  tapKeys,
} from '../support/preview';
import { LONG_NAME } from '../support/sampleRecords';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

const RUMMY_ROUNDS = [
  [130, 25, 85, 55],
  [0, 35, 95, 60],
  [55, 80, 125, 40],
  [90, 45, 0, 70],
  [65, -20, 110, 35],
];

test('first match', async ({ page }) => {
  await openPreview(page);
  await saveScreenshot('matches-empty', getHeading(page, 'No matches yet. Start one.'));
  await tapButton(page, 'New match');
  await tapButton(page, 'Start match');
  await saveScreenshot('new-match-empty', getText(page, 'Pick at least 2 players.'));
  await tapButton(page, 'New player');
  await tapButton(page, 'Save player');
  await saveScreenshot('new-match-player-invalid', getText(page, 'Enter a name.'));
  await page.getByLabel('Name', { exact: true }).fill('Ana');
  await tapButton(page, 'Add another');
  await saveScreenshot('new-match-next-player', getText(page, 'Ana added'));
});

test('a new match of a family', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await saveScreenshot('matches', getButton(page, /^Dominoes, Ana & Ben lead by 24/));
  await tapButton(page, 'New match');
  await saveScreenshot('new-match-teams', getButton(page, 'Remove Carla & Diego'));
  await tapButton(page, 'Pick players');
  await tapControl(page, 'checkbox', 'Ana');
  await tapControl(page, 'checkbox', 'Carla');
  await saveScreenshot('new-match-team-form', getText(page, 'Members · 2 picked'));
  await tapButton(page, 'Cancel');
  await saveScreenshot('discard-changes', getHeading(page, 'Discard your changes?'));
  await tapButton(page, 'Discard');
  await tapControl(page, 'radio', 'Individual');
  await saveScreenshot('new-match', getChecked(page, 'radio', 'Individual'));
  await tapButton(page, /Change game$/);
  await saveScreenshot('new-match-games', getHeading(page, 'Pick a game'));
  await page.getByLabel('Search games').fill('Hearts');
  await tapControl(page, 'radio', 'Hearts');
  await tapButton(page, 'Record a past result');
  await page
    .getByLabel(/^Score of/)
    .first()
    .fill('36');
  await saveScreenshot('new-match-past-result', getHeading(page, / wins$/));
  await tapButton(page, /^Date/);
  await saveScreenshot('new-match-past-date', getHeading(page, 'Pick a date'));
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
  await saveScreenshot('live-4', getButton(page, 'Ana, total 340, 2nd'));
  await tapButton(page, 'Add round 6');
  await tapKeys(page, '45/12+11+7');
  await saveScreenshot('live-entry', getChecked(page, 'radio', 'Points for Ben: 30'));
  await tapKeys(page, '/105');
  await tapButton(page, 'Save round');
  await saveScreenshot('live-finish', getHeading(page, 'Carla wins'));
  await tapButton(page, 'Change winner');
  await saveScreenshot('live-change-winner', getChecked(page, 'checkbox', 'Carla won'));
  await tapButton(page, 'Keep playing');
  await saveScreenshot('live-end-reached', getText(page, 'This match has reached its end.'));
  await tapButton(page, 'More actions');
  await saveScreenshot('live-menu', getButton(page, 'Abandon match'));
  await tapButton(page, 'Finish match');
  await tapButton(page, 'Finish match');
  await saveScreenshot('detail', getControl(page, 'img', /^Running totals over 6 rounds/));
  await tapButton(page, 'Add notes');
  await page.getByLabel('Notes', { exact: true }).fill('Carla went out with a run of seven.');
  await saveScreenshot('detail-notes', getButton(page, 'Save notes'));
  await tapButton(page, 'Save notes');
  await saveScrolledScreenshot('detail-rounds', getButton(page, 'Edit notes'));
  await tapButton(page, 'More actions');
  await saveScreenshot('detail-menu', getButton(page, 'Delete match'));
  await tapButton(page, 'Delete match');
  await saveScreenshot('matches-undo', getText(page, 'Match deleted'));
});

test('live match of two teams', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapButton(page, /Round 6$/);
  await saveScreenshot('live-2', getButton(page, 'Ana & Ben, total 82, leading'));
  await tapButton(page, 'Add round 6');
  await tapKeys(page, '5±');
  await tapButton(page, 'Save round');
  await saveScreenshot('live-entry-invalid', getText(page, 'This game has no negative points.'));
});

test('live match of six before its first round', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego', 'Eva', 'Femi');
    builder.addMatch({ game: builder.addGame('hearts'), competitors, status: 'active' });
  });
  await tapButton(page, /^Hearts/);
  await saveScreenshot('live-6-empty', getText(page, 'Tap a score panel, or add the first round.'));
  await tapButton(page, 'Add round 1');
  await tapKeys(page, '13/5');
  await tapButton(page, 'Save round');
  await saveScreenshot('live-entry-warning', getText(page, /^This round adds up to 18/));
  await tapButton(page, 'Save anyway');
  await saveScreenshot('live-6', getButton(page, 'Ana, total 13, 6th'));
});

test('live match of twelve with long names and totals', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers(
      LONG_NAME,
      ...'Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena'.split(' '),
    );
    const rounds = Array.from({ length: 25 }, () =>
      competitors.map((_, seat) => [-50, 5000][seat] ?? builder.random.getInteger(0, 90)),
    );
    addOpenEndedMatch(builder, competitors, rounds);
  });
  await saveScreenshot('matches-12', getButton(page, /^Marathon, Ben leads by /));
  await tapButton(page, /^Marathon/);
  await saveScreenshot('live-12', getButton(page, 'Ben, total 125,000, leading'));
  await tapButton(page, /^Kai, total/);
  await saveScreenshot('live-12-entry', getChecked(page, 'radio', 'Points for Kai: 0'));
});
