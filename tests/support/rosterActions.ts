import { fillField, pressButton } from './app';

/** Opens the menu of the row named `name` and presses `action`. */
export async function pressRowAction(name, action) {
  await pressButton(new RegExp(`^${name}, `));
  await pressButton(action);
}

/** Adds a player from the Players & Teams tab. */
export async function addPlayer(name) {
  await pressButton('Add player');
  await fillField('Name', name);
  await pressButton('Save player');
}
