/** The `demo-` prefix makes the emulators reject requests for any real project. */
export const EMULATOR_PROJECT_ID = 'demo-tallycup';

export const TEST_CREDENTIALS = {
  displayName: 'Ana',
  email: 'ana@example.test',
  password: 'game-night',
};
