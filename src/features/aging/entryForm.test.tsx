import {act, render, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {NOW, aBatch, anEntry} from '../../testing/fixtures';
import {press, renderApp, type} from '../../testing/renderApp';
import {afterKill, rowsOf, testServices} from '../../testing/services';

// After renderApp, which keeps the device's own services out.
const App = require('../../../App').default;

const batch = aBatch({status: 'aging', agingStartDate: '2026-06-02'});
const PICKED = {status: 'picked', uri: 'file:///camera/1.heic'};

async function openForm(rows = {}) {
  const services = await testServices({batches: [batch], ...rows});
  await renderApp(services);
  await press(/^Tomme 1/);
  await press('Add entry');
  return services;
}

async function savedEntries(services) {
  await screen.findByRole('button', {name: /^Day 14/}, {timeout: 10_000});
  return rowsOf(services, 'agingEntries', {batchId: batch.id});
}

const contentOf = (services, path) => Buffer.from(services.files.stored.get(path)).toString();

/** Holds the resize back until the returned function is called. */
function slowResize({photoPicker}) {
  const {toJpeg} = photoPicker;
  let finish;
  const gate = new Promise(
    (resolve, reject) => (finish = error => (error ? reject(error) : resolve())),
  );
  photoPicker.toJpeg = uri => gate.then(() => toJpeg(uri));
  photoPicker.answers.push(PICKED);
  return error => act(async () => finish(error));
}

test('Save waits for a photo that is being resized, and the next form starts empty', async () => {
  const services = await openForm();
  const finish = slowResize(services);
  press('Take photo');
  await screen.findByText('Preparing the photo…');
  press('Save');
  await type({Memo: 'Typed meanwhile'});
  expect(await rowsOf(services, 'agingEntries')).toEqual([]);
  await finish();
  const [entry] = await savedEntries(services);
  expect(entry.memo).toBe('Typed meanwhile');
  expect(contentOf(services, entry.photoPath)).toBe(PICKED.uri);
  await press('Add entry');
  await screen.findByLabelText('Memo');
  expect(screen.queryByRole('button', {name: 'Remove photo'})).toBeNull();
});

test('if the photo fails while Save waits, the form says so and then saves without it', async () => {
  const services = await openForm();
  const finish = slowResize(services);
  await type({Temperature: '-1,5', Humidity: '85,5'});
  press('Take photo');
  await screen.findByText('Preparing the photo…');
  press('Save');
  await type({Memo: ''});
  await finish(new Error('ENOSPC'));
  await screen.findByText(/The photo was not added.*The storage is full/);
  expect(await rowsOf(services, 'agingEntries')).toEqual([]);
  await press('Save');
  expect(await savedEntries(services)).toMatchObject([
    {tempC: -1.5, humidityPct: 85.5, photoPath: null},
  ]);
});

test('a denied camera shows a message and a link to settings', async () => {
  const services = await openForm();
  services.photoPicker.answers.push({status: 'denied'});
  await press('Take photo');
  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('when Android ends the app behind the camera, the form returns with the shot', async () => {
  const brie = aBatch({name: 'Brie'});
  const services = await openForm({batches: [batch, brie]});
  await type({Temperature: '11,5', Memo: 'Grey patch'});
  await press(/^Also log for…/);
  await press(/Brie$/, 'checkbox');
  const camera = jest.spyOn(services.photoPicker, 'pick').mockReturnValue(new Promise(() => {}));
  press('Take photo');
  await waitFor(() => expect(camera).toHaveBeenCalled());
  await screen.unmount();

  const next = afterKill(services);
  next.photoPicker.leftBehind = PICKED.uri;
  next.clock.time += 120_000;
  await render(<App services={next} />);
  await screen.findByRole('button', {name: 'Remove photo'}, {timeout: 15_000});
  await press('Save');
  const [entry] = await savedEntries(next);
  expect(entry).toMatchObject({takenAt: NOW, tempC: 11.5, memo: 'Grey patch'});
  expect(contentOf(next, entry.photoPath)).toBe(PICKED.uri);
  expect(await rowsOf(next, 'agingEntries', {batchId: brie.id})).toHaveLength(1);
  expect(await next.preferences.get('photoDraft')).toBeNull();
});

test('in °F, an edit leaves the untouched temperature and time exact', async () => {
  const entry = anEntry(batch, {takenAt: NOW - 12_345, tempC: 12.34567});
  const services = await testServices({batches: [batch], agingEntries: [entry]});
  await services.preferences.set('temperatureUnit', 'F');
  await renderApp(services);
  await press(/^Tomme 1/);
  await press(/^Day 14.*54.2 °F/);
  await type({Humidity: '80'});
  await press('Save');
  expect(await savedEntries(services)).toEqual([{...entry, humidityPct: 80}]);
});
