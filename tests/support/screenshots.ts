import { expect, test } from '@playwright/test';
import { findAccessibilityProblems } from './accessibility';
import { enlargeTexts, isLargeTextRun } from './largeText';

// Lets lists measure their rows and pressed states end.
const LAYOUT_DELAY_MS = 400;

/**
 * Writes `screenshots/<run>/<name>.png`, and checks the accessibility of the screen.
 * `stateLocator` must be visible, and is an element that tells this state from those around it.
 */
export async function saveScreenshot(name, stateLocator) {
  const page = stateLocator.page();
  const runName = test.info().project.name.replace('screenshots-', '');
  await expect(stateLocator, `the state of "${name}"`).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  if (isLargeTextRun()) await enlargeTexts(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${runName}/${name}.png` });
  expect.soft(await page.evaluate(findAccessibilityProblems), name).toEqual([]);
}

/** Like `saveScreenshot`, with `stateLocator` scrolled into the viewport. */
export async function saveScrolledScreenshot(name, stateLocator) {
  await stateLocator.scrollIntoViewIfNeeded();
  await expect(stateLocator, `the state of "${name}"`).toBeInViewport();
  await saveScreenshot(name, stateLocator);
}
