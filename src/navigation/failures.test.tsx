import {screen} from '@testing-library/react-native';

import {aBatch} from '../testing/fixtures';
import {press, renderApp} from '../testing/renderApp';
import {afterKill, testServices} from '../testing/services';

jest.mock('../features/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('Broken screen');
  },
}));

test('a crash in a screen shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(await testServices({batches: [aBatch()]}));
  await press('Settings');
  expect(await screen.findByText(/Broken screen/)).toBeOnTheScreen();
  await press('Go back');
  expect(await screen.findByText('Tomme 1')).toBeOnTheScreen();
});

test('a database that fails to open is reported and left whole, and no file is swept', async () => {
  const services = afterKill(await testServices({batches: [aBatch()]}));
  await services.files.write('photos/a.jpg', Uint8Array.of(1));
  services.sql.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await renderApp(services, 'Try again');
  expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
  expect(services.files.deletes).toEqual([]);
  services.sql.onStatement = undefined;
  await press('Try again');
  expect(await screen.findByText('Tomme 1')).toBeOnTheScreen();
});
