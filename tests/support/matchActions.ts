import { fillField, pressButton, pressControl } from './app';

const KEY_LABELS = { '+': 'Plus', '-': 'Minus', '±': 'Change sign', '<': 'Backspace' };

export async function pressKeys(keys) {
  for (const key of keys) await pressButton(KEY_LABELS[key] ?? key);
}

/** Types one entry per seat into the open round sheet. */
export async function typeEntries(entries) {
  for (const [seat, entry] of entries.entries()) {
    if (seat > 0) await pressButton('Next');
    await pressKeys(String(entry));
  }
}

export async function addRound(...entries) {
  await pressButton(/^Add round/);
  await typeEntries(entries);
  await pressButton('Save round');
}

export async function pickGame(name) {
  await pressButton(/Change game$/);
  await pressControl('radio', name);
}

export async function createPlayerInline(name) {
  await pressButton('New player');
  await fillField('Name', name);
  await pressButton('Save player');
}

/** From the Matches tab, starts a match of `gameName` between players that it creates. */
export async function startMatch(gameName, newPlayerNames) {
  await pressButton('New match');
  await pickGame(gameName);
  for (const name of newPlayerNames) await createPlayerInline(name);
  await pressButton('Start match');
}

export async function pickMenuItem(label) {
  await pressButton('More actions');
  await pressButton(label);
}

/** Types each name into New Match's name field. */
export async function typePlayerNames(...names) {
  for (const name of names) {
    await fillField('Player name', name);
    await pressButton('Add this name');
  }
}
