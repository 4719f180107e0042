import { expect, test } from '@playwright/test';
import { addCounterEntries, playTurns } from '../../dev/sample/scoreSheetMatches';
import {
  getButton,
  getChecked,
  getControl,
  getLabelled,
  getText,
  openPreview,
  pickMenuItem,
  tapButton,
  tapControl,
  tapKeys,
} from '../support/preview';
import { saveScreenshot } from '../support/screenshots';

const SIMILAR_NAMES = [
  ...['Grandpa Bartholomew', 'Grandma Wilhelmina', 'Grandpa Maximilian', 'Grandma Henrietta'],
  ...['Alexandra', 'Alexander', 'Christopher Robin', 'Christopher Wren'],
  ...['Mary Ann Oyelaran-Whitfield', 'Mary Ann Fitzgerald', 'Uncle Sebastián', 'Uncle Sergio'],
];

function addActiveMatch(builder, gameKey, competitors, rounds = []) {
  return builder.addMatch({
    game: builder.addGame(gameKey),
    competitors,
    rounds,
    status: 'active',
  });
}

async function captureMatch(page, gameName, panelName, screenshotName) {
  await tapButton(page, new RegExp(`^${gameName},`));
  await saveScreenshot(screenshotName, getButton(page, panelName));
}

test('turns', async ({ page }) => {
  await openPreview(page, (builder) => {
    const players = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
    const scrabble = addActiveMatch(builder, 'scrabble', players.slice(0, 2));
    playTurns(builder, scrabble, [31, 16, 22, null, 12, 74, 28, 27, 34]);
    const qwirkle = addActiveMatch(builder, 'qwirkle', players);
    playTurns(builder, qwirkle, [4, 6, 5, 12, 7, 3, 9, 4, 12, 8]);
    const farkle = addActiveMatch(builder, 'farkle', builder.addPlayers(...SIMILAR_NAMES));
    playTurns(builder, farkle, [350, 1250, null, 600, 9000, 500, 50, 800, 750, 0, 650, 550, 1000]);
  });
  await captureMatch(page, 'Qwirkle', /^Carla, total 14.*To play/, 'turns-4');
  await tapButton(page, 'Back');
  await captureMatch(page, 'Farkle', /^Grandma Wilhelmina, total 1,250/, 'turns-12');
  await tapButton(page, 'Back');

  await tapButton(page, /^Scrabble,/);
  await tapKeys(page, '12');
  await tapButton(page, 'Times');
  await tapKeys(page, '3');
  await saveScreenshot('turns-2', getControl(page, 'radio', 'Points for Ben: 36'));
  await tapButton(page, /^Save turn/);
  await pickMenuItem(page, 'Finish match');
  await tapKeys(page, '7');
  await saveScreenshot('turns-closing', getText(page, '153 → 160'));
  await tapButton(page, 'Save');
  await tapButton(page, 'Finish match');
  await page.getByTestId('roundTable').last().scrollIntoViewIfNeeded();
  await saveScreenshot('turns-detail', getLabelled(page, /Closing adjustment”?: /));
});

test('counter', async ({ page }) => {
  await openPreview(page, (builder) => {
    const players = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
    const teams = [builder.addTeam(players.slice(0, 2)), builder.addTeam(players.slice(2))];
    const truco = addActiveMatch(builder, 'truco', teams);
    addCounterEntries(builder, truco, [
      ['a', 3],
      ['b', 6],
      ['a', 3],
      ['b', 1],
      ['a', 3],
    ]);
    const catan = addActiveMatch(builder, 'catan', players);
    addCounterEntries(builder, catan, [
      ['b', 2],
      ['c', 1],
      ['b', 2],
      ['d', 2],
    ]);
    const carcassonne = addActiveMatch(
      builder,
      'carcassonne',
      builder.addPlayers(...SIMILAR_NAMES),
    );
    addCounterEntries(builder, carcassonne, [
      ['a', 12],
      ['b', 104],
      ['d', 9],
    ]);
  });
  await captureMatch(page, 'Truco', 'Ana & Ben, total 9, leading', 'counter-2');
  await tapButton(page, 'Back');
  await captureMatch(page, 'Carcassonne', /^Grandma Wilhelmina, total 104/, 'counter-12');
  await tapButton(page, 'Back');
  await captureMatch(page, 'Catan', 'Ben, total 6, leading', 'counter-4');
  await tapButton(page, /^All \d+ scores/);
  await saveScreenshot('counter-log', getButton(page, 'Edit score: Diego +2, total 4'));
  await tapButton(page, 'Edit score: Diego +2, total 4');
  await saveScreenshot('counter-edit', getControl(page, 'radio', 'Points for Diego: 2'));
});

test('rounds with labels', async ({ page }) => {
  await openPreview(page, (builder) =>
    addActiveMatch(builder, 'fiveCrowns', builder.addPlayers('Ana', 'Ben'), [
      [0, 12],
      [9, 0],
    ]),
  );
  await captureMatch(page, 'Five Crowns', 'Ana, total 9, leading', 'rounds-labels');
});

test('rounds with phases', async ({ page }) => {
  await openPreview(page, (builder) =>
    addActiveMatch(builder, 'phase10', builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego')),
  );
  await tapButton(page, /^Phase 10,/);
  await tapButton(page, 'Add round 1');
  await tapKeys(page, '0/15/45/5');
  await tapControl(page, 'checkbox', 'Ana made phase 1');
  await tapControl(page, 'checkbox', 'Ben made phase 1');
  await saveScreenshot('rounds-phases-entry', getChecked(page, 'checkbox', 'Ben made phase 1'));
  await tapButton(page, 'Save round');
  await saveScreenshot('rounds-phases', getButton(page, 'Ana, total 0, leading, Phase 2'));
});

test('rounds with similar names', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers(...SIMILAR_NAMES);
    const rounds = [1, 2, 3].map((factor) => competitors.map((_, seat) => factor * 5 * seat));
    addActiveMatch(builder, 'uno', competitors, rounds);
  });
  await captureMatch(page, 'Uno', /^Grandma Wilhelmina, total 30/, 'rounds-similar-names');
  await expect(page.getByText(/Henrietta.deals/)).toBeVisible();
  await tapButton(page, /^Grandma Wilhelmina, total/);
  await tapKeys(page, '20+20+50+9+8+7+6');
  await saveScreenshot(
    'rounds-similar-names-entry',
    getControl(page, 'radio', 'Points for Grandma Wilhelmina: 120'),
  );
});
