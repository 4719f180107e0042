import { expect, test } from '@playwright/test';
import { drawNextRound, playDrawnRounds, playFixtures } from '../../dev/sample/championships';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

const NAMES = 'Ana Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena Malik Noor'.split(' ');
const ICONS = ['cat', 'dog', undefined, 'rocket-launch'];
const TELEVISION_VIEWPORT = { width: 1180, height: 664 };

function getHeading(page, name) {
  return getControl(page, 'heading', name);
}

async function openChampionship(page, addChampionship) {
  await openPreview(page, addChampionship);
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /^Friday/);
}

async function openMenuItem(page, name) {
  await tapButton(page, 'More actions');
  await tapButton(page, name);
}

/** Captures the big screen on the run's own display, and on a television. */
async function saveBigScreen(page, name) {
  await expect(getControl(page, 'button', 'Leave the big screen')).toBeVisible();
  await saveScreenshot(page, name);
  const viewport = page.viewportSize();
  await page.setViewportSize(TELEVISION_VIEWPORT);
  await saveScreenshot(page, `${name}-television`);
  await page.setViewportSize(viewport);
  await tapButton(page, 'Leave the big screen');
}

test('pasted pairs become a Swiss championship', async ({ page }) => {
  await openPreview(page, (builder) => builder.addTeam(builder.addPlayers('Ana', 'Ben')));
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, 'New championship');
  await tapButton(page, 'Type or paste names');
  const field = page.getByLabel('One name per line');
  const text = 'Ana & Ben\nAbel & Bia\nCaio & Dora\nEdu & Flor\nGil & Hugo';
  await field.fill(`${text}\nIris`);
  await tapButton(page, 'Add 5 teams');
  await expect(page.getByText('Fix the marked lines first.')).toBeVisible();
  await saveScreenshot(page, 'championship-names-invalid');
  await field.fill(text);
  await expect(getHeading(page, '4 new teams · 8 new players')).toBeVisible();
  await saveScreenshot(page, 'championship-names');
  await tapButton(page, 'Add 5 teams');
  await tapControl(page, 'radio', 'Swiss');
  await page.getByText('6 matches in all').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'championship-new-swiss');
  await tapButton(page, 'Add tie-break: Most wins');
  await saveScreenshot(page, 'championship-new-tie-breaks');
  await tapButton(page, 'Create championship');
  await expect(getHeading(page, 'No round is drawn yet.')).toBeVisible();
  await saveScreenshot(page, 'championship-undrawn');
  await tapButton(page, 'Draw round 1');
  await expect(page.getByText('Bye, worth a win')).toBeVisible();
  await saveScreenshot(page, 'championship-swiss-round');
});

test('rotating partners with entrant changes', async ({ page }) => {
  await openChampionship(page, (builder) => {
    const entrants = builder.addPlayers(...NAMES);
    for (const [index, icon] of ICONS.entries()) if (icon) entrants[index].icon = icon;
    builder.addPlayers('Omar', 'Pia');
    const championship = builder.addChampionship({
      name: 'Friday Euchre',
      game: builder.addGame('euchre'),
      entrants,
      format: { kind: 'rotation', roundCount: 7 },
    });
    playDrawnRounds(builder, championship, 3, () => ({
      rounds: [builder.random.pickItems([10, builder.random.getInteger(3, 9)], 2)],
    }));
    drawNextRound(builder, championship);
    const results = [{ rounds: [[10, 6]] }, { rounds: [[4, 7]], status: 'active' }];
    playFixtures(builder, championship, 2, (_fixture, index) => results[index]);
  });
  await expect(getHeading(page, 'Up next · Round 4')).toBeVisible();
  await saveScreenshot(page, 'championship-rotation');
  await openMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-rotation');

  await openMenuItem(page, 'Entrants');
  await tapButton(page, 'Add a late entrant');
  await saveScreenshot(page, 'championship-late-entrant');
  await tapControl(page, 'radio', 'Omar');
  await tapButton(page, 'Ben');
  await tapButton(page, 'Replace');
  await tapControl(page, 'radio', 'Pia');
  await expect(getHeading(page, 'Replace Ben?')).toBeVisible();
  await saveScreenshot(page, 'championship-replace');
  await tapButton(page, 'Replace with Pia');
  await tapButton(page, 'Carla');
  await saveScreenshot(page, 'championship-entrant-menu');
  await tapButton(page, 'Withdraw');
  await expect(getHeading(page, 'Withdraw Carla?')).toBeVisible();
  await saveScreenshot(page, 'championship-withdraw');
  await tapButton(page, 'Withdraw Carla');
  await expect(getControl(page, 'button', 'Carla, Withdrawn')).toBeVisible();
  await saveScreenshot(page, 'championship-entrants');
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Standings');
  await page.getByText(/^The highest average/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'championship-rotation-standings');
});

test('Swiss of 64 with long names', async ({ page }) => {
  await openChampionship(page, (builder) => {
    const names = Array.from(
      { length: 64 },
      (_, index) => `Maximiliana Oyelaran-White ${index + 1}`,
    );
    const championship = builder.addChampionship({
      name: 'Friday Open at the Riverside Community Hall',
      game: builder.addGame('dominoes'),
      entrants: builder.addPlayers(...names),
      format: { kind: 'swiss', roundCount: 6 },
      scoring: { tieBreaks: ['buchholz', 'score_difference'] },
    });
    playDrawnRounds(builder, championship, 2);
  });
  await tapControl(page, 'radio', 'Standings');
  await expect(getControl(page, 'button', 'Draw round 3')).toBeVisible();
  await saveScreenshot(page, 'championship-swiss-standings');
  await openMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-swiss-64');
});

test('big screen of a series, during a match and after its end', async ({ page }) => {
  await openChampionship(page, (builder) => {
    const [game, competitors] = [
      builder.addGame('dominoes'),
      builder.addPlayers(...NAMES.slice(0, 4)),
    ];
    const { id } = builder.addChampionship({
      name: 'Friday Series',
      game,
      entrants: competitors,
      format: { kind: 'series' },
    });
    builder.addMatch({ game, competitors, championshipId: id, rounds: [[104, 61, 88, 12]] });
  });
  await openMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-series');
  await tapButton(page, 'End the series');
  await openMenuItem(page, 'Big screen');
  await expect(getHeading(page, 'Ana')).toBeVisible();
  await saveBigScreen(page, 'big-screen-champion');
});

test('big screen of a live match, and a match from another draw', async ({ page }) => {
  await openChampionship(page, (builder) => {
    const entrants = builder.addPlayers(...NAMES.slice(0, 4));
    const game = builder.addGame('dominoes');
    const format = { kind: 'swiss', roundCount: 2 };
    const championship = builder.addChampionship({ name: 'Friday Swiss', game, entrants, format });
    drawNextRound(builder, championship);
    const results = [{ rounds: [[104, 61]] }, { rounds: [[45, 72]], status: 'active' }];
    const [{ fixtureId }] = playFixtures(
      builder,
      championship,
      2,
      (_fixture, index) => results[index],
    );
    const competitors = entrants.slice(0, 2);
    const startedAt = builder.context.now;
    builder.addMatch({
      game,
      competitors,
      startedAt,
      championshipId: championship.id,
      fixtureId,
      rounds: [[30, 20]],
      status: 'active',
    });
  });
  await tapButton(page, 'Review');
  await expect(getHeading(page, 'Keep it as an ordinary match?')).toBeVisible();
  await saveScreenshot(page, 'championship-conflict-other-draw');
  await tapButton(page, 'Keep it in History');
  await tapButton(page, 'Resume match');
  await openMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-match');
});
