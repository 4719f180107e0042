import { expect, test } from '@playwright/test';
import { createCredentials } from '../support/authUsers';
import { addOpenEndedMatch } from '../support/openEndedMatch';
import {
  fillSignUpForm,
  getButton,
  getControl,
  getField,
  openPreview,
  tapButton,
  tapControl,
  tapKeys,
} from '../support/preview';

test('a new user’s first match survives a reload without a console error', async ({ page }) => {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));

  await page.goto('/');
  await tapButton(page, 'Sign up');
  await fillSignUpForm(page, createCredentials());
  await tapButton(page, 'Create account');
  await tapButton(page, 'New match');
  await tapButton(page, /Change game$/);
  await tapControl(page, 'radio', 'Dominoes');
  for (const name of ['Ana', 'Ben']) {
    await tapButton(page, 'New player');
    await getField(page, 'Name').fill(name);
    await tapButton(page, 'Save player');
  }
  await tapButton(page, 'Start match');
  for (const keys of ['60/20', '45/30']) {
    await tapButton(page, /^Add round/);
    await tapKeys(page, keys);
    await tapButton(page, 'Save round');
  }
  await tapButton(page, 'Finish match');
  await tapButton(page, 'Back');
  await page.reload();

  await expect(getButton(page, /^Dominoes, Ana won with 105/)).toBeVisible();
  expect(errors).toEqual([]);
});

for (const participantCount of [2, 6, 12]) {
  test(`every digit of a total is visible with ${participantCount} participants and a long name at 320 dp`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openPreview(page, (builder) => {
      const names = Array.from(
        { length: participantCount },
        (_, seat) => `${'W'.repeat(27)} ${seat}`,
      );
      const rounds = [names.map((_, seat) => (seat === 0 ? -1250 : 9))];
      addOpenEndedMatch(builder, builder.addPlayers(...names), rounds);
    });
    await tapButton(page, /^Marathon/);

    const total = getButton(page, /total −1,250/)
      .getByText('−1,250')
      .first();
    await expect(total).toBeInViewport({ ratio: 1 });
    const totalBox = await total.boundingBox();
    const tileBox = await total.locator('../..').boundingBox();
    expect(totalBox.width).toBeLessThanOrEqual(tileBox.width);
    expect(totalBox.height).toBeLessThanOrEqual(tileBox.height);
  });
}

test('the round numbers stay in view while the table scrolls sideways', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers(...'ABCDEFGHIJKL');
    const rounds = [competitors.map((_, seat) => 100 + seat)];
    addOpenEndedMatch(builder, competitors, rounds);
  });
  await tapButton(page, /^Marathon/);
  const row = getButton(page, /^Edit round 1/);

  await row.getByText('101').hover();
  await page.mouse.wheel(2_000, 0);

  await expect(row.getByText('111')).toBeInViewport();
  await expect(row.getByText('101')).not.toBeInViewport();
  await expect(row.getByText('1', { exact: true })).toBeInViewport();
});

test('the sum warning leaves the selected row in view at 320 by 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
    builder.addMatch({ game: builder.addGame('hearts'), competitors, status: 'active' });
  });
  await tapButton(page, /^Hearts/);
  await tapButton(page, 'Add round 1');
  await tapKeys(page, '13/5//4');

  await tapButton(page, 'Save round');

  await expect(page.getByText(/^This round adds up to 22/)).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'radio', 'Points for Diego: 4')).toBeInViewport({ ratio: 0.95 });
});

test.describe('12 players at 320 dp, two of whose names start alike', () => {
  const isTruncated = (element) => element.scrollWidth > element.clientWidth;

  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openPreview(page, (builder) => {
      const names = ['Grandpa Bartholomew', 'Grandma Wilhelmina', ...'CDEFGHIJKL'];
      builder.addMatch({
        game: builder.addGame('uno'),
        competitors: builder.addPlayers(...names),
        rounds: [names.map(() => 30)],
        status: 'active',
      });
    });
    await tapButton(page, /^Uno/);
  });

  test('the panels, the table and the dealer show the part that differs', async ({ page }) => {
    const names = page.getByText(/Bartholomew|Wilhelmina/).filter({ visible: true });

    await expect(names).toHaveText([
      /Wilhelmina.deals$/,
      'Bartholomew',
      'Wilhelmina',
      'Bartholomew',
      'Wilhelmina',
    ]);
  });

  test('a long sum leaves the name whole on the keypad', async ({ page }) => {
    await tapButton(page, /^Grandma Wilhelmina, total/);
    await tapKeys(page, '20+20+20+20+20+20');

    const name = page.getByTestId('sheet').getByText(/Wilhelmina$/);
    expect(await name.evaluate(isTruncated)).toBe(false);
  });
});
