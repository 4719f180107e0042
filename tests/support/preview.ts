import { expect } from '@playwright/test';
import { createSeededStorage } from '../../dev/memory/seededStorage';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { translate } from '../../src/translations/translate';
import { registerAuthUser } from './authUsers';
import { isLargeTextRun, loadWithLargeText } from './largeText';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 45;
// Longer than a sheet's slide and than the app's double tap interval.
const SETTLE_TIME_MS = 450;

/** Loads the app, with the font scale of the current run. */
export function loadPreview(page) {
  return isLargeTextRun() ? loadWithLargeText(page) : page.goto('/');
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
  await expect(getButton(page, translate('matches.tab.newMatch'))).toBeVisible();
}

/** Opens the preview signed in to a new account whose device holds what `addRecords` builds. */
export async function openPreview(page, addRecords = (builder) => builder) {
  const credentials = await registerAuthUser();
  const builder = new RecordBuilder({ ownerId: credentials.ownerId });
  addRecords(builder);
  const storage = await createSeededStorage(builder.records, credentials.ownerId);
  await loadPreview(page);
  await writeStorage(page, [...storage.values]);
  await signInPreview(page, credentials);
  return credentials;
}

/** Finds a control in the topmost sheet, or on the screen if no sheet is open. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function getHeading(page, name) {
  return getControl(page, 'heading', name);
}

export function getButton(page, name) {
  return getControl(page, 'button', name);
}

export function getField(page, label) {
  return getControl(page, 'textbox', label);
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getLabelled(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

/** Finds a radio button, checkbox or switch only while it is checked. */
export function getChecked(page, role, name) {
  return page.getByRole(role, { name, exact: true, checked: true }).last();
}

/** Waits until the indicator on the Matches tab reads `status`. */
export function waitForSyncStatus(page, status) {
  return expect(getButton(page, `Sync status: ${status}`)).toBeVisible();
}

export async function fillSignUpForm(page, { displayName, email, password }) {
  await getField(page, 'Name').fill(displayName);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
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

export async function pickMenuItem(page, label) {
  await tapButton(page, 'More actions');
  await tapButton(page, label);
}

export async function pickOption(page, chipName, optionName) {
  await tapButton(page, chipName);
  await tapControl(page, 'radio', optionName);
}

/** Taps `button`, and answers the file chooser that it opens. */
export async function chooseFile(button, name, content) {
  const chooser = button.page().waitForEvent('filechooser');
  await tapLocator(button);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Taps one point twice. The events carry their times, so a busy CPU changes no interval. */
export async function doubleTapLocator(locator, intervalMs) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  await page.waitForTimeout(SETTLE_TIME_MS);
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  // Right of the center, where the gap between a sheet's two buttons would take the second tap.
  const point = { x: x + width * 0.75, y: y + height / 2, button: 'left', clickCount: 1 };
  const startTime = Date.now();
  for (const time of [startTime, startTime + intervalMs]) {
    await page.waitForTimeout(Math.max(0, time - Date.now()));
    for (const type of ['mousePressed', 'mouseReleased'])
      await session.send('Input.dispatchMouseEvent', { ...point, type, timestamp: time / 1_000 });
  }
  await page.waitForTimeout(SETTLE_TIME_MS);
}
