/** The `demo-` prefix makes the emulators refuse to reach any real project. */
export const EMULATOR_PROJECT_ID = 'demo-tallycup';

export const TEST_LOGIN = { displayName: 'Ana', email: 'ana@example.test', password: 'game-night' };
