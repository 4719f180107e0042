import { act, screen } from '@testing-library/react-native';
import { DEVICE_LOCALES } from '../../dev/memory/deviceLocales';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { translate } from '../../src/translations/translate';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import { createMessagePattern } from '../support/locales';
import { openLiveMatch } from '../support/liveMatchActions';
import { pressKeys } from '../support/matchActions';
import { buildActiveMatch } from '../support/syncDevice';

function createPhone(tag) {
  return { getDeviceLocale: () => DEVICE_LOCALES[tag] };
}

function renderWelcome(overrides, authOverrides) {
  const subscribe = (listener) => {
    listener(null);
    return () => undefined;
  };
  const auth = { ...createOfflineServices().auth, subscribe, ...authOverrides };
  return renderApp(createOfflineServices({ ...overrides, auth }));
}

async function pickLanguage(name) {
  await pressButton(createMessagePattern('settings.language.current'));
  await pressControl('radio', name);
}

test.each([
  ['es-ES', 'Victoria de Ana con 1.200'],
  ['pt-BR', 'Vitória: Ana, com 1.200'],
])('a match is played on a phone set to %s', async (tag, expectedResult) => {
  await renderOfflineApp({}, createPhone(tag));
  await pressButton(translate('matches.tab.newMatch'));
  await pressButton(createMessagePattern('matches.new.changeGame'));
  await fillField(translate('games.search'), 'domino');
  await pressControl('radio', 'Dominó');
  for (const name of ['Ana', 'Ben']) {
    await fillField(translate('matches.new.playerName'), name);
    await pressButton(translate('matches.new.addTypedName'));
  }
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
  await renderOfflineApp({}, createPhone('es-ES'));
  await pressButton(translate('matches.tab.newMatch'));
  await pressButton(createMessagePattern('matches.new.changeGame'));
  await fillField(translate('games.search'), 'corazones');
  await pressControl('radio', 'Corazones');
  for (const name of ['Ana', 'Ben']) {
    await fillField(translate('matches.new.playerName'), name);
    await pressButton(translate('matches.new.addTypedName'));
  }

  expect(screen.getByText(/^En Corazones suelen jugar/)).toBeOnTheScreen();
});

test('Welcome changes the language and keeps what was typed', async () => {
  await renderWelcome();
  await fillField('E-mail', 'ana@example.test');
  await pickLanguage('Español');

  expect(screen.getByLabelText('Correo')).toHaveDisplayValue('ana@example.test');
});

test('the recovery mail is requested in the language of the app', async () => {
  const sendPasswordReset = jest.fn(async () => {});
  await renderWelcome(createPhone('pt-BR'), { sendPasswordReset });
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

  test('can be given back to the phone', async () => {
    await pickLanguage('O mesmo do celular');
    expect(screen.getByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
  });
});

test('a change of the phone’s settings reaches a round that is being typed', async () => {
  const foregroundListeners = [];
  let tag = 'en-GB';
  const services = {
    getDeviceLocale: () => DEVICE_LOCALES[tag],
    subscribeToForeground(listener) {
      foregroundListeners.push(listener);
      return () => undefined;
    },
  };
  await openLiveMatch('dominoes', { rounds: [[10, 5]], services });
  await pressButton('Add round 2');
  await pressKeys('1200');
  tag = 'es-ES';
  await act(async () => foregroundListeners.forEach((listener) => listener()));

  for (const label of ['Puntos de Ana: 1.200', 'Puntos de Ben: 0', 'Cambiar signo'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test.each([
  ['en-GB', 'Mo'],
  ['en-US', 'Su'],
])('the week of %s starts with %s', async (tag, expectedWeekday) => {
  await openLiveMatch('dominoes', { rounds: [[10, 5]], services: createPhone(tag) });
  await pressButton('More actions');
  await pressButton('Finish match');
  await pressButton('Finish match');
  await pressButton('More actions');
  await pressButton('Change date');

  const [firstWeekday] = screen.getAllByText(/^(Mo|Su)$/, { includeHiddenElements: true });
  expect(firstWeekday).toHaveTextContent(expectedWeekday);
});

describe('a ready-made game on a Spanish phone', () => {
  beforeEach(async () => {
    await renderOfflineApp({}, createPhone('es-ES'));
    await openTab('Juegos');
  });

  test('is found by its English name too', async () => {
    await fillField(translate('games.search'), 'hearts');
    expect(screen.getByRole('button', { name: /^Corazones,/ })).toBeOnTheScreen();
  });

  test.each(['Corazones', 'Hearts'])('keeps a new game from the name %s', async (name) => {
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
