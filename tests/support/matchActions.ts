import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { fillField, pickOption, pressButton, renderOfflineApp } from './app';
import { NOW } from './sampleRecords';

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
  await pickOption(/Change game$/, name);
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

/** Finishes the open match before its end condition is met. */
export async function finishMatchEarly() {
  await pickMenuItem('Finish match');
  await pressButton('Finish match');
}

/** Types each name into New Match's name field. */
export async function typePlayerNames(...names) {
  for (const name of names) {
    await fillField('Player name', name);
    await pressButton('Add this name');
  }
}

/** Ana beat Ben at Hearts today, 36 to 109. Carla and Diego have not played. */
export async function renderWithHistory(overrides = {}) {
  const builder = new RecordBuilder({ now: NOW });
  const [ana, ben] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  builder.addTeam([ana, ben], 'The Aces');
  builder.addMatch({
    game: builder.addGame('hearts'),
    competitors: [ana, ben],
    rounds: [
      [16, 50],
      [20, 59],
    ],
  });
  return renderOfflineApp(builder.records, { getNow: () => NOW, ...overrides });
}
