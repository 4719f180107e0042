import { getProfile } from './profiles';
import { createRoster } from './roster';

test('a player without a record takes the missingPlayerName of the roster', () => {
  expect(getProfile(createRoster([], [], 'Desconocido'), 'unsynced').name).toBe('Desconocido');
});
