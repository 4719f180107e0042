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

export function getButtonLabels(name) {
  return screen
    .queryAllByRole('button', { name })
    .map((button) => button.props.accessibilityLabel)
    .sort();
}

export function getRoundLabels() {
  return getButtonLabels(/^Edit round/);
}

export function dismissSheet() {
  fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');
}
