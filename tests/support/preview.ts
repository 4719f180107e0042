import { expect, test } from '@playwright/test';
import { createSeededStorage } from '../../dev/memory/seededStorage';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { applyFontScale, findAccessibilityProblems } from './accessibility';
import { registerLogin } from './logins';

const LARGE_FONT_SCALE = 2;

function getRunName() {
  return test.info().project.name.replace('screenshots-', '');
}

// React Native for Web always reports a font scale of 1, so the served bundle is given another.
function reportFontScale(page, fontScale) {
  return page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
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
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'New match' })).toBeVisible();
}

/** Opens the preview signed in to a new account whose device holds what `addRecords` builds. */
export async function openPreview(page, addRecords = (builder) => builder) {
  const login = await registerLogin();
  const builder = new RecordBuilder({ ownerId: login.ownerId });
  addRecords(builder);
  const storage = await createSeededStorage(builder.records, login.ownerId);
  if (getRunName() === 'large-text') await reportFontScale(page, LARGE_FONT_SCALE);
  await page.goto('/');
  await writeStorage(page, [...storage.values]);
  await signInPreview(page, login);
  return login;
}

/** Finds a control in the topmost sheet, or on the screen if no sheet is open. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function tapControl(page, role, name) {
  return getControl(page, role, name).click();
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
