import { expect, test } from '@playwright/test';
import { createSeededStorage } from '../../dev/memory/seededStorage';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { translate } from '../../src/translations/translate';
import { applyFontScale, findAccessibilityProblems } from './accessibility';
import { registerAuthUser } from './authUsers';

const LARGE_FONT_SCALE = 2;
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 45;

function getRunName() {
  return test.info().project.name.replace('screenshots-', '');
}

// React Native for Web always reports a font scale of 1, so the served bundle is given another.
function reportFontScale(page, fontScale) {
  return page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (route.request().url().includes('/index-'))
      expect(bundle.includes('fontScale:1,')).toBe(true);
    const body = bundle.replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

async function writeStorage(page, entries) {
  await page.evaluate(async (storedEntries) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    for (const [key, value] of storedEntries) transaction.objectStore('keyval').put(value, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
}

export async function signInPreview(page, { email, password }) {
  await page.getByLabel(translate('auth.email')).fill(email);
  await page.getByLabel(translate('auth.password'), { exact: true }).fill(password);
  await tapButton(page, translate('auth.signIn'));
  await expect(page.getByRole('button', { name: translate('matches.tab.newMatch') })).toBeVisible();
}

/** Opens the preview signed in to a new account whose device holds what `addRecords` builds. */
export async function openPreview(page, addRecords = (builder) => builder) {
  const credentials = await registerAuthUser();
  const builder = new RecordBuilder({ ownerId: credentials.ownerId });
  addRecords(builder);
  const storage = await createSeededStorage(builder.records, credentials.ownerId);
  if (getRunName() === 'large-text') await reportFontScale(page, LARGE_FONT_SCALE);
  await page.goto('/');
  await writeStorage(page, [...storage.values]);
  await signInPreview(page, credentials);
  return credentials;
}

/** Finds a control in the topmost sheet, or on the screen if no sheet is open. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

const lastTapsByPage = new WeakMap();

/** Waits first if the app would take this tap for the second of a double tap. */
export async function tapLocator(locator) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const tap = { x: x + width / 2, y: y + height / 2, target: String(locator) };
  const lastTap = lastTapsByPage.get(page);
  if (
    lastTap &&
    lastTap.target !== tap.target &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_RADIUS
  )
    await page.waitForTimeout(Math.max(0, lastTap.time + DOUBLE_TAP_INTERVAL_MS - Date.now()));
  await locator.click();
  lastTapsByPage.set(page, { ...tap, time: Date.now() });
}

export function tapControl(page, role, name) {
  return tapLocator(getControl(page, role, name));
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

const KEY_LABELS = { '+': 'Plus', '-': 'Minus', '±': 'Change sign', '/': 'Next' };

/** Taps the keypad: `12+3/20` enters 15 for one seat and 20 for the next. */
export async function tapKeys(page, keys) {
  for (const key of keys) await tapButton(page, KEY_LABELS[key] ?? key);
}

/** Writes `screenshots/<run>/<name>.png`, and checks the accessibility of the screen. */
export async function saveScreenshot(page, name) {
  const runName = getRunName();
  await page.evaluate(() => document.fonts.ready);
  if (runName === 'large-text') await page.evaluate(applyFontScale, LARGE_FONT_SCALE);
  // Lets lists measure their rows and pressed states end.
  await page.waitForTimeout(400);
  await page.screenshot({ path: `screenshots/${runName}/${name}.png` });
  expect.soft(await page.evaluate(findAccessibilityProblems), name).toEqual([]);
}
