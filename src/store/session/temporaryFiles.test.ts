import { createOfflineServices } from '../../../dev/memory/offlineServices';
import { openDevice, OWNER_ID } from '../../../tests/support/syncDevice';
import { startApp } from '../startApp';
import { removeLocalData } from './sessionThunks';

test('a start of the app removes the temporary files', async () => {
  const device = await openDevice(createOfflineServices());
  const removeFiles = jest.spyOn(device.services.files, 'removeTemporaryFiles');

  const stopApp = device.dispatch(startApp());
  stopApp();

  expect(removeFiles).toHaveBeenCalledTimes(1);
});

test('a file that cannot be deleted does not fail the removal of local data', async () => {
  const device = await openDevice(createOfflineServices());
  device.services.files.removeTemporaryFiles = () => {
    throw new Error('I/O');
  };

  await expect(device.dispatch(removeLocalData(OWNER_ID))).resolves.toBeUndefined();
});
