import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { createSeededStorage } from '../../dev/memory/seededStorage';
import { App } from '../../src/App';
import { translate } from '../../src/translations/translate';

/** Renders the whole app. Calling it again with the same services is a restart. */
export async function renderApp(services) {
  if (!screen.isDetached) screen.unmount();
  render(<App services={services} />);
  // The app reads its language while it starts, so the labels are translated on each attempt.
  await waitFor(() => {
    const labels = [translate('matches.tab.newMatch'), translate('auth.signIn')];
    screen.getByRole('button', { name: new RegExp(`^(${labels.join('|')})$`) });
  });
  return services;
}

/** Renders the app signed in and offline, with `records` on the device. */
export async function renderOfflineApp(records = {}, overrides = {}) {
  return renderApp(
    createOfflineServices({ storage: await createSeededStorage(records), ...overrides }),
  );
}

/** Renders Welcome, offline. `authOverrides` replace methods of the auth service. */
export function renderSignedOutApp(authOverrides = {}, overrides = {}) {
  const subscribe = (listener) => {
    listener(null);
    return () => undefined;
  };
  const auth = { ...createOfflineServices().auth, subscribe, ...authOverrides };
  return renderApp(createOfflineServices({ ...overrides, auth }));
}

/** Queries the topmost sheet if one is open, since a user can reach nothing behind it. */
export function getFrontLayer() {
  const sheet = screen.queryAllByTestId('sheet').at(-1);
  return sheet ? within(sheet) : screen;
}

export async function pressControl(role, name) {
  const control = await waitFor(() => getFrontLayer().getByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function pickOption(chipName, optionName) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  const field = await waitFor(() => getFrontLayer().getByLabelText(label));
  await act(async () => {
    fireEvent(field, 'focus');
    fireEvent.changeText(field, text);
  });
}
