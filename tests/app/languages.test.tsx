import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { DEVICE_LOCALES } from '../../dev/memory/deviceLocales';
import { translate } from '../../src/translations/translate';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderOfflineApp,
  renderSignedOutApp,
} from '../support/app';
import { openLiveMatch } from '../support/liveMatchActions';
import { createMessagePattern } from '../support/locales';
import { finishMatchEarly, pickMenuItem, pressKeys } from '../support/matchActions';
import { buildActiveMatch } from '../support/syncDevice';
import { createAppLifecycle } from '../support/syncedApp';

function createLocaleServices(tag) {
  return { getDeviceLocale: () => DEVICE_LOCALES[tag] };
}

/** Sets up a match between Ana and Ben, and leaves the form open. */
async function fillNewMatch(searchText, gameName) {
  await pressButton(translate('matches.tab.newMatch'));
  await pressButton(createMessagePattern('matches.new.changeGame'));
  await fillField(translate('games.search'), searchText);
  await pressControl('radio', gameName);
  for (const name of ['Ana', 'Ben']) {
    await fillField(translate('matches.new.playerName'), name);
    await pressButton(translate('matches.new.addTypedName'));
  }
}

async function pickLanguage(name) {
  await pressButton(createMessagePattern('settings.language.current'));
  await pressControl('radio', name);
}

test.each([
  ['es-ES', 'Victoria de Ana con 1.200'],
  ['pt-BR', 'Vitória: Ana, com 1.200'],
])('a match is played on a phone set to %s', async (tag, expectedResult) => {
  await renderOfflineApp({}, createLocaleServices(tag));
  await fillNewMatch('domino', 'Dominó');
  await fillField(translate('matches.new.targetScore'), '1.000');
  await pressButton(translate('matches.new.start'));
  for (const number of [1, 2]) {
    await pressButton(translate('matches.live.addRound', { number }));
    await pressKeys('600');
    await pressButton(translate('matches.entry.save'));
  }
  await pressButton(translate('matches.live.finish'));
  await pressButton(translate('common.back'));

  expect(await screen.findByText(expectedResult)).toBeOnTheScreen();
});

test('the hint about the player count names the game in the language of the app', async () => {
  await renderOfflineApp({}, createLocaleServices('es-ES'));
  await fillNewMatch('corazones', 'Corazones');

  expect(screen.getByText(/^En Corazones suelen jugar/)).toBeOnTheScreen();
});

test('a language change on Welcome keeps what was typed', async () => {
  await renderSignedOutApp();
  await fillField('E-mail', 'ana@example.test');
  await pickLanguage('Español');

  expect(screen.getByLabelText('Correo')).toHaveDisplayValue('ana@example.test');
});

test('the recovery mail is requested in the language of the app', async () => {
  const sendPasswordReset = jest.fn(async () => {});
  await renderSignedOutApp({ sendPasswordReset }, createLocaleServices('pt-BR'));
  await pressButton(translate('auth.forgotPassword'));
  await fillField(translate('auth.email'), 'ana@example.test');
  await pressButton(translate('auth.sendLink'));

  expect(sendPasswordReset).toHaveBeenCalledWith('ana@example.test', 'pt-BR');
});

describe('a language picked in Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderOfflineApp(buildActiveMatch().records);
    await openTab('Settings');
    await pickLanguage('Português (Brasil)');
  });

  test('reaches a tab that was already open', async () => {
    await openTab('Partidas');
    expect(screen.getByRole('button', { name: /^Dominó, Ana lidera por 5/ })).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    await renderApp(services);
    expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  test('can be reset to the phone’s language', async () => {
    await pickLanguage('O mesmo do celular');
    expect(screen.getByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
  });
});

test('a change of the phone’s settings reaches a round that is being typed', async () => {
  const { subscribeToForeground, enterForeground } = createAppLifecycle();
  let tag = 'en-GB';
  const services = { getDeviceLocale: () => DEVICE_LOCALES[tag], subscribeToForeground };
  await openLiveMatch('dominoes', { rounds: [[10, 5]], services });
  await pressButton('Add round 2');
  await pressKeys('1200');
  tag = 'es-ES';
  await enterForeground();

  for (const label of ['Puntos de Ana: 1.200', 'Puntos de Ben: 0', 'Cambiar signo'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a change of the phone’s settings reaches the axis of an open chart', async () => {
  const { subscribeToForeground, enterForeground } = createAppLifecycle();
  let tag = 'en-GB';
  const services = { getDeviceLocale: () => DEVICE_LOCALES[tag], subscribeToForeground };
  const rounds = [
    [10, 5],
    [0, 20],
  ];
  await openLiveMatch('dominoes', { rounds, services });
  await finishMatchEarly();
  tag = 'es-ES';
  await enterForeground();

  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toContain(
    'Inicio',
  );
});

test.each([
  ['en-GB', 'Mo'],
  ['en-US', 'Su'],
])('the week of %s starts with %s', async (tag, expectedWeekday) => {
  await openLiveMatch('dominoes', { rounds: [[10, 5]], services: createLocaleServices(tag) });
  await finishMatchEarly();
  await pickMenuItem('Change date');

  const [firstWeekday] = screen.getAllByText(/^(Mo|Su)$/, { includeHiddenElements: true });
  expect(firstWeekday).toHaveTextContent(expectedWeekday);
});

describe('a ready-made game on a Spanish phone', () => {
  beforeEach(async () => {
    await renderOfflineApp({}, createLocaleServices('es-ES'));
    await openTab('Juegos');
  });

  test('is found by its English name too', async () => {
    await fillField(translate('games.search'), 'hearts');
    expect(screen.getByRole('button', { name: /^Corazones,/ })).toBeOnTheScreen();
  });

  test.each(['Corazones', 'Hearts'])('reserves the name %s', async (name) => {
    await pressButton(translate('games.new'));
    await fillField('Nombre', name);
    await pressButton(translate('games.editor.save'));
    expect(await screen.findByText(translate('games.validation.nameTaken'))).toBeOnTheScreen();
  });

  test('gives its displayed name to a new championship', async () => {
    await openTab('Partidas');
    await pressControl('radio', translate('matches.tab.championships'));
    await pressButton(translate('matches.tab.newChampionship'));
    expect(screen.getByPlaceholderText(/^Copa de Juego de cartas/)).toBeOnTheScreen();
  });
});
