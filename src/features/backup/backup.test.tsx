import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {deviceWith, fixture, logOf, photoFor} from '../../testing/backups';
import {aBatch} from '../../testing/fixtures';
import {press, renderApp} from '../../testing/renderApp';

const WAIT = {timeout: 10_000};

async function openSettings() {
  const services = await deviceWith({batches: [aBatch({name: 'Mine'})]});
  await renderApp(services);
  await press('Settings');
  return services;
}

/** `press` would wait for the handler, which waits for the prompt's answer. */
async function start(name) {
  await waitFor(() => expect(screen.getByRole('button', {name})).toBeEnabled(), WAIT);
  await userEvent.press(screen.getByRole('button', {name}));
}

test('a file is judged by its content, and only Replace all changes the log', async () => {
  const services = await openSettings();
  const before = await logOf(services);
  const backup = {name: 'backup (1)', bytes: fixture('version1.zip')};
  services.documents.picks.push(
    {name: 'backup.zip', bytes: photoFor('').slice(0, 2)},
    backup,
    backup,
  );

  await start('Import backup');
  await screen.findByText(/it is not a ZIP file/, {}, WAIT);
  await start('Import backup');
  await screen.findByText(
    /2 batches, 1 recipe, 2 aging entries, 2 photos.*On this device: 1 batch,/s,
    {},
    WAIT,
  );
  await press('Cancel');
  await waitFor(() => expect(services.documents.open.size).toBe(0));
  expect(await logOf(services)).toEqual(before);

  await start('Import backup');
  await press('Replace all');
  await screen.findByText('Backup restored', {}, WAIT);
  await waitFor(() => expect(services.documents.open.size).toBe(0));
  await press('Back');
  expect(await screen.findByText('Bergkäse 🧀')).toBeOnTheScreen();
  expect(screen.queryByText('Mine')).toBeNull();
});

test('export hands over one file, and says no more than that it was created', async () => {
  const services = await openSettings();
  await start('Export backup');
  await screen.findByText('Backup file created', {}, WAIT);
  expect(services.documents.shared).toMatchObject([{name: 'cheese-log-backup-2026-06-15.zip'}]);
});
