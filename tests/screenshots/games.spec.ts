import { expect, test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import { getControl, openPreview, saveScreenshot, tapButton, tapControl } from '../support/preview';

const getField = (page, label) => getControl(page, 'textbox', label);

async function captureState(page, name, locator) {
  await locator.scrollIntoViewIfNeeded();
  await expect(locator).toBeVisible();
  await saveScreenshot(page, name);
}

async function openEditor(page, gameName) {
  await getField(page, 'Search games').fill(gameName);
  await tapButton(page, new RegExp(`^${gameName}, `));
  await tapButton(page, 'Edit rules');
}

test('two games of one name', async ({ page }) => {
  await openPreview(page, (builder) => {
    for (const targetScore of [100, 250])
      builder.addGame({ name: 'Grandpa Bartholomew’s Sunday Rummy', targetScore });
  });
  await tapControl(page, 'tab', 'Games');
  await captureState(page, 'games-duplicates', page.getByText(/^Two games are called/));
  await tapButton(page, 'Merge');
  await captureState(page, 'games-merge', getControl(page, 'heading', 'Merge games'));
});

test('the grid of games and the picker', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'tab', 'Games');
  await captureState(page, 'games', getControl(page, 'button', /^Dominoes, \d+ matches/));
  await getField(page, 'Search games').fill('Pishti');
  await captureState(page, 'games-no-results', getControl(page, 'button', 'Create “Pishti”'));
  await tapControl(page, 'tab', 'Board');
  await getField(page, 'Search games').fill('Spades');
  await captureState(page, 'games-no-kind', getControl(page, 'button', 'Show all games'));
  await tapButton(page, 'Show all games');
  await tapButton(page, /^Spades, /);
  await captureState(page, 'games-sheet', getControl(page, 'heading', 'How it’s scored'));
  await tapButton(page, 'Start a match');
  await tapButton(page, /Change game$/);
  await captureState(page, 'game-picker', getControl(page, 'tab', 'All'));
});

test('the editor of each score sheet', async ({ page }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Games');
  await captureState(page, 'games-first', getControl(page, 'heading', 'Ready to play'));
  await tapButton(page, 'New game');
  await captureState(page, 'game-editor-new', getField(page, 'Name'));
  await getField(page, 'Name').fill('Uno');
  await getField(page, 'Target score').fill('0');
  await tapButton(page, 'Save game');
  await captureState(page, 'game-editor-invalid', page.getByText(/already a game/));
  await tapButton(page, 'Show more rules');
  await captureState(page, 'game-editor-more-rules', getField(page, 'Most players'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await openEditor(page, 'Ticket to Ride');
  await tapButton(page, 'Change cover');
  await captureState(page, 'game-editor-cover', getControl(page, 'radio', 'Teal'));
  await tapButton(page, 'Done');
  await tapButton(page, 'Show options of row 4');
  await captureState(page, 'game-editor-categories', getField(page, 'Allowed values'));
  await captureState(page, 'game-editor-preview', getControl(page, 'button', 'Show more rules'));
  await tapControl(page, 'radio', 'Bids');
  await captureState(page, 'game-editor-bids', getControl(page, 'radio', 'Contract and bags'));
  await tapControl(page, 'radio', 'Turns');
  await captureState(page, 'game-editor-turns', getField(page, 'Minimum to open'));
  await tapControl(page, 'radio', 'Counter');
  await captureState(page, 'game-editor-counter', getControl(page, 'button', 'Show more rules'));
});
