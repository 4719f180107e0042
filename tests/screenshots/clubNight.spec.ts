import { expect, test } from '@playwright/test';
import { drawNextRound, playDrawnRounds, playFixtures } from '../../dev/sample/championships';
import {
  getButton,
  getHeading,
  getLabelled,
  getText,
  openPreview,
  pickMenuItem,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot, saveScrolledScreenshot } from '../support/screenshots';

const NAMES = 'Ana Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena Malik Noor'.split(' ');
const ICONS = ['cat', 'dog', undefined, 'rocket-launch'];
const TELEVISION_VIEWPORT = { width: 1180, height: 664 };

async function openFridayChampionship(page, addChampionship) {
  await openPreview(page, addChampionship);
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /^Friday/);
}

/** Captures the big screen on the run's own display, and on a television. */
async function saveBigScreen(page, name, stateLocator) {
  await expect(getButton(page, 'Leave the big screen')).toBeVisible();
  await saveScreenshot(name, stateLocator);
  const viewport = page.viewportSize();
  await page.setViewportSize(TELEVISION_VIEWPORT);
  await saveScreenshot(`${name}-television`, stateLocator);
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
  await saveScreenshot('championship-names-invalid', getText(page, 'Fix the marked lines first.'));
  await field.fill(text);
  await expect(getText(page, /^A team needs two names/)).toBeHidden();
  await saveScreenshot('championship-names', getHeading(page, '4 new teams · 8 new players'));
  await tapButton(page, 'Add 5 teams');
  await tapControl(page, 'radio', 'Swiss');
  await saveScrolledScreenshot('championship-new-swiss', getText(page, '6 matches in all'));
  await tapButton(page, 'Add tie-break: Most wins');
  await saveScreenshot(
    'championship-new-tie-breaks',
    getButton(page, 'Remove tie-break: Most wins'),
  );
  await tapButton(page, 'Create championship');
  await saveScreenshot('championship-undrawn', getHeading(page, 'No round is drawn yet.'));
  await tapButton(page, 'Draw round 1');
  await saveScreenshot('championship-swiss-round', getText(page, 'Bye, worth a win'));
});

test('rotating partners with entrant changes', async ({ page }) => {
  await openFridayChampionship(page, (builder) => {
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
  await saveScreenshot('championship-rotation', getHeading(page, 'Up next · Round 4'));
  await pickMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-rotation', getText(page, /1\sof\s3\stables\sfinished$/));

  await pickMenuItem(page, 'Entrants');
  await tapButton(page, 'Add a late entrant');
  await saveScreenshot('championship-late-entrant', getHeading(page, 'Add a late entrant'));
  await tapControl(page, 'radio', 'Omar');
  await tapButton(page, 'Ben');
  await tapButton(page, 'Replace');
  await tapControl(page, 'radio', 'Pia');
  await saveScreenshot('championship-replace', getHeading(page, 'Replace Ben?'));
  await tapButton(page, 'Replace with Pia');
  await tapButton(page, 'Carla');
  await saveScreenshot('championship-entrant-menu', getButton(page, 'Withdraw'));
  await tapButton(page, 'Withdraw');
  await saveScreenshot('championship-withdraw', getHeading(page, 'Withdraw Carla?'));
  await tapButton(page, 'Withdraw Carla');
  await saveScreenshot('championship-entrants', getButton(page, 'Carla, Withdrawn'));
  await tapButton(page, 'Back');
  await tapControl(page, 'radio', 'Standings');
  await saveScrolledScreenshot(
    'championship-rotation-standings',
    getText(page, /^The highest average/),
  );
});

test('Swiss of 64 with long names', async ({ page }) => {
  await openFridayChampionship(page, (builder) => {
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
  await expect(getButton(page, 'Draw round 3')).toBeVisible();
  await saveScreenshot(
    'championship-swiss-standings',
    getLabelled(page, /^1st, Maximiliana .*Buchholz/),
  );
  await pickMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-swiss-64', getText(page, /32\sof\s32\stables\sfinished$/));
});

test('big screen of a series until its end', async ({ page }) => {
  await openFridayChampionship(page, (builder) => {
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
  await pickMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-series', getHeading(page, 'Standings'));
  await tapButton(page, 'End the series');
  await pickMenuItem(page, 'Big screen');

  await saveBigScreen(page, 'big-screen-champion', getHeading(page, 'Ana'));
});

test('live fixture beside a match from another draw', async ({ page }) => {
  await openFridayChampionship(page, (builder) => {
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
  await saveScreenshot(
    'championship-conflict-other-draw',
    getHeading(page, 'Keep it as an ordinary match?'),
  );
  await tapButton(page, 'Keep it in History');
  await tapButton(page, 'Resume match');
  await pickMenuItem(page, 'Big screen');
  await saveBigScreen(page, 'big-screen-match', getText(page, /After\s1\sround$/));
});
