import { fireEvent, screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { pressButton, renderOfflineApp } from './app';

/** `prepare` can change the records before the app starts. Returns the app's services. */
export async function openLiveMatch(
  gameSource,
  { names = ['Ana', 'Ben'], rounds = [], services = {}, prepare = (_builder, match) => match } = {},
) {
  const builder = new RecordBuilder();
  const game = builder.addGame(gameSource);
  const competitors = builder.addPlayers(...names);
  const match = builder.addMatch({ game, competitors, rounds, status: 'active' });
  builder.records.matches = [prepare(builder, match)];
  const appServices = await renderOfflineApp(builder.records, services);
  await pressButton(new RegExp(`^${game.name},`));
  return appServices;
}

/** Opens the match of a `buildSheetMatch` result. Returns the app's services. */
export async function openSheetMatch({ builder }) {
  const services = await renderOfflineApp(builder.records);
  await pressButton(new RegExp(`^${builder.records.games[0].name},`));
  return services;
}

export function getButtonLabels(name) {
  return screen
    .queryAllByRole('button', { name })
    .map((button) => button.props.accessibilityLabel)
    .sort();
}

export function getRoundLabels() {
  return getButtonLabels(/^Edit round/);
}

/** Returns the rows of a result in their order, such as "1st, Ana, 60". */
export function getResultLabels() {
  return screen.getAllByLabelText(/^\d(st|nd|rd|th),/).map((row) => row.props['aria-label']);
}

export function expectButton(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

export async function expectWinner(name, total) {
  const label = new RegExp(`^1st, ${name}, \\D*${total}\\b`);
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export function dismissSheet() {
  fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');
}
