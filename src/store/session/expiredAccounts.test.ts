import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { createOfflineServices, OFFLINE_ACCOUNT } from '../../../dev/memory/offlineServices';
import { openDevice } from '../../../tests/support/syncDevice';
import { readStoredSession } from '../../storage/storedSession';
import { selectRenewableAccount } from './sessionSelectors';
import { expireSession, openSession, removeLocalData } from './sessionThunks';

const OTHER_ACCOUNT = { id: 'other', email: 'ben@example.test', displayName: 'Ben' };

async function expireTwoAccounts() {
  const device = await openDevice(createOfflineServices());
  await device.dispatch(expireSession());
  await device.dispatch(openSession(OTHER_ACCOUNT));
  await device.dispatch(expireSession());
  return device;
}

test('an earlier expired account is offered once the later one is removed', async () => {
  const device = await expireTwoAccounts();

  await device.dispatch(removeLocalData(OTHER_ACCOUNT.id));

  expect(selectRenewableAccount(device.getState())).toEqual(OFFLINE_ACCOUNT);
});

test('every expired account is stored for the next start', async () => {
  const { services } = await expireTwoAccounts();

  expect((await readStoredSession(services)).expiredAccounts).toEqual([
    OTHER_ACCOUNT,
    OFFLINE_ACCOUNT,
  ]);
});

test('an account that signs in again is no longer expired', async () => {
  const device = await expireTwoAccounts();

  await device.dispatch(openSession(OFFLINE_ACCOUNT));

  expect(device.getState().session.expiredAccounts).toEqual([OTHER_ACCOUNT]);
});

test('a single stored account is read as a list', async () => {
  const storage = createMemoryStorage([
    ['tallycup/v1/expiredAccount', JSON.stringify(OTHER_ACCOUNT)],
  ]);

  const { expiredAccounts } = await readStoredSession(createOfflineServices({ storage }));

  expect(expiredAccounts).toEqual([OTHER_ACCOUNT]);
});
