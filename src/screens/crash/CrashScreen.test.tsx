import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { launchApp, pressButton } from '../../../test/render-app';
import { createFakeServices } from '../../../test/fake-services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

it('reports a failed start and offers a restart', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
  const services = createFakeServices();
  await launchApp(services);

  await pressButton('Restart Lanyard');

  expect(services.crashReporter.captureError).toHaveBeenCalledTimes(1);
  expect(reloadAppAsync).toHaveBeenCalled();
});
