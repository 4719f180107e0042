import { expect, test } from '@playwright/test';
import { getButton, getHeading, openPreview, pickMenuItem, tapButton } from '../support/preview';

test.use({ viewport: { width: 320, height: 640 } });

test('a wide sync status leaves a short title on one line at 320 dp', async ({ page, context }) => {
  await page.route(/documents:commit/, (route) => route.abort());
  await openPreview(page, (builder) => {
    const competitors = builder.addPlayers('Ana', 'Ben');
    builder.addMatch({ game: builder.addGame('dominoes'), competitors, status: 'active' });
  });
  await context.setOffline(true);
  await tapButton(page, /^Dominoes,/);

  await pickMenuItem(page, 'Big screen');

  await expect(getButton(page, 'Leave the big screen')).toBeVisible();
  const lineCount = await getHeading(page, 'Dominoes').evaluate(
    (heading) => heading.clientHeight / parseFloat(getComputedStyle(heading).lineHeight),
  );
  expect(lineCount).toBe(1);
});
