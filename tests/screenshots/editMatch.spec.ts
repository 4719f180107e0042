import { expect, test } from '@playwright/test';
import {
  getButton,
  getText,
  openPreview,
  pickMenuItem,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScreenshot } from '../support/screenshots';

const RUMMY_ROUNDS = [
  [130, 25, 85, 55],
  [0, 35, 95, 60],
  [55, 80, 125, 40],
  [90, 45, 0, 105],
  [65, -20, 110, null],
];

async function dragSeat(page, fromSeat, toSeat) {
  const handles = page.getByTestId('dragHandle');
  await handles.nth(fromSeat).hover();
  const { x, y, width, height } = await handles.nth(toSeat).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('a match from an edit of its line-up to its corrected result', async ({ page }) => {
  await openPreview(page, (builder) => {
    const players = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego', 'Eva', 'Femi');
    const setup = { game: builder.addGame('rummy500'), competitors: players.slice(0, 4) };
    builder.addMatch({ ...setup, rounds: RUMMY_ROUNDS, status: 'active' });
  });
  await tapButton(page, /^Rummy 500,/);
  await pickMenuItem(page, 'Edit match');
  await tapButton(page, /^Diego, 260/);
  await saveScreenshot('edit-menu', getText(page, 'Mark as left'));
  await tapButton(page, 'Mark as left');
  await tapButton(page, 'Add a player');
  await saveScreenshot('edit-add', getButton(page, 'Add Femi'));
  await tapButton(page, 'Add Eva');
  await saveScreenshot('edit-starting-total', getText(page, 'Starting total of Eva'));
  await tapButton(page, /^165, /);
  await page.getByLabel('Target score').fill('600');
  await saveScreenshot('edit', getText(page, /Joins with 165/));
  await dragSeat(page, 0, 1);
  await expect(page.getByTestId('seats').getByRole('button').first()).toHaveAccessibleName(/^Ben/);
  await tapButton(page, 'Save changes');
  await saveScreenshot('edit-saved', getText(page, 'Match updated'));

  await pickMenuItem(page, 'Finish match');
  await tapButton(page, 'Change winner');
  await tapControl(page, 'checkbox', 'Ana won');
  await saveScreenshot('result-winner', getText(page, 'Ana wins'));
  await tapButton(page, 'Finish match');
  await saveScreenshot('result-detail', getText(page, 'Left early'));
  await pickMenuItem(page, 'Change result');
  await tapControl(page, 'radio', 'Order');
  await tapButton(page, 'Place Carla next');
  await tapButton(page, 'Place Eva next');
  await saveScreenshot('result-order', getText(page, 'Carla wins'));
});

test('a rematch of partners, with an unnamed side', async ({ page }) => {
  await openPreview(page, (builder) => {
    const [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
    const competitors = [builder.addTeam([ana, ben], 'The Aces'), builder.addTeam([carla, diego])];
    const game = { ...builder.addGame('euchre'), targetScore: 5 };
    for (const points of [
      [5, 3],
      [2, 6],
      [7, 4],
    ])
      builder.addMatch({ game, competitors, rounds: [points], startedAt: builder.context.now });
  });
  await tapButton(page, /^Euchre, The Aces won with 7/);
  await saveScreenshot('result-teams', getText(page, /2–1/));
  await tapButton(page, 'Rematch');
  await saveScreenshot('new-match-rematch', getText(page, /^Same as last time/));
  await tapButton(page, 'Remove The Aces');
  await tapButton(page, 'Us and Them');
  await page.getByLabel('Player name').fill('Eva');
  await saveScreenshot('new-match-unnamed', getText(page, 'You can name this side later'));
  await tapButton(page, 'Start match');
  await saveScreenshot('new-match-partner-missing', getText(page, 'Eva needs a partner.'));
});

test('a tied result of twelve with long names', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers(
      'Maximiliana Oyelaran-Whitfield',
      'Maximiliano Oyelaran-Whitfield',
      ...'Carla Diego Eva Femi Gus Hana Ines José Kai Lena'.split(' '),
    );
    builder.addMatch({ game: builder.addGame('wingspan'), competitors, status: 'abandoned' });
  });
  await tapButton(page, 'New match');
  await saveScreenshot('new-match-12', getText(page, /usually played by 2 to 5/));
  await tapButton(page, 'Record a past result');
  for (const index of [0, 1])
    await page
      .getByLabel(/^Score of Maximilian/)
      .nth(index)
      .fill('125,400');
  await saveScreenshot('result-tie', getText(page, /^Tie-break/));
  await tapButton(page, 'Save result');
  await expect(getButton(page, 'Rematch')).toBeVisible();
  await saveScreenshot('result-12', getText(page, '125,400 points'));
  await pickMenuItem(page, 'Edit match');
  await saveScreenshot('edit-12', getText(page, 'Who played'));
});
