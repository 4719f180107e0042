import { screen } from '@testing-library/react-native';
import { addLargeHistory } from '../../dev/sample/largeHistory';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { pressButton, renderOfflineApp } from './app';

/** Opens the menu of the row named `name` and presses `action`. */
export async function pressRowAction(name, action) {
  await pressButton(new RegExp(`^${name}, `));
  await pressButton(action);
}

/** Opens History on a fully loaded account, and returns how many match rows are mounted. */
export async function countRenderedHistoryRows(matchCount, playerCount) {
  const builder = new RecordBuilder();
  addLargeHistory(builder, matchCount, playerCount);
  await renderOfflineApp(builder.records);
  await pressButton('See all');
  await screen.findAllByText(`${matchCount.toLocaleString('en-US')} matches`);
  return screen.getAllByRole('button', { name: /, Player \d+/ }).length;
}
