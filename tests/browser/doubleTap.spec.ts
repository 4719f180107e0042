import { expect, test } from '@playwright/test';
import {
  doubleTapLocator,
  getButton,
  getControl,
  openPreview,
  tapButton,
  tapControl,
  tapKeys,
} from '../support/preview';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function doubleTapButton(page, name, intervalMs) {
  return doubleTapLocator(getButton(page, name), intervalMs);
}

async function openMatch(page, templateKey, { names = ['Ana', 'Ben'], rounds = [] } = {}) {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers(...names);
    builder.addMatch({ game: builder.addGame(templateKey), competitors, rounds, status: 'active' });
  });
  await tapButton(page, new RegExp(`^${templateKey},`, 'i'));
}

for (const intervalMs of [150, 250]) {
  test.describe(`a double tap of ${intervalMs} ms`, () => {
    test('on Add round only opens the keypad', async ({ page }) => {
      await openMatch(page, 'dominoes');

      await doubleTapButton(page, 'Add round 1', intervalMs);

      await expect(getControl(page, 'radio', 'Points for Ana: 0')).toBeVisible();
    });

    test('on Save round does not reach Save anyway', async ({ page }) => {
      await openMatch(page, 'hearts');
      await tapButton(page, 'Add round 1');
      await tapKeys(page, '5');

      await doubleTapButton(page, 'Save round', intervalMs);

      await expect(getButton(page, 'Save anyway')).toBeVisible();
    });

    test('on the last Save round leaves the Finish prompt untouched', async ({ page }) => {
      await openMatch(page, 'dominoes', { rounds: [[99, 0]] });
      await tapButton(page, 'Add round 2');
      await tapKeys(page, '5');

      await doubleTapButton(page, 'Save round', intervalMs);

      await expect(getButton(page, 'Change winner')).toBeVisible();
    });

    test('on Create championship starts no fixture', async ({ page }) => {
      await openPreview(page, (builder) => builder.addPlayers('Ana', 'Ben', 'Carla'));
      await tapControl(page, 'radio', 'Championships');
      await tapButton(page, 'New championship');
      await tapButton(page, 'Add everyone');

      await doubleTapButton(page, 'Create championship', intervalMs);

      await expect(getButton(page, 'Play next fixture')).toBeVisible();
    });

    test('on a format that shortens the form selects that format', async ({ page }) => {
      await openPreview(page, (builder) => builder.addGame('euchre'));
      await tapControl(page, 'radio', 'Championships');
      await tapButton(page, 'New championship');
      const format = getControl(page, 'radio', 'Rotating partners');
      await format.evaluate((element) => element.scrollIntoView({ block: 'center' }));

      await doubleTapLocator(format, intervalMs);

      await expect(format).toBeChecked();
    });

    test('on Save result starts no other fixture', async ({ page }) => {
      await openPreview(page, (builder) => {
        const entrants = builder.addPlayers('Ana', 'Ben', 'Carla');
        builder.addChampionship({ game: builder.addGame('dominoes'), entrants });
      });
      await tapControl(page, 'radio', 'Championships');
      await tapButton(page, /^Family Cup/);
      await tapControl(page, 'radio', 'Fixtures');
      await tapButton(page, /^\w+ v \w+$/);
      await tapButton(page, 'Enter the result');
      await tapControl(page, 'checkbox', / won$/);

      await doubleTapButton(page, 'Save result', intervalMs);

      await expect(page.getByTestId('sheet')).toHaveCount(0);
      await expect(getButton(page, 'Play next fixture')).toBeVisible();
    });

    test('on Merge only merges', async ({ page }) => {
      await openPreview(page, (builder) => builder.addPlayers('Ana', 'ana', 'Ben'));
      await tapControl(page, 'tab', 'Players & Teams');
      await tapButton(page, 'Merge');

      await doubleTapButton(page, /^Merge and keep/, intervalMs);

      await expect(page.getByRole('button', { name: /^ana, /i })).toHaveCount(1);
      await expect(getControl(page, 'tab', 'Players & Teams')).toHaveAttribute(
        'aria-selected',
        'true',
      );
      await expect(page.getByTestId('sheet')).toHaveCount(0);
    });
  });
}

test.describe('two quick taps both count', () => {
  const INTERVAL_MS = 150;

  test('on a digit', async ({ page }) => {
    await openMatch(page, 'dominoes');
    await tapButton(page, 'Add round 1');

    await doubleTapButton(page, '5', INTERVAL_MS);

    await expect(getControl(page, 'radio', 'Points for Ana: 55')).toBeVisible();
  });

  for (const name of ['Add 1 for Ana', /^Ana, total/]) {
    test(`on the counter's button ${name}`, async ({ page }) => {
      await openMatch(page, 'truco');

      await doubleTapButton(page, name, INTERVAL_MS);

      await expect(getButton(page, /^Ana, total 2\b/)).toBeVisible();
    });
  }

  test('on a bid, for two players', async ({ page }) => {
    await openMatch(page, 'wizard', { names: ['Ana', 'Ben', 'Carla'] });
    await tapButton(page, 'Enter bids');

    await doubleTapButton(page, '1', INTERVAL_MS);

    await expect(page.getByRole('radio', { name: /^Bid of \w+: 1/ })).toHaveCount(2);
  });
});
