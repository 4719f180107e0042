import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { addLargeHistory } from '../../dev/sample/largeHistory';
import {
  getButton,
  getChecked,
  getControl,
  getHeading,
  getLabelled,
  getText,
  openPreview,
  pickOption,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

const DAY_MS = 24 * 3_600_000;

async function openStats(page, addRecords) {
  await openPreview(page, addRecords);
  await tapControl(page, 'tab', 'Stats');
}

/** Captures the section with its heading at the top of the screen. */
async function saveSection(page, name, title) {
  const heading = getHeading(page, title);
  await heading.evaluate((element) => element.scrollIntoView());
  await saveScrolledScreenshot(name, heading);
}

test('stats without a finished match', async ({ page }) => {
  await openStats(page);
  await saveScreenshot('stats-empty', getHeading(page, 'Finish a match to see statistics.'));
});

test('stats of a family', async ({ page }) => {
  await openStats(page, addFamilyYear);
  await saveScreenshot('stats-overview', getText(page, /^Average and best are of /));
  await saveSection(page, 'stats-games', 'Wins by game');
  await saveSection(page, 'stats-recent-results', 'Form and rivals');
  await saveSection(page, 'stats-in-teams', 'In teams');

  await tapButton(page, /^Rummy 500, Played/);
  await page.getByRole('img', { name: /^Scores over time/ }).click({ position: { x: 120, y: 40 } });
  await expect(getButton(page, 'Game: Rummy 500')).toBeVisible();
  await saveScreenshot('stats-one-game', getButton(page, /^Open match: .*, Rummy 500, /));
  await tapButton(page, /^Open match/);
  await saveSection(page, 'stats-running-totals', 'Running totals');
  await tapButton(page, 'Back');

  await tapButton(page, /^Player or team/);
  await saveScreenshot('stats-pick-competitor', getHeading(page, 'Pick a player or team'));
  await tapControl(page, 'radio', 'Ana & Ben');
  await saveScreenshot('stats-no-results', getHeading(page, 'No matches for these filters'));
  await tapButton(page, 'Clear filters');
  await tapButton(page, /^Period/);
  await saveScreenshot('stats-pick-period', getHeading(page, 'Period'));
  await tapControl(page, 'radio', 'Pick dates…');
  await saveScreenshot('stats-pick-dates', getHeading(page, 'Pick dates'));
  await tapButton(page, 'Cancel');

  await tapControl(page, 'radio', 'Rankings');
  await saveScreenshot('stats-rankings-teams', getButton(page, /^1st, \w+ & \w+, \d+ wins/));
  await pickOption(page, /^Rank:/, 'Players');
  await saveScreenshot('stats-rankings', getButton(page, /^1st, \w+, \d+ wins/));
  await tapControl(page, 'radio', 'By rating');
  await saveScreenshot('stats-rankings-rating', getButton(page, /^1st, \w+, rating /));
  await tapControl(page, 'checkbox', 'Include team matches');
  await saveScreenshot(
    'stats-rankings-with-teams',
    getChecked(page, 'checkbox', 'Include team matches'),
  );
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
  await saveScreenshot('stats-one-point', getControl(page, 'img', /^Scores over time: 1 match,/));
  await pickOption(page, /^Player or team/, 'Carla');
  await saveScreenshot(
    'stats-no-scores',
    getText(page, 'These matches were recorded without scores.'),
  );
  await pickOption(page, /^Player or team/, 'Diego');
  await saveScreenshot('stats-only-teams', getText(page, 'Diego has only team matches here.'));
  await pickOption(page, /^Player or team/, 'Femi');
  await saveScreenshot('stats-no-matches', getHeading(page, 'No finished matches yet'));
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
  await saveScreenshot('stats-full', getLabelled(page, 'Best: 384,234'));
  await saveSection(page, 'stats-full-games', 'Figures by game');
  await tapButton(page, /^Open match/);
  await saveSection(page, 'stats-full-running-totals', 'Running totals');
  await tapControl(page, 'checkbox', /^Highlight Kai/);
  await saveScreenshot(
    'stats-full-running-totals-highlight',
    getChecked(page, 'checkbox', /^Highlight Kai/),
  );
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Rankings');
  await saveScreenshot('stats-full-rankings', getText(page, '2 tied'));
  await pickOption(page, /^Rank:/, 'Teams');
  await saveScreenshot(
    'stats-no-team-rankings',
    getHeading(page, 'These matches were played without teams'),
  );
});

test('stats with 5,000 points', async ({ page }) => {
  await openStats(page, (builder) => addLargeHistory(builder, 5_000, 4));
  await saveScreenshot('stats-5000', getLabelled(page, 'Played: 5,000'));
  await pickOption(page, /^Game:/, 'Uno');
  await saveScreenshot(
    'stats-5000-one-game',
    getControl(page, 'img', /^Wins by game: Uno, [\d,]+ wins$/),
  );
});
