import { expect, test } from '@playwright/test';
import { getButton, getHeading, openPreview, pickMenuItem, tapButton } from '../support/preview';

test.use({ viewport: { width: 320, height: 640 } });

test('the title of the big screen does not break inside a word at 320 dp', async ({ page }) => {
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben');
    builder.addMatch({ game: builder.addGame('carcassonne'), competitors, status: 'active' });
  });
  await tapButton(page, /^Carcassonne,/);

  await pickMenuItem(page, 'Big screen');

  await expect(getButton(page, 'Leave the big screen')).toBeVisible();
  const lineCount = await getHeading(page, 'Carcassonne').evaluate(
    (heading) => heading.clientHeight / parseFloat(getComputedStyle(heading).lineHeight),
  );
  expect(lineCount).toBe(1);
});
