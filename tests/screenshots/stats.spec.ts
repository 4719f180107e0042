import { test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { addLargeHistory } from '../../dev/sample/largeHistory';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

const DAY_MS = 24 * 3_600_000;

async function openStats(page, addRecords) {
  await openPreview(page, addRecords);
  await tapControl(page, 'tab', 'Stats');
  await getControl(page, 'button', /^(Export report|Start a match)$/).waitFor();
}

async function pickOption(page, chipName, optionName) {
  await tapButton(page, chipName);
  await tapControl(page, 'radio', optionName);
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('stats without a finished match', async ({ page }) => {
  await openStats(page);
  await saveScreenshot(page, 'stats-empty');
});

test('stats of a family', async ({ page }) => {
  await openStats(page, addFamilyYear);
  await saveScreenshot(page, 'stats-overview');
  await scrollToHeading(page, 'Wins by game');
  await saveScreenshot(page, 'stats-games');
  await scrollToHeading(page, 'Form and rivals');
  await saveScreenshot(page, 'stats-recent-results');
  await scrollToHeading(page, 'In teams');
  await saveScreenshot(page, 'stats-in-teams');

  await tapButton(page, /^Rummy 500, Played/);
  await page.getByRole('img', { name: /^Scores over time/ }).click({ position: { x: 120, y: 40 } });
  await saveScreenshot(page, 'stats-one-game');
  await tapButton(page, /^Open match/);
  await scrollToHeading(page, 'Running totals');
  await saveScreenshot(page, 'stats-running-totals');
  await tapButton(page, 'Back');

  await tapButton(page, /^Player or team/);
  await saveScreenshot(page, 'stats-pick-competitor');
  await tapControl(page, 'radio', 'Ana & Ben');
  await saveScreenshot(page, 'stats-no-results');
  await tapButton(page, 'Clear filters');
  await tapButton(page, /^Period/);
  await saveScreenshot(page, 'stats-pick-period');
  await tapControl(page, 'radio', 'Pick dates…');
  await saveScreenshot(page, 'stats-pick-dates');
  await tapButton(page, 'Cancel');

  await tapControl(page, 'radio', 'Rankings');
  await saveScreenshot(page, 'stats-rankings-teams');
  await pickOption(page, /^Rank:/, 'Players');
  await saveScreenshot(page, 'stats-rankings');
  await tapControl(page, 'radio', 'By rating');
  await saveScreenshot(page, 'stats-rankings-rating');
  await tapControl(page, 'checkbox', 'Include team matches');
  await saveScreenshot(page, 'stats-rankings-with-teams');
});

test('stats with few matches', async ({ page }) => {
  await openStats(page, (builder) => {
    const [ana, ben, carla, diego, eva] = builder.addPlayers(
      'Ana',
      'Ben',
      'Carla',
      'Diego',
      'Eva',
      'Femi',
    );
    const game = builder.addGame('dominoes');
    builder.addMatch({ game, competitors: [ana, ben], rounds: [[105, 105]] });
    builder.addMatch({ game, competitors: [ben, carla], winnerSeats: [] });
    const competitors = [builder.addTeam([diego, eva]), builder.addTeam([ana, ben])];
    builder.addMatch({ game, competitors, rounds: [[110, 64]] });
  });
  await saveScreenshot(page, 'stats-one-point');
  await pickOption(page, /^Player or team/, 'Carla');
  await saveScreenshot(page, 'stats-no-scores');
  await pickOption(page, /^Player or team/, 'Diego');
  await saveScreenshot(page, 'stats-only-teams');
  await pickOption(page, /^Player or team/, 'Femi');
  await saveScreenshot(page, 'stats-no-matches');
});

test('stats with long names, ties and extreme totals', async ({ page }) => {
  await openStats(page, (builder) => {
    const competitors = builder.addPlayers(
      'Alexandrina Oyelaran-Whitfield',
      ...'Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena'.split(' '),
    );
    const name = 'The long game that the cousins invented during one very rainy summer holiday';
    const game = builder.addGame({ name, winRule: 'highest_open_ended', allowNegative: true });
    for (const [index, bias] of [-300, 400, -100, 900].entries()) {
      const rounds = Array.from({ length: index === 3 ? 500 : 200 }, () =>
        competitors.map(
          (_, seat) => builder.random.getInteger(-3000, 3000) + (seat === 0 ? bias : 0),
        ),
      );
      const startedAt = builder.context.now - (6 - index) * DAY_MS;
      builder.addMatch({
        game,
        competitors,
        rounds,
        startedAt,
        winnerSeats: index < 2 ? [0, 1] : [0, 1, 2, 3, 4],
      });
    }
  });
  await saveScreenshot(page, 'stats-full');
  await scrollToHeading(page, 'Figures by game');
  await saveScreenshot(page, 'stats-full-games');
  await tapButton(page, /^Open match/);
  await scrollToHeading(page, 'Running totals');
  await saveScreenshot(page, 'stats-full-running-totals');
  await tapControl(page, 'checkbox', /^Highlight Kai/);
  await saveScreenshot(page, 'stats-full-running-totals-highlight');
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Rankings');
  await saveScreenshot(page, 'stats-full-rankings');
  await pickOption(page, /^Rank:/, 'Teams');
  await saveScreenshot(page, 'stats-no-team-rankings');
});

test('stats with 5,000 points', async ({ page }) => {
  await openStats(page, (builder) => addLargeHistory(builder, 5_000, 4));
  await saveScreenshot(page, 'stats-5000');
  await pickOption(page, /^Game:/, 'Uno');
  await saveScreenshot(page, 'stats-5000-one-game');
});
