import { expect } from '@playwright/test';
import { getLocale } from '../../src/domain/currentLocale';
import { getTemplate } from '../../src/domain/games/templates';
import { getGameName } from '../../src/formatters/gameText';
import { MESSAGES } from '../../src/translations/translate';
import { findTruncatedTexts } from './accessibility';
import { createMessagePattern } from './locales';
import { getControl, getText, tapButton, tapLocator } from './preview';
import { saveScreenshot } from './screenshots';

function createLabelPattern(key) {
  return new RegExp(`${createMessagePattern(key).source}$`);
}

/** Finds the control with `role` that the message of `key` labels, or else the message as text. */
export function getMessage(page, key, role) {
  const pattern = createLabelPattern(key);
  return role ? getControl(page, role, pattern) : getText(page, pattern);
}

export function tapMessage(page, key, role = 'button') {
  return tapLocator(getMessage(page, key, role));
}

export function tapGame(page, key) {
  return tapButton(page, new RegExp(`^${getGameName(getTemplate(key))},`));
}

function listMessages(node) {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listMessages);
}

/** Fails if a message without placeholders is truncated. A user's own text may be. */
export async function saveScreen(name, stateLocator) {
  await saveScreenshot(name, stateLocator);
  const messages = new Set(listMessages(MESSAGES[getLocale().language]));
  const truncatedTexts = await stateLocator.page().evaluate(findTruncatedTexts);
  const truncatedMessages = truncatedTexts.filter((text) => messages.has(text));
  expect.soft(truncatedMessages, name).toEqual([]);
}

export async function saveScreenPages(name, stateLocator, pageCount) {
  const { mouse } = stateLocator.page();
  await mouse.move(160, 400);
  for (let number = 1; number <= pageCount; number++) {
    await saveScreen(`${name}-${number}`, stateLocator);
    await mouse.wheel(0, 440);
  }
}
