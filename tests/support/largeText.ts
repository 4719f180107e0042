// A browser has no system font scale, so the `large-text` run simulates one.
import { expect, test } from '@playwright/test';

const FONT_SCALE = 2;
// React Native for Web reports this constant in its `Dimensions`.
const FONT_SCALE_SOURCE = 'fontScale:1,';

export function isLargeTextRun() {
  return test.info().project.name === 'screenshots-large-text';
}

/** Loads the app from a bundle whose `Dimensions` report `FONT_SCALE`. */
export async function loadWithLargeText(page) {
  let isSubstituted = false;
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    isSubstituted ||= bundle.includes(FONT_SCALE_SOURCE);
    const body = bundle.replaceAll(FONT_SCALE_SOURCE, `fontScale:${FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
  await page.goto('/');
  expect(isSubstituted, `a served bundle contains "${FONT_SCALE_SOURCE}"`).toBe(true);
}

/** Runs in the page. Scales each text within its own limit, as React Native would. */
function applyFontScale(fontScale) {
  for (const element of document.querySelectorAll(':is([dir="auto"], input):not([data-scaled])')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (
      fiber &&
      fiber.memoizedProps?.maxFontSizeMultiplier === undefined &&
      fiber.memoizedProps?.allowFontScaling === undefined
    ) {
      fiber = fiber.return;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } =
      fiber?.memoizedProps ?? {};
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

export async function enlargeTexts(page) {
  await page.evaluate(applyFontScale, FONT_SCALE);
  const scaledText = page.locator('[dir="auto"][data-scaled]').first();
  await expect(scaledText, 'applyFontScale found a text').toBeAttached();
}
