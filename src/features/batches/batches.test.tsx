import {act, screen} from '@testing-library/react-native';

import {saveMakeLog} from '../../data/makeLogs/makeLogWrites';
import {aBatch, aMakeLog, anEntry} from '../../testing/fixtures';
import {press, renderApp, type} from '../../testing/renderApp';
import {rowsOf, testServices} from '../../testing/services';

test('a failed write changes nothing, says so, and keeps what was typed', async () => {
  const services = await testServices();
  await renderApp(services);
  await press('New batch');
  await type({Name: 'Tomme 1'});
  services.sql.onStatement = statement => {
    if (statement === 'COMMIT') throw new Error('database or disk is full');
  };
  await press('Save');
  expect(await screen.findByText(/The storage is full/)).toBeOnTheScreen();
  expect(await rowsOf(services, 'batches')).toEqual([]);

  services.sql.onStatement = undefined;
  await press('Save');
  expect(await screen.findByText('Making · Unspecified')).toBeOnTheScreen();
  expect(await rowsOf(services, 'batches')).toMatchObject([
    {name: 'Tomme 1', makeDate: '2026-06-15'},
  ]);
});

test('in °F, saving leaves an untouched temperature exact and states the range in °F', async () => {
  const batch = aBatch();
  const services = await testServices({
    batches: [batch],
    makeLogs: [aMakeLog(batch, {coagTempC: 31.23456})],
  });
  await services.preferences.set('temperatureUnit', 'F');
  await renderApp(services);
  await press(/^Tomme 1/);
  await press('Edit make log');
  await type({'Coagulation temperature': '141'});
  await press('Save');
  expect(await screen.findByText('Enter a value between 14 and 140 °F.')).toBeOnTheScreen();
  await type({'Coagulation temperature': '88.22', Culture: ' MA 4001 '});
  await press('Save');
  expect(await screen.findByText('MA 4001')).toBeOnTheScreen();
  expect(await rowsOf(services, 'makeLogs')).toMatchObject([{coagTempC: 31.23456}]);
});

test('Begin aging in the make log saves its edits, and only those', async () => {
  const batch = aBatch();
  const services = await testServices({batches: [batch]});
  await renderApp(services);
  await press(/^Tomme 1/);
  await press('Edit make log');
  await act(() => saveMakeLog(services, batch.id, {flocSeconds: 840}));
  await type({Culture: 'MA 4001'});
  await press('Begin aging');
  await type({'Aging start': '2026-05-31'});
  await press('Begin aging');
  await screen.findByText(/cannot be before the make date/);
  await type({'Aging start': '2026-06-02'});
  await press('Begin aging');
  await screen.findByRole('button', {name: 'Add entry'});
  expect(await rowsOf(services, 'makeLogs')).toMatchObject([
    {culture: 'MA 4001', flocSeconds: 840},
  ]);
  expect(await rowsOf(services, 'batches')).toMatchObject([
    {status: 'aging', agingStartDate: '2026-06-02'},
  ]);
});

test('deleting a batch removes its rows and files, and no others', async () => {
  const [doomed, kept] = [aBatch({name: 'Doomed'}), aBatch({name: 'Kept'})];
  const agingEntries = [
    anEntry(doomed, {photoPath: 'photos/a.jpg'}),
    anEntry(kept, {photoPath: 'photos/b.jpg'}),
  ];
  const services = await testServices({batches: [doomed, kept], agingEntries});
  for (const {photoPath} of agingEntries) await services.files.write(photoPath, Uint8Array.of(1));
  await renderApp(services);
  await press(/^Doomed/);
  await press('Edit batch');
  press('Delete batch');
  await press('Delete');
  await screen.findByRole('button', {name: 'New batch'});
  expect(await rowsOf(services, 'agingEntries')).toEqual([agingEntries[1]]);
  expect(await services.files.list()).toEqual(['photos/b.jpg']);
});
