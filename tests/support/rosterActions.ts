import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { pressButton, renderOfflineApp } from './app';

const MATCH_INTERVAL_MS = 8 * 3_600_000;

/** Opens the menu of the row named `name` and presses `action`. */
export async function pressRowAction(name, action) {
  await pressButton(new RegExp(`^${name}, `));
  await pressButton(action);
}

/** Opens History on a fully loaded account, and returns how many match rows are mounted. */
export async function countRenderedHistoryRows(matchCount, playerCount) {
  const builder = new RecordBuilder();
  const game = builder.addGame('uno');
  const players = Array.from({ length: playerCount }, (_, index) =>
    builder.addPlayer(`Player ${index}`),
  );
  // Rounds do not affect the row count, and would multiply the setup time.
  for (let index = 0; index < matchCount; index++) {
    const competitors = builder.random.pickItems(players, 2);
    builder.addMatch({
      game,
      competitors,
      startedAt: builder.context.now - index * MATCH_INTERVAL_MS,
    });
  }
  await renderOfflineApp(builder.records);
  await pressButton('See all');
  await screen.findAllByText(`${matchCount.toLocaleString('en-US')} matches`);
  return screen.getAllByRole('button', { name: /^Uno, / }).length;
}
