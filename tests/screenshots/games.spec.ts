import { test } from '@playwright/test';
import { addFamilyYear } from '../../dev/sample/familyYear';
import {
  getButton,
  getControl,
  getField,
  getHeading,
  getText,
  openPreview,
  tapButton,
  tapControl,
} from '../support/preview';
import { saveScrolledScreenshot } from '../support/screenshots';

test('two games of one name', async ({ page }) => {
  await openPreview(page, (builder) => {
    for (const targetScore of [100, 250])
      builder.addGame({ name: 'Grandpa Bartholomew’s Sunday Rummy', targetScore });
  });
  await tapControl(page, 'tab', 'Games');
  await saveScrolledScreenshot('games-duplicates', page.getByText(/^Two games are called/));
  await tapButton(page, 'Merge');
  await saveScrolledScreenshot('games-merge', getHeading(page, 'Merge games'));
});

test('from the grid of games to a match', async ({ page }) => {
  await openPreview(page, addFamilyYear);
  await tapControl(page, 'tab', 'Games');
  await saveScrolledScreenshot('games', getButton(page, /^Dominoes, \d+ matches/));
  await getField(page, 'Search games').fill('Pishti');
  await saveScrolledScreenshot('games-no-results', getButton(page, 'Create “Pishti”'));
  await tapControl(page, 'tab', 'Board');
  await getField(page, 'Search games').fill('Spades');
  await saveScrolledScreenshot('games-no-kind', getButton(page, 'Show all games'));
  await tapButton(page, 'Show all games');
  await tapButton(page, /^Spades, /);
  await saveScrolledScreenshot('games-sheet', getHeading(page, 'How it’s scored'));
  await tapButton(page, 'Start a match');
  await tapButton(page, /Change game$/);
  await saveScrolledScreenshot('game-picker', getHeading(page, 'Pick a game'));
});

test('a first game of one’s own', async ({ page }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Games');
  await saveScrolledScreenshot('games-first', getHeading(page, 'Ready to play'));
  await tapButton(page, 'New game');
  await saveScrolledScreenshot('game-editor-new', getHeading(page, 'New game'));
  await getField(page, 'Name').fill('Uno');
  await getField(page, 'Target score').fill('0');
  await tapButton(page, 'Save game');
  await saveScrolledScreenshot('game-editor-invalid', page.getByText(/already a game/));
  await tapButton(page, 'Show more rules');
  await saveScrolledScreenshot('game-editor-more-rules', getField(page, 'Most players'));
});

test('the editor of each score sheet', async ({ page }) => {
  await openPreview(page);
  await tapControl(page, 'tab', 'Games');
  await getField(page, 'Search games').fill('Ticket to Ride');
  await tapButton(page, /^Ticket to Ride, /);
  await tapButton(page, 'Edit rules');
  await tapButton(page, 'Change cover');
  await saveScrolledScreenshot('game-editor-cover', getControl(page, 'radio', 'Teal'));
  await tapButton(page, 'Done');
  await tapButton(page, 'Show options of row 4');
  await saveScrolledScreenshot('game-editor-categories', getField(page, 'Allowed values'));
  await saveScrolledScreenshot('game-editor-preview', getText(page, 'Preview'));
  await tapControl(page, 'radio', 'Bids');
  await saveScrolledScreenshot('game-editor-bids', getControl(page, 'radio', 'Contract and bags'));
  await tapControl(page, 'radio', 'Turns');
  await saveScrolledScreenshot('game-editor-turns', getField(page, 'Minimum to open'));
  await tapControl(page, 'radio', 'Counter');
  await saveScrolledScreenshot('game-editor-counter', getField(page, 'Steps'));
});
