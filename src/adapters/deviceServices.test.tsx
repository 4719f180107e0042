import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import appConfig from '../../app.json';
import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-keep-awake');

test.each([
  ['subscribeToForeground', ['active']],
  ['subscribeToBackground', ['inactive', 'background']],
])('%s reports the app states %j', (methodName, expectedStatuses) => {
  const listener = jest.fn();
  createDeviceServices()[methodName](listener);
  const [, changeStatus] = AppState.addEventListener.mock.lastCall;

  const reportedStatuses = ['active', 'inactive', 'background'].filter((status) => {
    listener.mockClear();
    changeStatus(status);
    return listener.mock.calls.length > 0;
  });

  expect(reportedStatuses).toEqual(expectedStatuses);
});

test('network.refresh makes NetInfo read the state again', async () => {
  await createDeviceServices().network.refresh();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('NetInfo sends no reachability probe', () => {
  createDeviceServices();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('releasing one screen lock leaves another in force', () => {
  const { keepScreenAwake } = createDeviceServices();
  keepScreenAwake();

  keepScreenAwake()();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[secondTag]]);
  expect(secondTag).not.toBe(firstTag);
});

test('the iOS build adopts the scene life cycle, which Xcode 27 requires', () => {
  expect(appConfig.expo.plugins).toContainEqual([
    'expo-build-properties',
    { ios: { enableSceneSupport: true } },
  ]);
});
