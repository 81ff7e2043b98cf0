import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';

import {deleteTasting, saveTasting} from '../../data/tastings/tastingWrites';
import {actOnTimer} from '../../data/timers/timerWrites';
import {aBatch, aTask} from '../../testing/fixtures';
import {launchStore} from '../../testing/launchStore';
import {press, renderApp} from '../../testing/renderApp';
import {rowsOf, testServices} from '../../testing/services';
import {pause} from '../../utils/pause';

const SCORES = {salt: 3, acidity: 2, flavor: 5, texture: 4, overall: 8, notes: null};
const batch = aBatch();

test('saving completes and silences, editing keeps the date, and deleting returns to aging', async () => {
  const careTasks = [aTask(batch, {id: 'active'}), aTask(batch, {paused: true})];
  const services = await testServices({batches: [batch], careTasks});
  await launchStore(services);
  await actOnTimer(services, batch.id, {type: 'start', minutes: 45});
  const [a, b] = ['photos/a.jpg', 'photos/b.jpg'].map(path => ({path, kind: 'appearance'}));
  for (const {path} of [a, b]) await services.files.write(path, Uint8Array.of(1));

  await saveTasting(services, batch.id, SCORES, [a, b]);
  expect(services.reminders.scheduled.size).toBe(0);
  services.clock.time += 5 * 86_400_000;
  await saveTasting(services, batch.id, {...SCORES, overall: 9}, [b]);
  expect(await rowsOf(services, 'batches')).toMatchObject([
    {status: 'complete', completedDate: '2026-06-15'},
  ]);
  expect(await services.files.list()).toEqual([b.path]);

  await deleteTasting(services, batch.id);
  expect(await rowsOf(services, 'batches')).toMatchObject([{status: 'aging', completedDate: null}]);
  expect([[...services.reminders.scheduled.keys()], await services.files.list()]).toEqual([
    ['task:active'],
    [],
  ]);
});

test.each([
  [{salt: 6}, [], 'between 1 and 5'],
  [{overall: 7.5}, [], 'whole number'],
  [{}, Array(5).fill({path: 'photos/a.jpg', kind: 'appearance'}), 'at most 4 photos'],
])('%j is refused, and the batch stays as it was', async (change, photos, message) => {
  const services = await testServices({batches: [batch]});
  await expect(saveTasting(services, batch.id, {...SCORES, ...change}, photos)).rejects.toThrow(
    message,
  );
  expect(await rowsOf(services, 'batches')).toEqual([batch]);
});

test('Save during a slow resize waits for it, and the next form starts empty', async () => {
  const services = await testServices({batches: [batch, aBatch({name: 'Other'})]});
  const {photoPicker} = services;
  photoPicker.answers = ['whole', 'cut'].map(uri => ({status: 'picked', uri}));
  async function openForm(name) {
    await press(name);
    await press('Tasting', 'tab');
    await press('Add tasting');
  }
  await renderApp(services);
  await openForm(/^Tomme 1/);
  for (const label of ['Saltiness', 'Acidity', 'Flavor', 'Texture', 'Overall score']) {
    await fireEvent.press(
      within(await screen.findByLabelText(label)).getByRole('radio', {name: '3'}),
    );
  }
  await press('Choose photo');
  await screen.findByRole('button', {name: 'Remove photo 1'});

  const {toJpeg} = photoPicker;
  let finishResize;
  photoPicker.toJpeg = uri => new Promise(resolve => (finishResize = () => resolve(toJpeg(uri))));
  const choosing = press('Choose photo');
  await screen.findByText('Preparing the photo…');
  const saving = press('Save');
  await pause(200);
  expect(await rowsOf(services, 'tastings')).toEqual([]);
  finishResize();
  await Promise.all([choosing, saving]);
  await screen.findByRole('button', {name: 'Edit tasting'});

  const photos = (await rowsOf(services, 'tastingPhotos')).sort((a, b) => a.position - b.position);
  const content = path => new TextDecoder().decode(services.files.stored.get(path));
  expect(photos.map(({kind, path}) => [kind, content(path)])).toEqual([
    ['appearance', 'whole'],
    ['crossSection', 'cut'],
  ]);

  await press('Back');
  await openForm(/^Other/);
  await waitFor(() => expect(screen.getByText(/Saving completes the batch/)).toBeOnTheScreen());
  expect([
    screen.queryByText('Remove photo 1'),
    screen.queryByRole('radio', {checked: true}),
  ]).toEqual([null, null]);
});
